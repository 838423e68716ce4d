import { screen, within } from "@testing-library/react-native";
import { processColor } from "react-native";
import { COLORS } from "../src/theme/character-art";
import { CAKE, HAT } from "../src/theme/prop-art";
import { PALETTES } from "../src/theme/tokens";
import { buttonNames, database, fillMeetup, launchWith, press } from "./support";
import { imageViews, loadImages } from "./support/photos";

const HIDDEN = { includeHiddenElements: true };
const page = (month = "2027-01") => screen.getByTestId(`page-${month}`, HIDDEN);
const strengthsOf = (color, month?: string) =>
  page(month)
    .queryAll(
      ({ type, props }) => type === "RNSVGPath" && props.fill?.payload === processColor(color),
    )
    .map(({ props }) => props.fillOpacity);
const coveredDays = () =>
  within(page())
    .queryAllByTestId(/^cover-/, HIDDEN)
    .map(({ props }) => Number(props.testID.slice(-2)));

test("a birthday has a cake, a name and Plan, and a friend met or planned on it wears the hat", async () => {
  await launchWith({
    friends: [
      { name: "Mina", birthday: "01-12" },
      { name: "Joon", birthday: "02-29" },
      { name: "Ava", birthday: "01-05", archivedAt: "2027-01-01T00:00:00.000Z" },
    ],
    meetups: [{ startAt: "2027-01-12T18:00", friends: ["Mina"] }],
  });
  expect(buttonNames(/birthday/)).toEqual([
    "Tuesday, January 12, 2027, with Mina, Mina's birthday",
  ]);
  expect(strengthsOf(HAT[0].fill)).toEqual([1]);

  await press("Next month");
  expect(strengthsOf(CAKE[0].fill, "2027-02")).toEqual([1]);
  expect(strengthsOf(HAT[0].fill, "2027-02")).toEqual([]);
  await press("Sunday, February 28, 2027, Joon's birthday");
  expect(screen.getByText("Joon's birthday")).toBeOnTheScreen();
  await press("Plan with Joon");
  await fillMeetup({ purpose: "Coffee" });
  await press("Save");
  expect(database.query("SELECT max(dateKey) AS day FROM meetups")[0].day).toBe("2027-02-28");
  expect(strengthsOf(HAT[0].fill, "2027-02")).toHaveLength(1);
});

test("Plan is offered only while the birthday is ahead and has no meetup with them", async () => {
  await launchWith({
    friends: [
      { name: "Mina", birthday: "01-19" },
      { name: "Joon", birthday: "01-20" },
      { name: "Ava", birthday: "01-21" },
      { name: "Bo", birthday: "01-21" },
    ],
    meetups: [{ startAt: "2027-01-21T18:00", friends: ["Ava"] }],
  });
  await press(/January 19/);
  expect(screen.getByText("Mina's birthday")).toBeOnTheScreen();
  expect(buttonNames(/^Plan with/)).toEqual([]);
  await press("Next day");
  expect(buttonNames(/^Plan with/)).toEqual(["Plan with Joon"]);
  await press("Next day");
  expect(buttonNames(/^Plan with/)).toEqual(["Plan with Bo"]);
});

test("a friend keeps a place at their own party, also on its cover", async () => {
  await launchWith({
    friends: [{ name: "Mina", birthday: "01-12" }],
    meetups: [{ startAt: "2027-01-12T18:00", friends: ["Ava", "Bo", "Cy", "Mina"], photos: 1 }],
  });
  const minaAndHat = () => [COLORS[0].hex, HAT[0].fill].map((color) => strengthsOf(color));
  expect(minaAndHat()).toEqual([[1], [1]]);
  expect(within(page()).getByText("+1", HIDDEN)).toBeTruthy();
  await press("1 photo");
  expect(minaAndHat()).toEqual([[1], [1]]);
  expect(within(page()).getByText("+2", HIDDEN)).toBeTruthy();
});

test("a friend who is only planned is pale, and a passed plan's day asks", async () => {
  await launchWith({
    meetups: [
      { startAt: "2027-01-20T08:00", friends: ["Mina"] },
      { startAt: "2027-01-20T18:00", friends: ["Joon"] },
      { startAt: "2027-01-15T18:00", friends: ["Mina"], isPlan: true },
    ],
  });
  expect([0, 1].map((index) => strengthsOf(COLORS[index].hex))).toEqual([[1], [0.6]]);
  expect(screen.getByRole("button", { name: /Did it happen\?$/ })).toHaveAccessibleName(
    /January 15/,
  );
  const accent = processColor(PALETTES.light.accent);
  expect(page().queryAll(({ props }) => props.stroke?.payload === accent)).toHaveLength(1);
});

test("the photos chip turns days into covers, follows a spotlight, and stays on", async () => {
  await launchWith({
    meetups: [
      { startAt: "2027-01-02T18:00", friends: ["Mina"], photos: 2 },
      { startAt: "2027-01-29T18:00", friends: ["Joon"], photos: 1 },
    ],
  });
  expect(imageViews()).toHaveLength(0);
  await press("3 photos");
  expect(coveredDays()).toEqual([2, 29]);
  expect(imageViews()[0].props).toMatchObject({ enforceEarlyResizing: true, cachePolicy: "none" });

  // The outline writes no files, so these become placeholders.
  await loadImages();
  expect(imageViews()).toHaveLength(0);
  await press("Joon, planned");
  expect(coveredDays()).toEqual([29]);
  expect(buttonNames(/photos?$/)).toEqual(["1 photo"]);

  await press("Next month");
  await press("0 photos");
  expect(buttonNames(/photos?$/)).toEqual([]);
  expect(coveredDays()).toEqual([]);
});
