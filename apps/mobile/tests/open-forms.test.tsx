import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import {
  alerts,
  database,
  disk,
  filePicker,
  fillIn,
  fillMeetup,
  launchWith,
  press,
  restartApp,
} from "./support";
import { addPhotos, storedScenes, tileScenes } from "./support/photos";

jest.unmock("../src/device/lifecycle/spare-time");

const column = (query) => database.query(query).map((row) => Object.values(row)[0]);
const linked = () =>
  column("SELECT name FROM meetupFriends JOIN friends ON id = friendId ORDER BY name");
const ticked = () =>
  screen
    .queryAllByRole("checkbox", { checked: true })
    .map(({ props }) => props.accessibilityLabel ?? props["aria-label"])
    .sort();
const valueOf = (label) => screen.getByLabelText(label).props.value;
const coffee = (friends, day = "12") => ({ startAt: `2027-01-${day}T10:00`, friends });

async function pressEach(...names) {
  for (const name of names) await press(name);
}

async function editMeetup(name = /Coffee with/) {
  await press("Meetups", "tab");
  await pressEach(name, "Edit");
}

async function deleteMina() {
  await press("Friends", "tab");
  await pressEach(/^Mina,/, "Delete");
  await alerts.press("Delete");
}

async function mergeMinaIntoJoon() {
  await press("Friends", "tab");
  await pressEach(/^Mina,/, "Merge");
  await press(/^Joon/, "radio");
  await press("Merge");
}

describe("a meetup's editor", () => {
  test.each([
    ["deletion", deleteMina, ["Joon", "Mina"]],
    ["merge", mergeMinaIntoJoon, ["Mina"]],
  ])("follows the Undo of a %s, which Save does not reverse", async (_kind, act, friends) => {
    await launchWith({ friends: ["Joon", "Mina"], meetups: [coffee(friends)] });
    await act();
    await editMeetup();
    expect(ticked()).toEqual(["Joon"]);
    await press("Undo");
    expect(ticked()).toEqual(friends);
    expect(column("SELECT id FROM drafts")).toEqual([]);
    await fillIn("Memo", "Rain");
    await press("Save");
    expect([linked(), column("SELECT memo FROM meetups")]).toEqual([friends, ["Rain"]]);
  });

  test("keeps a merged friend unticked when the merge is undone", async () => {
    await launchWith({ friends: ["Ava"], meetups: [coffee(["Joon", "Mina"])] });
    await mergeMinaIntoJoon();
    await editMeetup();
    await fillMeetup({ friends: ["Joon", "Ava"] });
    await pressEach("Undo", "Save");
    expect(linked()).toEqual(["Ava"]);
  });

  test("loses the tick of a friend whose paste is undone, and with it its draft", async () => {
    await launchWith({ friends: ["Mina"] });
    await press("Friends", "tab");
    await press("Add friend");
    await fillIn("Name", "Joon\nAva\n");
    await press("Save");
    await press("Meetups", "tab");
    await press("Add meetup");
    await fillMeetup({ friends: ["Ava"] });
    await press("Undo");
    expect(column("SELECT id FROM drafts")).toEqual([]);
    await fillMeetup({ friends: ["Mina"], purpose: "Coffee" });
    await press("Save");
    expect(linked()).toEqual(["Mina"]);
  });

  test("saves a meetup whose friend was removed, but lets no other lose its last", async () => {
    await launchWith({ meetups: [coffee(["Mina"]), coffee(["Joon"], "13")] });
    await deleteMina();
    await editMeetup(/Friend removed/);
    await fillIn("Memo", "Rain");
    await press("Save");
    expect(column("SELECT memo FROM meetups ORDER BY startAt")).toEqual(["Rain", ""]);

    await pressEach("Back", /with Joon/, "Edit");
    await fillMeetup({ friends: ["Joon"] });
    await press("Save");
    expect(screen.getByText("At least one friend is required")).toBeVisible();
  });

  test("shows photos that the meetup gains, and says when they are too many", async () => {
    await launchWith({ meetups: [coffee(["Joon", "Mina"])] });
    await deleteMina();
    await editMeetup();
    await addPhotos("mine.jpg");
    for (let order = 0; order < 10; order++) {
      const id = `00000000-0000-4000-8000-00000000000${order}`;
      database.query(`INSERT INTO photos (id, meetupId, fileUri, width, height, "order")
        SELECT '${id}', id, 'photos/${id}.jpg', 4, 3, ${order} FROM meetups`);
    }
    await pressEach("Undo", "Save");
    expect(screen.getByText("A meetup can have at most 10 photos")).toBeVisible();
    await pressEach("Remove photo 11", "Save");
    expect([column("SELECT count(*) FROM photos"), storedScenes()]).toEqual([[10], ["mine.jpg"]]);
    expect(column("SELECT id FROM drafts")).toEqual([]);
  });

  test("reopens with what the user changed, on the meetup as it has become", async () => {
    await launchWith({ meetups: [{ ...coffee(["Mina"]), memo: "Old" }] });
    await editMeetup();
    await fillIn("Memo", "Old, typed");
    database.query("UPDATE meetups SET place = 'Pier', memo = 'Old' || char(10) || 'Restored'");
    await restartApp();
    await restartApp();
    expect([valueOf("Place"), valueOf("Memo")]).toEqual(["Pier", "Old, typed\nRestored"]);
  });
});

describe("when an import is undone beneath it", () => {
  beforeEach(async () => {
    await launchWith({ friends: ["Mina"] });
    await press("Meetups", "tab");
    writeFileSync(
      join(disk.shared(), "file"),
      'Date,Friends,Purpose\n2027-01-12,"Mina, Ava",Karaoke',
    );
    filePicker.willChoose("file");
    await pressEach("Import", "Choose a file", "Next", "Import 1 meetup");
  });

  test("a new meetup asks for another purpose", async () => {
    await press("Add meetup");
    await fillMeetup({ friends: ["Mina"], purpose: "Karaoke" });
    await pressEach("Undo", "Save");
    expect(screen.getByText("Purpose is required")).toBeVisible();
  });

  test("a meetup can be saved as new with its photos, even after a restart", async () => {
    await editMeetup(/Karaoke with/);
    await fillIn("Memo", "Sang");
    await addPhotos("stage.jpg");
    await press("Undo");
    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
    await restartApp();
    expect([ticked(), tileScenes()]).toEqual([["Mina"], ["stage.jpg"]]);
    await fillMeetup({ purpose: "Coffee" });
    await press("Save as new");
    expect([column("SELECT memo FROM meetups"), storedScenes()]).toEqual([["Sang"], ["stage.jpg"]]);
  });

  test("a meetup that is discarded leaves no photo", async () => {
    await editMeetup(/Karaoke with/);
    await addPhotos("stage.jpg");
    await pressEach("Undo", "Cancel");
    await alerts.press("Discard");
    expect([column("SELECT id FROM drafts"), storedScenes()]).toEqual([[], []]);
  });

  test("a friend can be saved as new", async () => {
    await press("Friends", "tab");
    await press(/^Ava,/);
    await fillIn("Note", "Alto");
    await pressEach("Undo", "Save as new");
    expect(column("SELECT name || note FROM friends ORDER BY name")).toEqual(["AvaAlto", "Mina"]);
  });

  test("a purpose can be saved as new", async () => {
    await press("Calendar", "tab");
    await pressEach(/^Settings/, /Karaoke/, "Undo");
    expect(screen.queryByRole("button", { name: "Delete" })).toBeNull();
    await press("Save as new");
    expect(column("SELECT label FROM purposes WHERE NOT builtIn")).toEqual(["Karaoke"]);
  });
});

describe("a friend's unsaved note", () => {
  beforeEach(async () => {
    await launchWith({
      friends: [
        { name: "Mina", note: "Old" },
        { name: "Min", note: "Other" },
      ],
      meetups: [coffee(["Mina", "Min"]), coffee(["Mina", "Min"], "13")],
    });
    await press("Friends", "tab");
    await press(/^Mina,/);
    await fillIn("Note", "Old, typed");
    await pressEach("2 meetups with Mina", /^Min, /, "Edit", "Merge");
    await press(/^Mina/, "radio");
    await pressEach("Merge", "Back");
  });

  test("gains a merged note once, and loses it on Undo", async () => {
    expect(valueOf("Note")).toBe("Old, typed\n\nOther");
    await press("Undo");
    expect(valueOf("Note")).toBe("Old, typed");
  });

  test("keeps what is typed between the merge and its Undo", async () => {
    await fillIn("Note", `${valueOf("Note")}\nMore`);
    await pressEach("Undo", "Save");
    expect(column("SELECT note FROM friends ORDER BY name")).toEqual(["Other", "Old, typed\nMore"]);
  });
});
