import { screen } from "@testing-library/react-native";
import { sceneLayout } from "../src/components/diary/scene-layout";
import art from "../src/theme/prop-art.json";
import { launchWith, launchWithMeetups, press } from "./support";

const draws = (node, [{ d }]) => node.queryAll(({ props }) => props.d === d).length > 0;
const button = (name) => screen.getByRole("button", { name });

async function openMeetup(meetup, friends = []) {
  await launchWith({
    friends,
    meetups: [{ startAt: "2026-02-28T12:00", place: "Pier", ...meetup }],
  });
  await press("Meetups", "tab");
  await press(/Pier/);
}

test.each([
  ["Drinks", art.things.Drinks],
  ["Climbing", art.things.Other],
])("a meetup for %s has its thing, even with no friend left", async (purpose, thing) => {
  await openMeetup({ purpose, friends: [] });
  expect(draws(screen.root, thing)).toBe(true);
  expect(screen.getByText(new RegExp(`· ${purpose}`))).toBeVisible();
  expect(screen.getByText("Friend removed")).toBeVisible();
});

test("a friend met on their birthday wears the hat, says so, and opens their page", async () => {
  await openMeetup({ friends: ["Mina", "Joon", "Omar"] }, [
    { name: "Mina", birthday: "02-29" },
    { name: "Joon", birthday: "03-01" },
    { name: "Omar", birthday: "02-28", archivedAt: "2026-06-01T00:00:00.000Z" },
  ]);
  const hats = ["Mina's birthday", "Joon", "Omar"].map((name) => draws(button(name), art.hat));
  expect(hats).toEqual([true, false, false]);
  await press("Mina's birthday");
  expect(screen.getByRole("heading", { name: "Mina" })).toBeVisible();
});

test.each([
  ["first", "2027-01-12", 0],
  ["quiet", "2026-01-12", 1],
  ["nice", "2027-01-12", 1],
  ["social", "2027-01-12", 4],
  ["busy", "2027-01-12", 8],
])("my character has a mood for the %s message", async (mood, day, length) => {
  await launchWithMeetups(Array.from({ length }, () => [`${day}T12:00`, "Mina"]));
  expect(draws(screen.getByTestId("my-character"), art.moods[mood])).toBe(true);
});

test.each([
  ["a crowd", [..."ABCDEFGHIJKLMNO"]],
  ["names too long for the scene", ["Ava", "Bo", "Wolfeschlegelsteinha"]],
])(
  "the friends are listed under the title for %s, and each opens their page",
  async (_, friends) => {
    await openMeetup({ friends });
    expect(screen.getByText(friends.join(", "))).toBeVisible();
    expect(screen.queryByText(friends[0])).toBeNull();
    await press(friends[1]);
    expect(screen.getByRole("heading", { name: friends[1] })).toBeVisible();
  },
);

test.each([
  [320, 56],
  [320, 96],
  [390, 96],
  [640, 56],
])(
  "any party fits %i points at size %i, head between heads, with room for a thumb",
  (width, largest) => {
    for (let count = 1; count <= 60; count += 1) {
      const cast = Array.from({ length: count }, (_, at) => at);
      const { rows, place } = sceneLayout(cast, { width, nameWidth: 0, largest });
      const edges = rows.map(({ members, shift }, at) => {
        const half = ((members.length + Number(at === rows.length - 1)) * place.width) / 2;
        expect(half + Math.abs(shift)).toBeLessThanOrEqual(width / 2);
        return (half + shift) / place.width;
      });
      edges.slice(1).forEach((edge, at) => expect(Math.abs(edge - edges[at]) % 1).toBe(0.5));
      expect(rows.flatMap(({ members }) => members)).toEqual(cast);
      expect(Math.min(place.width, place.height)).toBeGreaterThanOrEqual(44);
    }
  },
);
