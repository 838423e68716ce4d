import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import {
  addFriend,
  buttonNames,
  clock,
  database,
  launchApp,
  logMeetup,
  press,
  restartApp,
} from "./support";

const card = (title: string) => within(screen.getByLabelText(title));
const widthOf = (name: string) =>
  StyleSheet.flatten(screen.getByRole("img", { name }).props.style).width;

async function openStats(period = "This month") {
  await press("Stats", "tab");
  await press(period, "radio");
}

async function launchWith(friends: string[], meetups: Parameters<typeof logMeetup>[0][]) {
  await launchApp();
  for (const name of friends) await addFriend(name);
  for (const meetup of meetups) await logMeetup(meetup);
}

test("acceptance 9: the friend met most has the first and larger bubble", async () => {
  await launchWith(
    ["Joon", "Mina"],
    [
      { friends: ["Joon"], date: "2027-01-02" },
      ...["05", "09", "19"].map((day) => ({ friends: ["Mina"], date: `2027-01-${day}` })),
    ],
  );
  await openStats("All time");
  expect((widthOf("1. Mina, 3 meetups") / widthOf("2. Joon, 1 meetup")) ** 2).toBeCloseTo(3);
  expect(card("Longest unseen").getByRole("button", { name: /^Joon, .*, 18 days/ })).toBeVisible();
  expect(
    card("Most recently met").getByRole("button", { name: /^Mina, .*, 1 day ago/ }),
  ).toBeVisible();
});

test("acceptance 10: purposes are ranked, with their percentages", async () => {
  await launchWith(
    ["Mina"],
    ["Meal", "Coffee", "Coffee"].map((purpose) => ({ friends: ["Mina"], purpose })),
  );
  await press("Stats", "tab");
  const [first, second] = screen.getAllByRole("listitem");
  expect(first).toHaveAccessibleName("1. Coffee, 2 meetups, 67%");
  expect(second).toHaveAccessibleName("2. Meal, 1 meetup, 33%");
  expect(first).toHaveTextContent("Coffee267%");
});

test("an empty period still lists who is neglected, and a plan counts once its time comes", async () => {
  await launchWith(
    ["Joon", "Mina"],
    [
      { friends: ["Joon"], date: "2026-11-21" },
      { friends: ["Mina"], time: "10:30" },
    ],
  );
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
  await launchWith(
    ["Mina"],
    ["2017-03-04", "2026-02-10"].map((date) => ({ friends: ["Mina"], date })),
  );
  await openStats("All time");
  expect(
    screen.getByRole("img", { name: /^Meetups by year. 2017: 1, 2018: 0, .*2026: 1, 2027: 0$/ }),
  ).toBeVisible();
  await press("Earlier year");
  expect(
    screen.getByRole("img", { name: /January 2026: 0, February 2026: 1, .*December 2026: 0$/ }),
  ).toBeVisible();

  await logMeetup({ friends: ["Mina"], date: "2026-02-11" });
  await press("Stats", "tab");
  expect(screen.getByRole("img", { name: /February 2026: 2/ })).toBeVisible();
});

test("of a thousand friends not met yet, a few show, and more on request", async () => {
  await launchApp();
  database.query(`
    WITH RECURSIVE people (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM people WHERE n < 1000)
    INSERT INTO friends SELECT 'friend-' || n, 'Pal ' || n, 0, 0, '', '', '' FROM people`);
  await restartApp();
  await openStats();
  expect(screen.getAllByText(/^Pal /)).toHaveLength(3);
  await press("Show more (997)");
  expect(screen.getAllByText(/^Pal /)).toHaveLength(23);
  expect(buttonNames(/Show more/)).toEqual(["Show more (977)"]);
});
