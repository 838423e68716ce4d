import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import {
  buttonNames,
  clock,
  display,
  launchWith,
  launchWithMeetups,
  localization,
  logMeetup,
  press,
} from "./support";

const card = (title: string) => within(screen.getByLabelText(title));
const widthOf = (name: string) =>
  StyleSheet.flatten(screen.getByRole("img", { name }).props.style).width;
const namesIn = (title: string) =>
  card(title)
    .getAllByRole("button")
    .map(({ props }) => props["aria-label"] ?? props.accessibilityLabel);
const button = (name: string) => screen.getByRole("button", { name });
const textOf = ({ children }) => children.join("");
const periodName = () => buttonNames(/choose a period$/)[0]?.replace(/, choose.*/, "");
const graph = (name: RegExp) => screen.getByRole("img", { name });
/** The counts above the bars, and then the names beneath. */
const labelsOf = (name: RegExp) =>
  graph(name)
    .queryAll(({ type }) => type === "RNSVGTSpan")
    .map(({ props }) => props.content);

async function openStats(period = "This month") {
  await press("Stats", "tab");
  await press(period, "radio");
}

test("acceptance 9: the friend met most has the first and larger bubble", async () => {
  await launchWithMeetups([
    ["2027-01-02T10:00", "Joon"],
    ...["05", "09", "19"].map((day) => [`2027-01-${day}T10:00`, "Mina"]),
  ]);
  await openStats("All time");
  expect((widthOf("1. Mina, 3 meetups") / widthOf("2. Joon, 1 meetup")) ** 2).toBeCloseTo(3);
  expect(card("Longest unseen").getByRole("button", { name: /^Joon, .*, 18 days/ })).toBeVisible();
  expect(
    card("Most recently met").getByRole("button", { name: /^Mina, .*, 1 day ago/ }),
  ).toBeVisible();
});

test("acceptance 10: purposes are ranked, with their percentages", async () => {
  const meetup = { startAt: "2027-01-20T10:00", friends: ["Mina"] };
  await launchWith({
    meetups: ["Meal", "Coffee", "Coffee"].map((purpose) => ({ ...meetup, purpose })),
  });
  await press("Stats", "tab");
  expect(namesIn("Purposes")).toEqual(["1. Coffee, 2 meetups, 67%", "2. Meal, 1 meetup, 33%"]);
  expect(card("Purposes").getAllByText(/%/).map(textOf)).toEqual(["67%", "33%"]);
});

test("an empty period still lists who is neglected, and a plan counts once its time comes", async () => {
  await launchWithMeetups([
    ["2026-11-21T10:00", "Joon"],
    ["2027-01-20T10:30", "Mina"],
  ]);
  await openStats();
  expect(screen.getByText("No meetups this month")).toBeVisible();
  expect(card("Longest unseen").getByRole("button", { name: /^Joon, .*, 60 days/ })).toBeVisible();
  expect(card("Not met yet").getByText("Mina")).toBeVisible();

  await clock.advance(30);
  await press("Last 3 months", "radio");
  expect(screen.queryByText("Not met yet")).toBeNull();
  expect(screen.getByRole("img", { name: /^Meetups by month/ })).toHaveAccessibleName(
    "Meetups by month. November 2026: 1, December 2026: 0, January 2027: 1",
  );
});

test("a long diary is graphed by year, with every month a step away", async () => {
  await launchWithMeetups([
    ["2017-03-04T10:00", "Mina"],
    ["2026-02-10T10:00", "Mina"],
  ]);
  await openStats("All time");
  expect(
    screen.getByRole("img", { name: /^Meetups by year. 2017: 1, 2018: 0, .*2026: 1, 2027: 0$/ }),
  ).toBeVisible();
  // It is January, so the months start on last year's.
  await press("Later year");
  expect(graph(/by month/)).toHaveAccessibleName("Meetups by month. January 2027: 0");
  await press("Earlier year");
  expect(
    screen.getByRole("img", { name: /January 2026: 0, February 2026: 1, .*December 2026: 0$/ }),
  ).toBeVisible();

  await logMeetup({ friends: ["Mina"], date: "2026-02-11" });
  await press("Stats", "tab");
  expect(screen.getByRole("img", { name: /February 2026: 2/ })).toBeVisible();
});

test("of a thousand friends not met yet, a few show, and more on request", async () => {
  await launchWith({ friends: Array.from({ length: 1000 }, (_, n) => `Pal ${n}`) });
  await openStats();
  expect(screen.getAllByText(/^Pal /)).toHaveLength(3);
  await press("Show more (50)");
  expect(screen.getAllByText(/^Pal /)).toHaveLength(53);
  expect(buttonNames(/Earlier|Later|choose a period/)).toEqual([]);
});

test("Earlier and Later step each period, which is always named, and its name picks one", async () => {
  await launchWithMeetups([
    ["2017-03-04T10:00", "Mina"],
    ...["01", "05", "06", "31"].map((day) => [`2026-12-${day}T10:00`, "Mina"]),
    ["2027-01-04T10:00", "Mina"],
  ]);
  await openStats();
  expect(periodName()).toBe("January 2027");
  expect(button("Later")).toBeDisabled();
  expect(graph(/by week/)).toHaveAccessibleName(/ Days 1 to 2: 0, Days 3 to 9: 1, .* 17 to 23: 0$/);
  await press("Earlier");
  expect(periodName()).toBe("December 2026");
  expect(labelsOf(/by week/).join(" ")).toBe("2 1 1 1–5 6–12 13–19 20–26 27–31");
  await press("Earlier");
  expect(screen.getByText("No meetups in November 2026")).toBeVisible();
  for (const name of [/choose a period/, "2017", "March 2017"]) await press(name);
  expect([periodName(), widthOf("1. Mina, 1 meetup") > 0]).toEqual(["March 2017", true]);

  await press("Last 3 months", "radio");
  expect(periodName()).toBe("Nov 2026 – Jan 2027");
  await press("Earlier");
  expect(periodName()).toBe("Aug – Oct 2026");
  for (const name of [/choose a period/, "December 2026", "Later"]) await press(name);
  expect(periodName()).toBe("Nov 2026 – Jan 2027");
  await press("Earlier");
  expect(periodName()).toBe("Oct – Dec 2026");

  await press("All time", "radio");
  expect([periodName(), buttonNames(/^(Earlier|Later)$/)]).toEqual(["Since March 2017", []]);
  for (const name of [/choose a period/, "2026"]) await press(name);
  expect(screen.queryByRole("radio", { checked: true })).toBeNull();
  expect(graph(/by month/)).toHaveAccessibleName(/January 2026: 0, .*December 2026: 4$/);
  await press("Later");
  expect(screen.getByRole("radio", { name: "This year" })).toBeChecked();

  await press("This month", "radio");
  for (const name of ["Earlier", "Later"]) await press(name);
  await clock.set("2027-02-01T09:00");
  expect(periodName()).toBe("February 2027");
});

test("a purpose opens its meetups in the period, and no plan", async () => {
  const meetups = [
    ["2026-12-31T23:59", "Coffee", "Old cafe"],
    ["2027-01-01T00:00", "Coffee", "New cafe"],
    ["2027-01-05T12:00", "Meal", "Diner"],
    ["2027-01-25T12:00", "Coffee", "Planned cafe"],
  ].map(([startAt, purpose, place]) => ({ startAt, purpose, place, friends: ["Mina"] }));
  await launchWith({ meetups });
  await openStats();
  for (const place of ["New cafe", "Old cafe"]) {
    await press(/Coffee, 1 meetup/);
    expect(screen.getByRole("heading", { name: "Coffee" })).toBeVisible();
    expect(buttonNames(/cafe|Diner/)).toEqual([expect.stringContaining(place)]);
    await press("Back");
    await press("Earlier");
  }
});

test("everyone tied is shown, the longest unseen lead, and days are counted to the period's last", async () => {
  await launchWithMeetups([
    ["2026-11-21T23:50", "Theo"],
    ["2026-12-01T10:00", "Mina"],
    ["2026-12-21T10:00", "Ava"],
    ["2027-01-20T09:00", "Mina", "Joon"],
  ]);
  await openStats();
  const today = (days) => ["Joon", "Mina"].map((name) => `${name}, Last met Jan 20, 2027, ${days}`);
  const earlier = ["Theo, Last met Nov 21, 2026, 60 days", "Ava, Last met Dec 21, 2026, 30 days"];
  expect(namesIn("Most recently met")).toEqual(today("Today"));
  expect(namesIn("Longest unseen")).toEqual([...earlier, ...today("0 days")]);

  await press("Earlier");
  expect(namesIn("Most recently met")).toEqual(["Ava, Last met Dec 21, 2026, 10 days before"]);
  expect(namesIn("Longest unseen")).toEqual([
    "Theo, Last met Nov 21, 2026, 40 days",
    "Mina, Last met Dec 1, 2026, 30 days",
  ]);
  expect(screen.getAllByText("As of Dec 31, 2026")).toHaveLength(2);
  expect(screen.getByText("Met before, but not in December 2026")).toBeVisible();
  expect(screen.getByText("Of those met in December 2026")).toBeVisible();
  expect(screen.queryByText("Not met yet")).toBeNull();
});

test.each([
  ["en-GB", 390, "Jan Feb Mar Apr May Jun Jul Aug Sept Oct Nov Dec"],
  ["en-GB", 320, "J F M A M J J A S O N D"],
  ["ja-JP", 320, "1 2 3 4 5 6 7 8 9 10 11 12"],
])("in %s at %i points, every month is named", async (languageTag, width, ticks) => {
  localization.set({ languageTag });
  display.set({ width });
  await launchWithMeetups([
    ["2012-03-04T10:00", "Mina"],
    ["2027-01-04T10:00", "Mina"],
  ]);
  await openStats("All time");
  expect(labelsOf(/by month/).join(" ")).toBe(ticks);
});

test("many years are named at intervals, and only the chosen one has a count", async () => {
  await launchWithMeetups([
    ["2003-03-04T10:00", "Mina"],
    ...Array.from({ length: 100 }, () => ["2026-01-04T10:00", "Mina"]),
  ]);
  await openStats("All time");
  expect(labelsOf(/by year/).join(" ")).toBe(
    "100 ’03 ’05 ’07 ’09 ’11 ’13 ’15 ’17 ’19 ’21 ’23 ’25 ’27",
  );
});

test("the year shows its totals, cast, newcomers and photos, and an empty one only months", async () => {
  await launchWith({
    meetups: [
      { startAt: "2025-06-01T12:00", friends: ["Mina"] },
      { startAt: "2026-02-01T12:00", friends: ["Mina", "Leo"], photos: 2 },
      { startAt: "2026-02-09T12:00", friends: ["Mina"] },
    ],
  });
  await press(/show the year$/);
  expect(screen.queryByText(/meetups? with|New this year|Photos/)).toBeNull();
  expect(buttonNames(/ in 2027$/)).toHaveLength(12);

  await press("Previous year");
  expect(screen.getByText("2 meetups with 2 friends")).toBeVisible();
  const chips = ["Mina, 2 meetups", "Leo, 1 meetup"];
  expect(buttonNames(/^(Mina|Leo)/)).toEqual([...chips, "Leo"]);
  expect(button("Feb, 2 meetups in 2026")).toBeVisible();
  await press("Leo, 1 meetup");
  expect(button("Feb, 1 meetup in 2026")).toBeVisible();
  expect(buttonNames(/^(Mina|Leo), /)).toEqual(chips);

  await press(/^All 2 photos/);
  await press("Back");
  await press("Leo");
  expect(screen.getByRole("heading", { name: "Leo" })).toBeVisible();
});

test("cards that start out of view are there without a scroll", async () => {
  await launchWithMeetups([["2027-01-04T10:00", ..."ABCDEFGHIJ"]]);
  await openStats();
  expect(namesIn("Most recently met")).toHaveLength(10);
});
