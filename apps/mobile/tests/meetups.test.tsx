import { screen } from "@testing-library/react-native";
import {
  alerts,
  buttonNames,
  clock,
  fillIn,
  keyboard,
  launchWith,
  logMeetup,
  press,
  restartApp,
} from "./support";

const places = () =>
  buttonNames(/, Coffee, /).map((name) => name.replace("Planned, ", "").split(", ")[3]);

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
  expect(
    screen.getAllByRole("heading", { name: /^\w+ 20\d\d$/ }).map((node) => node.props.children),
  ).toEqual(["January 2027", "December 2026"]);
  await press("Oldest first");
  expect(places()).toEqual(["Market", "Café", "Park"]);
  await fillIn("Search", "mina CAFE");
  expect(places()).toEqual(["Café"]);
  expect(keyboard.covers(screen.getByRole("button", { name: /Café/ }))).toBe(false);
  await fillIn("Search", "zzz");
  expect(screen.getByText("No meetups match your search")).toBeVisible();
  await fillIn("Search", "z".repeat(201));
  expect(screen.getByText("Search can have at most 200 characters")).toBeVisible();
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
