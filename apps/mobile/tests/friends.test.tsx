import { fireEvent, screen, within } from "@testing-library/react-native";
import { processColor } from "react-native";
import art from "../src/theme/character-art.json";
import { CAKE } from "../src/theme/prop-art";
import { PALETTES } from "../src/theme/tokens";
import {
  addFriend,
  alerts,
  buttonNames,
  database,
  fillIn,
  launchApp,
  launchWith,
  launchWithMeetups,
  press,
  restartApp,
  settle,
} from "./support";

test("acceptance 3: a friend made with colour 3 and face 5 is listed with that character", async () => {
  await launchApp();
  await addFriend("Mina", ["Lime", "Flower"]);
  const row = screen.getByRole("button", { name: "Mina, Not met yet" });
  const [body] = row.queryAll((node) => node.props.d !== undefined);
  expect(body.props).toMatchObject({
    d: art.faces[5].body,
    fill: { payload: processColor(art.colors[3].hex) },
  });
  expect(within(row).getByText("Mina")).toBeVisible();
  expect(database.query("SELECT colorIndex, faceIndex FROM friends")).toEqual([
    { colorIndex: 3, faceIndex: 5 },
  ]);
});

test("acceptance 11: deleting a friend mentions their 2 meetups, which remain", async () => {
  await launchWithMeetups([
    ["2027-01-12T10:00", "Mina"],
    ["2027-02-01T10:00", "Mina"],
  ]);
  await press("Friends", "tab");
  const row = screen.getByRole("button", { name: "Mina, Last met Jan 12, Next on Feb 1" });
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
  await settle();
  expect(alerts.current().message).toContain("2 meetups (1 planned)");
  await alerts.press("Delete");
  expect(screen.getByText("Create your first friend")).toBeVisible();
  await press("Meetups", "tab");
  expect(buttonNames(/Friend removed/)).toHaveLength(2);
});

test("a friend's count is a button, in quiet words", async () => {
  await launchWithMeetups([["2027-01-12T10:00", "Mina"]]);
  await press("Friends", "tab");
  const count = within(screen.getByRole("button", { name: "1 meetup with Mina" }));
  expect(count.getByText("1 meetup")).toHaveStyle({ color: PALETTES.light.secondary });
});

test("a name is required, and a namesake is pointed out but saved", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Friends", "tab");
  await press("Add friend");
  await press("Save");
  expect(screen.getByText("Name is required")).toBeVisible();
  await fillIn("Name", " mina ");
  expect(screen.getByText(/already have a friend called Mina/)).toBeVisible();
  await press("Save");
  expect(buttonNames(/^mina,/i)).toHaveLength(2);
});

test("a friend is renamed, and deleted, from their editor", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Friends", "tab");
  await press(/^Mina/);
  await fillIn("Name", "Minah");
  database.failNextWrite();
  await press("Save");
  expect(screen.getByText("Couldn't save, try again")).toBeVisible();
  await press("Save");
  await press(/^Minah/);
  await fillIn("Name", "Changed again");
  await press("Delete");
  await alerts.press("Delete");
  expect(screen.getByText("Create your first friend")).toBeVisible();
});

const rows = () => buttonNames(/, (Last met|Not met yet)/).map((name) => name.split(",")[0]);
const stored = (columns = "name") =>
  database.query(`SELECT ${columns} FROM friends ORDER BY name`).map(Object.values);
const meetups = (friends, ...days) => days.map((day) => ({ startAt: `${day}T09:00`, friends }));

async function enter(typed) {
  await fillIn("Name", typed);
  await fireEvent(screen.getByLabelText("Name"), "submitEditing");
  await settle();
}

test("a long list is searched and sorted, and each row says when you last met and next will", async () => {
  await launchWith({
    friends: ["Émile", "B", "C", "D", "E", "F", "G"],
    meetups: [
      ...meetups(["Zoe"], "2026-03-01", "2026-04-01", "2027-01-23"),
      ...meetups(["Yuki"], "2027-01-19"),
    ],
  });
  await press("Friends", "tab");
  expect(buttonNames(/^(Yuki|Zoe),/)).toEqual([
    "Yuki, Last met yesterday",
    "Zoe, Last met Apr\u00a01,\u00a02026, Next on Saturday",
  ]);
  await press("By name");
  expect(rows().slice(0, 3)).toEqual(["Yuki", "Zoe", "B"]);
  await press("By last met");
  expect(rows().slice(0, 3)).toEqual(["Zoe", "Yuki", "B"]);
  await press("By most met");
  expect(rows()[0]).toBe("B");
  await fillIn("Search", "emi");
  expect(rows()).toEqual(["Émile"]);
});

test("an overdue friend leaves the card when a meetup is planned, or when dismissed", async () => {
  await launchWith({
    meetups: meetups(["Theo", "Yuki"], "2026-11-04", "2026-11-11", "2026-11-18"),
  });
  await press("Friends", "tab");
  expect(screen.queryByLabelText("Search")).toBeNull();
  expect(buttonNames(/^Theo, 9 weeks · usually weekly$/)).toHaveLength(1);
  await press("Plan with Theo");
  expect(screen.getByRole("checkbox", { name: "Theo" })).toBeChecked();
  await press("Coffee", "radio");
  await press("Save");
  expect(buttonNames(/^Plan with/)).toEqual(["Plan with Yuki"]);
  await press("Don't suggest Yuki for 30 days");
  expect(screen.queryByText("It's been a while")).toBeNull();
  await press("Undo");
  expect(buttonNames(/^Plan with/)).toEqual(["Plan with Yuki"]);
});

test("an archived friend is folded away, and in the picker only when searched for", async () => {
  await launchWith({ friends: ["Ava", "Bo", "Cy"] });
  await press("Friends", "tab");
  await press(/^Ava,/);
  await fillIn("Note", "Moved away");
  await press("Archive");
  await press(/^Bo,/);
  await press("Delete");
  await alerts.press("Archive");
  expect(rows()).toEqual(["Cy"]);
  expect(stored("note").flat()).toEqual(["Moved away", "", ""]);
  await press("Archived (2)");
  expect(rows()).toEqual(["Cy", "Ava", "Bo"]);
  await press(/^Bo,/);
  await press("Delete");
  expect(alerts.current().buttons).toEqual(["Cancel", "Delete"]);
  await alerts.press("Cancel");
  await press("Unarchive");
  expect(rows()).toEqual(["Bo", "Cy", "Ava"]);

  await press("Meetups", "tab");
  await press("Add meetup");
  expect(screen.queryByRole("checkbox", { name: "Ava" })).toBeNull();
  await fillIn("Search", "av");
  await press("Ava", "checkbox");
  await fillIn("Search", "");
  expect(screen.getByRole("checkbox", { name: "Ava" })).toBeChecked();
});

test("a merge says its result, cuts no note, leaves the merged friend's page, and is undone", async () => {
  const [first, second] = ["a".repeat(300), "b".repeat(300)];
  await launchWith({
    friends: ["Ava", { name: "Mina", note: first }, { name: "Mina K", note: second }],
    meetups: [...meetups(["Mina", "Mina K"], "2027-01-05"), ...meetups(["Mina K"], "2027-01-06")],
  });
  await press("Friends", "tab");
  await press("2 meetups with Mina K");
  await press("Edit");
  await press("Merge");
  await press("Mina, 1 meetup", "radio");
  expect(screen.getByText(/Mina K becomes part of Mina.* 2 meetups.* counts once/)).toBeVisible();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue(`${first}\n\n${second}`);
  await press("Merge");
  expect(screen.getByText(/the notes pass 500 characters/)).toBeVisible();
  expect(stored()).toHaveLength(3);

  await fillIn("Note", "a and b");
  await press("Merge");
  expect(buttonNames(/with Mina/)).toEqual(["2 meetups with Mina"]);
  expect(stored("note").flat()).toEqual(["", "a and b"]);
  await press("Undo");
  expect(buttonNames(/with Mina/)).toEqual(["1 meetup with Mina", "2 meetups with Mina K"]);
  expect(stored("note").flat()).toEqual(["", first, second]);
});

test("an editor that was open beneath a merge saves both notes", async () => {
  await launchWith({
    friends: [
      { name: "Mina", note: "Old" },
      { name: "Min", note: "Other" },
    ],
    meetups: meetups(["Mina", "Min"], "2027-01-05", "2027-01-06"),
  });
  await press("Friends", "tab");
  for (const name of [/^Mina,/, "2 meetups with Mina", /^Min, /, "Edit", "Merge"])
    await press(name);
  await press(/^Mina/, "radio");
  for (const name of ["Merge", "Back", "Save"]) await press(name);
  expect(stored("note")).toEqual([["Old\n\nOther"]]);
});

test("on the empty tab, a name and Return makes a character, and a pasted list makes them all", async () => {
  await launchApp();
  await press("Friends", "tab");
  const field = screen.getByLabelText("Name");
  await enter("Mina");
  const long = "Somebody whose name is long";
  await fillIn("Name", `- Joon\n- ${long}\n- Ava\n`);
  expect(screen.getByLabelText("Name")).toBe(field);
  expect(field).toHaveDisplayValue(long);
  expect(screen.getByText(/at most 20 characters/)).toBeVisible();
  expect(stored("name, colorIndex, faceIndex")).toEqual([
    ["Ava", 3, 3],
    ["Joon", 2, 2],
    ["Mina", 0, 1],
  ]);
  await press("Undo");
  expect(rows()).toEqual(["Mina"]);

  database.failNextWrite();
  await enter("Bo, Cy");
  expect(field).toHaveDisplayValue("Bo\nCy");
  expect(rows()).toEqual(["Mina"]);
});

test("in Add friend, Return keeps the chosen look and stays ready, with nothing to discard", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Friends", "tab");
  await press("Add friend");
  await enter("");
  expect(screen.getByText("Name is required")).toBeVisible();
  await press("Berry", "radio");
  await fillIn("Note", "From work");
  await enter("Ava");
  expect(screen.queryByText("Name is required")).toBeNull();
  await enter("Bo");
  expect(screen.getByText("Added Bo and 1 more")).toBeVisible();
  await press("Save");
  expect(rows()).toEqual(["Ava", "Bo", "Mina"]);
  expect(stored("colorIndex, note")).toEqual([
    [10, "From work"],
    [2, ""],
    [0, ""],
  ]);
  await restartApp();
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("in Add friend, Save reads a list as Return does, and leaves once all of it is stored", async () => {
  await launchWith({ friends: ["Mina"] });
  await press("Friends", "tab");
  await press("Add friend");
  await fillIn("Name", 'Ava and "Bo & Cy"');
  database.failNextWrite(/INTO friends/);
  await press("Save");
  expect(screen.getByLabelText("Name")).toHaveDisplayValue('Ava\n"Bo & Cy"');
  await press("Save");
  expect(rows()).toEqual(["Ava", "Bo & Cy", "Mina"]);
  await restartApp();
  expect(screen.queryByLabelText("Name")).toBeNull();
});

test("a pasted list doubles nobody and says so, and Undo is always for the last list", async () => {
  await launchWith({ friends: ["Émile"] });
  await press("Friends", "tab");
  await press("Add friend");
  await fillIn("Note", "From work");
  await fillIn("Name", "emile\nAva\nBo\nAVA");
  expect(screen.getByText(/Already in your diary: Émile\s.*added once: Ava$/)).toBeVisible();
  expect(stored("name || note").flat()).toEqual(["Ava", "Bo", "Émile"]);
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("From work");
  await fillIn("Name", "Bo\nCy");
  await press("Undo");
  expect(stored().flat()).toEqual(["Ava", "Bo", "Émile"]);

  await fillIn("Name", "Cy\nDi");
  await enter("Bo");
  expect(buttonNames(/^Undo$/)).toEqual([]);
  expect(stored().flat()).toEqual(["Ava", "Bo", "Bo", "Cy", "Di", "Émile"]);
});

test("the editor says who has the chosen character, and a search doesn't hide the new friend", async () => {
  await launchWith({ friends: ["Mina", ..."BCDEFGHI"] });
  await press("Friends", "tab");
  await fillIn("Search", "mina");
  await press("Add friend");
  expect(screen.queryByText(/^Same character/)).toBeNull();
  for (const choice of ["Coral", "Round"]) await press(choice, "radio");
  expect(screen.getByText("Same character as Mina")).toBeVisible();
  await press("Orange", "radio");
  expect(screen.getByText("Same character as you")).toBeVisible();
  await fillIn("Name", "Ava");
  await press("Save");
  expect(rows()[0]).toBe("Ava");
});

test("a row has a birthday for the two weeks before, the page always, and both a plan's place", async () => {
  await launchWith({
    friends: [
      { name: "Ava", birthday: "01-20" },
      { name: "Bo", birthday: "02-03" },
      { name: "Cy", birthday: "02-04" },
      { name: "Di", birthday: "01-19" },
    ],
    meetups: [{ startAt: "2027-01-23T09:00", friends: ["Cy"], purpose: "Other", place: "Pier" }],
  });
  await press("Friends", "tab");
  expect(buttonNames(/Not met yet/)).toEqual([
    "Ava, Not met yet, Birthday today",
    "Bo, Not met yet, Birthday on Feb\u00a03",
    "Cy, Not met yet, Next on Saturday · Pier",
    "Di, Not met yet",
  ]);
  expect(screen.root.queryAll(({ props }) => props.d === CAKE[0].d)).toHaveLength(2);
  await press("0 meetups with Cy");
  expect(screen.getByText("Birthday: February 4")).toBeVisible();
  expect(buttonNames(/^Next: Saturday, 9:00\sAM · Pier$/)).toHaveLength(1);
});

test("a merge into an archived friend hides nobody, and says so, with its plans and birthday", async () => {
  await launchWith({
    friends: [
      { name: "Mina", birthday: "03-01", archivedAt: "2026-01-01T00:00:00.000Z" },
      { name: "Mina K", birthday: "04-02" },
    ],
    meetups: meetups(["Mina K"], "2027-01-06", "2027-03-06"),
  });
  await press("Friends", "tab");
  for (const name of [/^Mina K,/, "Merge"]) await press(name);
  await press(/^Mina,/, "radio");
  expect(screen.getByText(/becomes part of/)).toHaveTextContent(
    /2 meetups \(1 planned\). The birthday stays March 1, not April 2. Mina comes out of the archive.$/,
  );
  await press("Merge");
  expect(rows()).toEqual(["Mina"]);
  await press("Undo");
  expect([rows(), buttonNames(/^Archived/)]).toEqual([["Mina K"], ["Archived (1)"]]);
});
