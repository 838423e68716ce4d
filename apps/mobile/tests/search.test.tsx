import { screen } from "@testing-library/react-native";
import * as catalogues from "../src/text/languages";
import { buttonNames, fillIn, launchWith, localization, press } from "./support";

const marks = () => screen.queryAllByTestId("match").map(({ props }) => props.children);

test.each(Object.entries(catalogues))(
  "in %s, a row is found by its title and its month",
  async (language, text) => {
    const casts = [["Kate"], ["준"], ["Ana", "Inés"], ["Bo", "Cy", "Dan", "Eve"]];
    const meetups = casts.flatMap((friends) =>
      ["Coffee", "Other"].map((purpose) => ({ startAt: "2026-12-05T10:00", friends, purpose })),
    );
    localization.set({ languageTag: language });
    await launchWith({ meetups: [...meetups, { startAt: "2026-11-05T10:00", friends: ["Zoe"] }] });
    await press(text.common.tabs.Meetups, "tab");

    for (const names of casts) {
      for (const purpose of [text.purposes.names[1], null]) {
        const title = text.meetups.untitled(purpose, names);
        await fillIn(text.common.search, title);
        expect(screen.getByText(title)).toBeVisible();
        expect(screen.getByText(text.list.matches(purpose ? 1 : 2))).toBeVisible();
      }
    }
    const month = new Date(2026, 11).toLocaleDateString(language, {
      year: "numeric",
      month: "long",
    });
    await fillIn(text.common.search, month);
    expect(screen.getByText(text.list.matches(8))).toBeVisible();
  },
);

test("a row marks each word but the filler, and a word that finds nothing is named", async () => {
  const memo = "Ramen with extra egg.\nA long walk home.\nThen karaoke until two.";
  await launchWith({ meetups: [{ startAt: "2027-01-12T10:00", friends: ["Mina"], memo }] });
  await press("Meetups", "tab");
  await fillIn("Search", "karaoke with ramen");
  expect(marks()).toEqual(["Ramen", "karaoke"]);
  await fillIn("Search", "sushi with Mina");
  expect(screen.getByText(/Nothing was found for “sushi”/)).toBeVisible();
});

test("the search in Friends reads notes, and shows the part that matched", async () => {
  const note = "Sister of Joon.\nWe met at the climbing gym.";
  await launchWith({ friends: [{ name: "Mina", note }, ..."BCDEFGHI"] });
  await press("Friends", "tab");
  await fillIn("Search", "mina, CLIMB");
  expect(buttonNames(/Not met yet/)).toEqual(["Mina, Not met yet, We met at the climbing gym."]);
  expect(marks()).toEqual(["climb"]);
  await fillIn("Search", "mina");
  expect(buttonNames(/Not met yet/)).toEqual(["Mina, Not met yet"]);
});
