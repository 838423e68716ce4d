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

test("any party fits a small phone in even rows, with room for a thumb", () => {
  for (let count = 1; count <= 60; count += 1) {
    for (const leastPlace of [58, 115, 400]) {
      const cast = Array.from({ length: count }, (_, at) => at);
      const { rows, placeWidth } = sceneLayout(cast, { width: 296, leastPlace, largest: 96 });
      const places = rows.map((row) => row.length + Number(row === rows.at(-1)));
      expect(rows.flat()).toEqual(cast);
      expect(rows.at(-1)).not.toEqual([]);
      expect(Math.max(...places) - Math.min(...places)).toBeLessThanOrEqual(1);
      expect(Math.max(...places) * placeWidth).toBeLessThanOrEqual(296);
      expect(placeWidth).toBeGreaterThanOrEqual(44);
    }
  }
});
