import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import {
  alerts,
  back,
  buttonNames,
  database,
  disk,
  filePicker,
  fillIn,
  killApp,
  launchApp,
  launchWith,
  press,
  restartApp,
  screenReader,
  settle,
  withDiary,
} from "./support";

const SPELLINGS = ["the wall", "The Wall gym", "The Wall"];
const CLIMBS = Array.from({ length: 63 }, (_, week) => ({
  startAt: new Date(Date.UTC(2025, 9, 7 + week * 7, 19)).toISOString().slice(0, 16),
  friends: ["Joon"],
  place: SPELLINGS[week % 3],
}));
const DINNER = { startAt: "2027-01-12T19:00", friends: ["Mina"], place: "Hole in the Wall" };
const PICNIC = { startAt: "2027-01-10T12:00", friends: ["Mina", "Joon"], place: "Park" };

const title = () => screen.queryByRole("heading", { name: /selected$/ })?.props.children;

async function longPress(name: RegExp) {
  const row = screen.getByRole("button", { name });
  for (const event of ["longPress", "pressOut"]) await fireEvent(row, event);
  await settle();
}

async function selectBoth() {
  await launchWith({ meetups: [DINNER, PICNIC] });
  await press("Meetups", "tab");
  await longPress(/Park/);
  await press(/Hole/, "checkbox");
}

test("three spellings of a place become one in eight taps, loaded or not", async () => {
  await launchWith({ meetups: [...CLIMBS, DINNER, PICNIC] });
  await press("Meetups", "tab");
  expect(buttonNames(/^Select$/)).toEqual([]);
  await fillIn("Search", "the wall");
  await press("Select");
  await press("All");
  await press(/Hole in the Wall/, "checkbox");
  expect(title()).toBe("63 selected");
  expect(screenReader.spoken).toContain("63 selected");
  expect(buttonNames(/^(All|None|Add meetup)$/)).toEqual(["None"]);
  expect(screen.queryAllByRole("tab")).toEqual([]);
  await press("Place");
  await press("The Wall gym", "radio");
  await press("Save");

  await fillIn("Search", "gym");
  expect(screen.getByText("63 meetups match")).toBeVisible();
  await press("Undo");
  expect(screen.getByText("21 meetups match")).toBeVisible();
});

test("the present places are counted, and an unticked one is left as it is", async () => {
  const unplaced = { startAt: "2027-01-11T19:00", friends: ["Mina"], memo: "Painted a wall" };
  await launchWith({ meetups: [...CLIMBS, DINNER, unplaced] });
  await press("Meetups", "tab");
  await fillIn("Search", "wall");
  for (const name of ["Select", "All", "Place"]) await press(name);
  expect(screen.getByRole("checkbox", { name: "the wall, 21 meetups" })).toBeChecked();
  await press("Hole in the Wall, 1 meetup", "checkbox");
  await press("Place not set, 1 meetup", "checkbox");
  expect(screen.getByRole("heading", { name: "63 meetups" })).toBeVisible();
  await press("The Wall gym", "radio");
  await press("Save");
  expect(buttonNames(/Hole in the Wall|Place not set/)).toHaveLength(2);
  await fillIn("Search", "gym");
  expect(screen.getByText("63 meetups match")).toBeVisible();
});

test("All and None leave alone the ticks that a search hides", async () => {
  await launchWith({ meetups: [...CLIMBS, DINNER, PICNIC] });
  await press("Meetups", "tab");
  await longPress(/Park/);
  await fillIn("Search", "wall");
  await press("All");
  await fillIn("Search", "hole");
  await press("None");
  await press("Clear search");
  expect(title()).toBe("64 selected");
});

test("Delete names the count and asks, owns up to a failure, and spares what a search hides", async () => {
  await selectBoth();
  await press("Delete");
  expect(alerts.current().title).toBe("Delete 2 meetups?");
  database.failNextWrite();
  await alerts.press("Delete");
  expect(screen.getByText("Couldn't delete, try again")).toBeVisible();
  expect(title()).toBe("2 selected");

  await fillIn("Search", "park");
  await press("Delete");
  expect(alerts.current().title).toBe("Delete 1 meetup?");
  await alerts.press("Delete");
  await press("Clear search");
  expect(buttonNames(/Hole|Park/)).toEqual([expect.stringContaining("Hole")]);
  await press("Undo");
  expect(buttonNames(/Hole|Park/)).toHaveLength(2);
});

test("a purpose can be made on the way, and an untouched form changes nothing", async () => {
  await selectBoth();
  await press("Place");
  await press("Save");
  expect(screen.getByText("Type a place, or choose one")).toBeVisible();
  await press("Cancel");
  await press("Purpose");
  await press("Save");
  expect(screen.getByText("Purpose is required")).toBeVisible();
  await press("New purpose");
  await fillIn("Label", "Feast");
  await press("Save");
  await press("Save");
  expect(buttonNames(/, Feast, /)).toHaveLength(2);

  await longPress(/Park/);
  await press("Place");
  await press("Remove the place");
  expect(buttonNames(/Feast with Joon and Mina/)).toHaveLength(1);
});

test("friends are added and removed, but never a meetup's last", async () => {
  await selectBoth();
  await press("Friends");
  await press("Remove", "radio");
  await press("Mina", "checkbox");
  await press("Save");
  expect(buttonNames(/Wall, Mina$|Park, Joon$/)).toHaveLength(2);
  expect(screen.getByText(/^1 meetup wasn't changed/)).toBeVisible();

  await longPress(/Park/);
  await press("All");
  await press("Friends");
  await press("Joon", "checkbox");
  await press("Save");
  expect(buttonNames(/Wall, Joon, Mina$|Park, Joon$/)).toHaveLength(2);
});

test("a screen reader starts it, on a friend's page too, and Back or Done leaves it", async () => {
  await launchWith({ meetups: [DINNER, PICNIC, CLIMBS[0]] });
  await press("Friends", "tab");
  await press("2 meetups with Mina");
  const row = screen.getByRole("button", { name: /12:00.*Park/ });
  expect(row.props.accessibilityActions).toContainEqual({ name: "select", label: "Select" });
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "select" } });
  await settle();
  await press("All");
  expect(title()).toBe("2 selected");
  await press("None");
  expect(screen.getByRole("button", { name: "Delete" })).toBeDisabled();
  await (Platform.OS === "android" ? back.go() : press("Done"));
  expect(title()).toBeUndefined();
  expect(buttonNames(/^Edit$/)).toHaveLength(1);
});

test("a purpose's meetups are relabelled together, but only those of the period", async () => {
  await launchWith({ meetups: [DINNER, PICNIC, CLIMBS[0]] });
  await press("Stats", "tab");
  for (const name of [/^1\. Coffee,/, "Select", "All", "Purpose"]) await press(name);
  await press("Meal", "radio");
  await press("Save");
  expect(buttonNames(/Hole|Park|^Select$/)).toEqual([]);
  await press("Back");
  await press("All time", "radio");
  await screen.findByRole("button", { name: /^1\. Meal, 2 / });
  expect(buttonNames(/^2\. Coffee, 1 /)).toHaveLength(1);
});

test("a stored draft follows a change to its meetup", async () => {
  await launchWith({ meetups: [PICNIC] });
  await press("Meetups", "tab");
  await press(/Park/);
  await press("Edit");
  await fillIn("Memo", "Windy");
  await settle(() => jest.advanceTimersByTime(2000));
  await killApp();
  await withDiary(async ({ meetups }) =>
    meetups.changeAll(await meetups.ids({}), { kind: "place", place: "Common" }),
  );
  await launchApp();
  expect(screen.getByLabelText("Place")).toHaveDisplayValue("Common");
  expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Windy");
});

test("Last import keeps what was added apart from what was changed", async () => {
  await launchWith({ meetups: [DINNER, PICNIC] });
  await press("Settings");
  expect(buttonNames(/Last import/)).toEqual([]);
  const sheet = "Date,Who,Memo\n2027-01-10,Mina & Joon,Windy\n2026-05-01,Mina,\n2026-05-02,Joon,";
  writeFileSync(join(disk.shared(), "sheet.csv"), sheet);
  filePicker.willChoose("sheet.csv");
  for (const name of ["Import", "Choose a file", "Next", /^Import \d/]) await press(name);
  await screen.findByRole("button", { name: "Undo" });
  await restartApp();
  await press("Settings");
  await press("Last import");
  await press("Select");
  await press("All");
  await press("Delete");
  expect(alerts.current().title).toBe("Delete 2 meetups?");
  await alerts.press("Delete");
  expect(screen.getByRole("radio", { name: "0 added" })).toBeChecked();
  await press("1 changed", "radio");
  expect(buttonNames(/Coffee, /)).toEqual([expect.stringMatching(/Park, .*Windy$/)]);
  for (const name of ["Select", "All", "Delete"]) await press(name);
  expect(alerts.current().message).toMatch(/^It was in your diary before the import\. Its memo/);
});
