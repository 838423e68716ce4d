import { screen } from "@testing-library/react-native";
import {
  addFriend,
  alerts,
  buttonNames,
  clock,
  fillIn,
  launchApp,
  logMeetup,
  press,
  restartApp,
} from "./support";

const places = () =>
  buttonNames(/, Coffee, /).map((name) => name.replace("Planned, ", "").split(", ")[3]);

async function launchWithThreeMeetups() {
  await launchApp();
  await addFriend("Mina");
  await addFriend("Joon");
  await logMeetup({ friends: ["Mina"], date: "2027-01-12", place: "Café" });
  await logMeetup({ friends: ["Joon"], date: "2026-12-24", place: "Market" });
  await logMeetup({ friends: ["Mina", "Joon"], date: "2027-01-20", time: "10:30", place: "Park" });
}

test("acceptance 12: an added, an edited and a deleted meetup stay so after a restart", async () => {
  await launchWithThreeMeetups();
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
  await fillIn("Search", "zzz");
  expect(screen.getByText("No meetups match your search")).toBeVisible();
  await fillIn("Search", "z".repeat(201));
  expect(screen.getByText("Search can have at most 200 characters")).toBeVisible();
});

test("a friend on a meetup leads to all the meetups with them", async () => {
  await launchWithThreeMeetups();
  await press(/Park/);
  await press("Meetups with Joon");
  expect(places()).toEqual(["Park", "Market"]);
});

test("a planned meetup loses its mark when its time comes", async () => {
  await launchWithThreeMeetups();
  expect(buttonNames(/Planned/)).toHaveLength(1);
  await clock.advance(30);
  expect(buttonNames(/Planned/)).toHaveLength(0);
});
