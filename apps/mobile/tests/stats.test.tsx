import { screen, within } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { buttonNames, clock, launchWith, launchWithMeetups, logMeetup, press } from "./support";

const card = (title: string) => within(screen.getByLabelText(title));
const widthOf = (name: string) =>
  StyleSheet.flatten(screen.getByRole("img", { name }).props.style).width;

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
  for (const bubble of screen.getAllByRole("img", { name: /^\d\. / })) {
    const [canvas] = bubble.queryAll(({ type }) => type === "RNSVGSvgView");
    const [disc] = bubble.queryAll(({ type }) => type === "RNSVGCircle");
    expect(StyleSheet.flatten(canvas.props.style).width).toBeGreaterThanOrEqual(disc.props.r * 2);
  }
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
  const [first, second] = screen.getAllByRole("listitem");
  expect(first).toHaveAccessibleName("1. Coffee, 2 meetups, 67%");
  expect(second).toHaveAccessibleName("2. Meal, 1 meetup, 33%");
  expect(first).toHaveTextContent("Coffee267%");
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
  await press("Show more (997)");
  expect(screen.getAllByText(/^Pal /)).toHaveLength(23);
  expect(buttonNames(/Show more/)).toEqual(["Show more (977)"]);
});
