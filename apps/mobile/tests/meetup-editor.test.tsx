// On iOS and Android.
import { fireEvent, screen } from "@testing-library/react-native";
import {
  alerts,
  appState,
  back,
  buttonNames,
  database,
  disk,
  fillIn,
  fillMeetup,
  haptics,
  launchApp,
  launchWith,
  logMeetup,
  photoLibrary,
  press,
  restartApp,
  settle,
} from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

const memo = () => screen.getByLabelText("Memo").props.value;
const isEditorOpen = () => screen.queryByRole("button", { name: "Save" }) !== null;
const checked = (role) =>
  screen.queryAllByRole(role, { checked: true }).map(({ props }) => props.accessibilityLabel);

async function openEditor() {
  await launchWith({ friends: ["Mina"] });
  await press("Meetups", "tab");
  await press("Add meetup");
}

test("acceptance 2: a meetup without a friend is refused, and nothing is saved", async () => {
  await launchApp();
  await press("Add meetup");
  await fillMeetup({ date: "2027-01-12", purpose: "Coffee" });
  await press("Save");
  expect(screen.getByRole("alert", { name: "At least one friend is required" })).toBeVisible();
  expect(database.query("SELECT * FROM meetups")).toEqual([]);
});

test("four taps log a meetup, and a second tap on Save adds no other", async () => {
  await openEditor();
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee" });
  haptics.played.length = 0;
  const save = screen.getByRole("button", { name: "Save" });
  await fireEvent.press(save);
  await fireEvent.press(save);
  await settle();
  expect(buttonNames(/Coffee/)).toEqual([
    expect.stringMatching(/^Wed 20, 10:00\sAM, Place not set, Coffee with Mina$/),
  ]);
  expect(haptics.played).toHaveLength(1);
});

describe("logging what was done before", () => {
  const GROUP = ["Ava", "Joon", "Mina", "Noor", "Sam", "Theo"];
  const CLIMBING = { friends: GROUP, purpose: "Climbing", place: "The wall", memo: "Blue route" };
  const HABIT = `${GROUP.join(", ")}, Climbing · The wall`;
  const meetups = [
    { startAt: "2027-01-01T09:00", friends: ["Yuki"] },
    { startAt: "2027-01-02T09:00", friends: ["Yuki"] },
    { startAt: "2027-01-05T19:00", ...CLIMBING },
    { startAt: "2027-01-12T19:00", ...CLIMBING },
  ];
  const form = () => [
    checked("checkbox"),
    checked("radio"),
    screen.getByLabelText("Place").props.value,
  ];
  const today = () =>
    database.query("SELECT startAt, place, memo FROM meetups WHERE dateKey = '2027-01-20'");
  const LOGGED = [{ startAt: "2027-01-20T10:00", place: "The wall", memo: "" }];

  test("a habit takes three taps, and its card counts the faces left out", async () => {
    await launchWith({ meetups });
    for (const name of ["Add meetup", HABIT, "Save"]) await press(name);
    expect(today()).toEqual(LOGGED);
    await press(/January 20,/);
    expect(buttonNames(/Climbing/)).toEqual([expect.stringContaining("The wall, +2, Ava, Joon")]);
    expect(screen.getByText("+2")).toBeOnTheScreen();
    await press(/Climbing/);
    await press("Edit");
    expect(screen.queryByText("Same again")).toBeNull();
  });

  test("habits stay put, replace each other, spare a typed place, and can be taken back", async () => {
    await launchWith({ meetups });
    await press("Add meetup");
    await press(HABIT);
    expect(form()).toEqual([GROUP, ["Climbing"], "The wall"]);
    await press("Yuki, Coffee");
    expect(form()).toEqual([["Yuki"], ["Coffee"], ""]);
    expect(buttonNames(/, (Climbing|Coffee)/)).toEqual([HABIT, "Yuki, Coffee"]);
    await press("Yuki, Coffee");
    expect(form()).toEqual([[], [], ""]);
    await fillIn("Place", "Pier");
    await press("Yuki, Coffee");
    expect(form()).toEqual([["Yuki"], ["Coffee"], "Pier"]);
  });

  test("Again starts one today with the friends, purpose and place, and no more", async () => {
    await launchWith({ meetups });
    for (const name of [/January 12/, /Climbing/]) await press(name);
    expect(buttonNames(/^Add /)).toEqual(["Add photos"]);
    await press("Again");
    expect(form()).toEqual([GROUP, ["Climbing"], "The wall"]);
    await press("Save");
    expect(screen.getByText("The new meetup is in your diary")).toBeVisible();
    expect(today()).toEqual(LOGGED);
  });
});

test("New purpose keeps the form and chooses the purpose, unless it is cancelled", async () => {
  await openEditor();
  expect(screen.queryByText("Same again")).toBeNull();
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee", memo: "First try" });
  await press("New purpose");
  await press("Cancel");
  expect(checked("radio")).toEqual(["Coffee"]);
  await press("New purpose");
  await fillIn("Label", "Climbing");
  await press("Save");
  expect([memo(), checked("radio")]).toEqual(["First try", ["Climbing"]]);
  expect(screen.getAllByText(/^(Photos|Memo)$/).map(({ props }) => props.children)).toEqual([
    "Memo",
    "Photos",
  ]);
});

test("a bare meetup is titled by what and who, and offers a memo or photos", async () => {
  await launchWith({ meetups: [{ startAt: "2027-01-12T10:00", friends: ["Mina"] }] });
  for (const name of [/January 12/, /Coffee with Mina/]) await press(name);
  expect(screen.getByRole("heading", { name: "Coffee with Mina" })).toBeVisible();
  expect(screen.getByText(/M · Coffee · Place not set$/)).toBeVisible();
  await press("Add a memo");
  expect(screen.getByLabelText("Memo").props.autoFocus).toBe(true);
  await press("Cancel");
  photoLibrary.add("a.jpg");
  await press("Add photos");
  await photoLibrary.choose("a.jpg");
  await press("Save");
  expect(database.query("SELECT id FROM photos")).toHaveLength(1);
  expect(buttonNames(/^Add /)).toEqual(["Add a memo"]);
});

test("a failed write says so and keeps the form, and Save then works", async () => {
  await openEditor();
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee", memo: "Worth keeping" });
  database.failNextWrite(/INSERT INTO meetupFriends/);
  await press("Save");
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  expect([memo(), checked("checkbox")]).toEqual(["Worth keeping", ["Mina"]]);
  expect(database.query("SELECT * FROM meetups")).toEqual([]);
  await press("Save");
  expect(database.query("SELECT memo FROM meetups")).toEqual([{ memo: "Worth keeping" }]);
});

test("text past its limit is counted and refused, never cut", async () => {
  await openEditor();
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee", place: "p".repeat(51) });
  expect(screen.getByText("51 of 50")).toBeVisible();
  await press("Save");
  expect(screen.getByText("Place can have at most 50 characters")).toBeVisible();
  expect(screen.getByLabelText("Place").props.value).toHaveLength(51);
  await fillIn("Place", "Park");
  expect(screen.queryByRole("alert")).toBeNull();
});

test("Back and Cancel ask before discarding changes, and only then", async () => {
  await openEditor();
  await back.go();
  expect(isEditorOpen()).toBe(false);

  await press("Add meetup");
  await fillIn("Memo", "Half a thought");
  await back.go();
  await alerts.press("Keep editing");
  expect(memo()).toBe("Half a thought");
  await press("Cancel");
  await alerts.press("Discard");
  expect(isEditorOpen()).toBe(false);
  await restartApp();
  expect(isEditorOpen()).toBe(false);
});

test("a killed app reopens the form as it was, until it is saved", async () => {
  await openEditor();
  await fillMeetup({
    friends: ["Mina"],
    purpose: "Study",
    date: "2027-01-12",
    memo: "Line one\nLine two",
  });
  await restartApp();
  expect([memo(), checked("checkbox"), checked("radio")]).toEqual([
    "Line one\nLine two",
    ["Mina"],
    ["Study"],
  ]);
  await press("Save");
  await restartApp();
  expect(isEditorOpen()).toBe(false);
  expect(database.query("SELECT startAt FROM meetups")).toEqual([{ startAt: "2027-01-12T10:00" }]);
});

test("New friend keeps the form and ticks the friend", async () => {
  await openEditor();
  await fillMeetup({ friends: ["Mina"], memo: "Met someone new" });
  await press("New friend");
  await fillIn("Name", "Joon");
  await press("Save");
  expect([memo(), checked("checkbox")]).toEqual(["Met someone new", ["Joon", "Mina"]]);
});

test.each([
  ["an untouched meetup", ""],
  ["a changed one", "Met someone new"],
])("a friend begun in %s survives restarts, and is then ticked", async (_kind, typed) => {
  await openEditor();
  await fillMeetup({ memo: typed });
  await press("New friend");
  await fillIn("Name", "Jo");
  await restartApp();
  await press("Flower", "radio");
  await restartApp();
  expect(screen.getByLabelText("Name").props.value).toBe("Jo");
  expect(checked("radio")).toContain("Flower");
  await press("Save");
  expect([memo(), checked("checkbox")]).toEqual([typed, ["Jo"]]);
});

test("Discard works while writes fail, and the draft never comes back", async () => {
  await launchWith({ meetups: [{ startAt: "2027-01-12T10:00", friends: ["Mina"], memo: "Kept" }] });
  await press("Meetups", "tab");
  await press(/Mina/);
  await press("Edit");
  await fillIn("Memo", "Unwanted");
  disk.full = true;
  await press("Cancel");
  await alerts.press("Discard");
  await press("Edit");
  expect(memo()).toBe("Kept");

  disk.full = false;
  await appState.background();
  await restartApp();
  expect(isEditorOpen()).toBe(false);
});

test("a place used before is one tap away", async () => {
  await launchWith({ friends: ["Mina"] });
  await logMeetup({ friends: ["Mina"], place: "Café Lumière" });
  await press("Add meetup");
  await fillIn("Place", "cafe");
  await press("Café Lumière");
  expect(screen.getByLabelText("Place").props.value).toBe("Café Lumière");
});

test("the pickers keep the date and time that were chosen, at either end of a day", async () => {
  await launchWith({ friends: ["Mina"] });
  for (const time of ["00:15", "23:45"])
    await logMeetup({ friends: ["Mina"], date: "2027-03-14", time });
  await logMeetup({ friends: ["Mina"], date: "2027-03-14", time: "02:30" });
  expect(
    database.query("SELECT startAt FROM meetups ORDER BY 1").map((row) => row.startAt),
  ).toEqual(["2027-03-14T00:15", "2027-03-14T02:30", "2027-03-14T23:45"]);
});

test("a half-made friend survives a restart, and Return saves them", async () => {
  await launchApp();
  await press("Friends", "tab");
  await press("Add friend");
  await fillIn("Name", "Mina");
  await restartApp();
  await fireEvent(screen.getByLabelText("Name"), "submitEditing");
  await settle();
  await restartApp();
  await press("Friends", "tab");
  expect(buttonNames(/^Mina/)).toEqual(["Mina, Not met yet"]);
});
