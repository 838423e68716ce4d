import { screen } from "@testing-library/react-native";
import {
  alerts,
  buttonNames,
  clock,
  database,
  fillIn,
  flip,
  launchWith,
  logMeetup,
  press,
  restartApp,
} from "./support";

const places = () =>
  buttonNames(/, Coffee, /).map((name) => name.replace("Planned, ", "").split(", ")[3]);

const months = () => buttonNames(/choose a month$/).map((name) => name.split(",")[0]);
const marks = () => screen.queryAllByTestId("match").map(({ props }) => props.children);

const CAFE = { startAt: "2027-01-12T10:00", friends: ["Mina"], place: "Café" };
const MARKET = { startAt: "2026-12-24T10:00", friends: ["Joon"], place: "Market" };
const PARK = { startAt: "2027-01-20T10:30", friends: ["Mina", "Joon"], place: "Park" };

async function launchWithThreeMeetups() {
  await launchWith({ meetups: [CAFE, MARKET, PARK] });
  await press("Meetups", "tab");
}

test("acceptance 12: an added, an edited and a deleted meetup stay so after a restart", async () => {
  await launchWith({ meetups: [CAFE, MARKET] });
  await logMeetup({ friends: ["Mina", "Joon"], time: "10:30", place: "Park" });
  await press(/Café/);
  await press("Edit");
  await fillIn("Place", "Bakery");
  await press("Save");
  expect(screen.getByRole("heading", { name: "Bakery" })).toBeVisible();
  await press("Back");
  await press(/Market/);
  await press("Delete");
  await alerts.press("Delete");

  await restartApp();
  await press("Meetups", "tab");
  expect(places()).toEqual(["Park", "Bakery"]);
});

test("the list is grouped by month, turns round, and searches as the user types", async () => {
  await launchWithThreeMeetups();
  expect(months()).toEqual(["January 2027", "December 2026"]);
  await press("Newest first");
  expect(buttonNames(/est first/)).toEqual(["Oldest first"]);
  expect(places()).toEqual(["Market", "Café", "Park"]);
  await fillIn("Search", "mina CAFE");
  expect(places()).toEqual(["Café"]);
  expect(marks()).toEqual(["Café", "Mina"]);
  expect(screen.getByText("1 meetup matches")).toBeVisible();
  await fillIn("Search", "zzz");
  expect(screen.getByText("No meetups match your search")).toBeVisible();
  await fillIn("Search", "z".repeat(201));
  expect(screen.getByText("Search can have at most 200 characters")).toBeVisible();
});

test("a failed delete says so, and keeps the meetup", async () => {
  await launchWithThreeMeetups();
  await press(/Market/);
  await press("Delete");
  database.failNextWrite();
  await alerts.press("Delete");
  expect(screen.getByText("Couldn't delete, try again")).toBeVisible();
  expect(screen.getByRole("heading", { name: "Market" })).toBeVisible();
});

test("a friend on a meetup leads to all the meetups with them", async () => {
  await launchWithThreeMeetups();
  await press(/Park/);
  await press("Joon");
  expect(places()).toEqual(["Park", "Market"]);
});

test("a planned meetup loses its mark when its time comes", async () => {
  await launchWithThreeMeetups();
  expect(buttonNames(/Planned/)).toHaveLength(1);
  await clock.advance(30);
  expect(buttonNames(/Planned/)).toHaveLength(0);
});

test("a meetup that is saved while a search hides it is acknowledged", async () => {
  await launchWithThreeMeetups();
  await fillIn("Search", "park");
  const note = () => screen.queryByText("Meetup saved. Your search hides it.");
  await logMeetup({ friends: ["Mina"], place: "Park gate" });
  expect(note()).toBeNull();
  await logMeetup({ friends: ["Mina"], place: "Bakery" });
  await press("Open");
  expect(screen.getByRole("heading", { name: "Bakery" })).toBeVisible();
  await press("Back");
  expect(note()).toBeVisible();
  await fillIn("Search", "market");
  expect(note()).toBeNull();
});

test("a row names people once and leaves out Other, which the Day sheet keeps", async () => {
  const party = ["Ava", "Dan", "Joon", "Mina"];
  await launchWith({
    meetups: [
      { startAt: "2027-01-12T12:00", friends: ["Dan", "Mina"], purpose: "Other" },
      { startAt: "2027-01-12T11:00", friends: party },
      { ...CAFE, purpose: "Other" },
    ],
  });
  const glances = () => buttonNames(/:00\s[AP]M, /).map((name) => name.split("M, ")[1]);
  await press("Meetups", "tab");
  expect(glances()).toEqual([
    "Place not set, Meetup with Dan and Mina",
    "Place not set, Coffee with Ava, Dan and 2 others, Joon, Mina",
    "Café, Mina",
  ]);
  expect(screen.queryByText(/Other|^Dan, Mina$/)).toBeNull();
  await press("Calendar", "tab");
  await press(/January 12/);
  expect(glances()).toContain("Other, Place not set, Meetup with Dan and Mina");
});

const PLANS = [1, 2, 3, 4].map((day) => ({
  startAt: `2027-02-0${day}T10:00`,
  friends: ["Mina"],
  place: `Plan ${day}`,
}));

test("choosing a month that has only plans unfolds them, even if it is this month", async () => {
  await launchWith({ meetups: [MARKET, PARK, ...PLANS] });
  await press("Meetups", "tab");
  for (const [month, place] of [
    ["January 2027", "Park"],
    ["February 2027", "Plan 1"],
  ]) {
    await press("December 2026, choose a month");
    await press("2027");
    await press(month);
    expect(months()).toContain(month);
    expect(places()).toContain(place);
    await press("Coming up, 5 plans");
    expect(places()).toEqual(["Market"]);
  }
});

test("a fourth plan folds them all, and a tap or another plan unfolds them, the nearest first", async () => {
  await launchWith({ meetups: [CAFE, ...PLANS] });
  await press("Meetups", "tab");
  expect(places()).toEqual(["Café"]);
  await press("Coming up, 4 plans");
  expect(places()).toEqual(["Plan 1", "Plan 2", "Plan 3", "Plan 4", "Café"]);
  await press("Coming up, 4 plans");
  await logMeetup({ friends: ["Mina"], time: "09:00", place: "Past" });
  expect(places()).toEqual(["Past", "Café"]);
  await logMeetup({ friends: ["Mina"], time: "23:00", place: "Tonight" });
  expect(screen.getByRole("button", { name: "Coming up, 5 plans" })).toBeExpanded();
  expect(places()[0]).toBe("Tonight");

  await press("Coming up, 5 plans");
  await clock.set("2027-02-01T10:00");
  expect(buttonNames(/^Coming up/)).toEqual([]);
  expect(places().join()).toContain("Plan 4,Plan 3,Plan 2,Plan 1");
});

test("a month of ten years ago is three taps away, and only the pages around it are read", async () => {
  const meetups = Array.from({ length: 240 }, (_, at) => ({
    startAt: new Date(Date.UTC(2007, at, 5, 12)).toISOString().slice(0, 16),
    friends: ["Mina"],
    place: `Place ${at}`,
  }));
  await launchWith({ meetups: meetups.filter(({ startAt }) => !startAt.startsWith("2017-04")) });
  await press("Meetups", "tab");
  await press("December 2026, choose a month");
  await press("2017");
  expect(screen.getByRole("button", { name: "April 2017" })).toBeDisabled();
  const statements = await database.statementsDuring(() => press("March 2017"));
  expect(statements).toHaveLength(2);
  expect(places().join()).toContain("Place 124,Place 122,Place 121");
  expect(months()).not.toContain("December 2026");

  await press("Meetups", "tab");
  expect(months()[0]).toBe("December 2026");
});

test("on this day opens its meetup, and is hidden for the day or in Settings", async () => {
  const card = () => buttonNames(/ago today/);
  await launchWith({
    meetups: [
      { startAt: "2025-01-20T18:00", friends: ["Mina"], place: "Old town" },
      { startAt: "2026-01-21T18:00", friends: ["Joon"], place: "Harbour", memo: "Windy" },
    ],
  });
  await press("Meetups", "tab");
  await press("2 years ago today, Old town, Mina");
  expect(screen.getByRole("heading", { name: "Old town" })).toBeVisible();
  await press("Back");
  await press("Hide for today");
  await restartApp();
  await press("Meetups", "tab");
  expect(card()).toEqual([]);

  await clock.set("2027-01-21T00:00");
  expect(card()).toEqual(["1 year ago today, Harbour, Windy, Joon"]);
  await press("Calendar", "tab");
  await press("Settings");
  await flip("On this day");
  await press("Back");
  await press("Meetups", "tab");
  expect(card()).toEqual([]);
});
