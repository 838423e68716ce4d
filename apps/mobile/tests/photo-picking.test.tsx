// On iOS and Android.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import {
  alerts,
  appState,
  database,
  disk,
  fillIn,
  launchApp,
  linking,
  photoLibrary,
  press,
  resizer,
  settle,
} from "./support";
import {
  addPhotos,
  cachedFiles,
  imageViews,
  openMeetup,
  saveMeetupWith,
  scenesIn,
  startMeetup,
  storedPictures,
  storedScenes,
  tileScenes,
} from "./support/photos";

const numbered = (count) => Array.from({ length: count }, (_, n) => `${n}.jpg`);
const meetupCount = () => database.query("SELECT id FROM meetups").length;

describe("access", () => {
  test("acceptance 8: with photo access denied, a banner links to settings and the meetup still saves", async () => {
    photoLibrary.access = "denied";
    await startMeetup();
    expect(screen.queryByText(/Photo access is off/)).toBeNull();

    await press("Add photo");
    expect(screen.getByText(/Photo access is off/)).toBeVisible();
    expect(photoLibrary.shown()).toBeNull();
    await press("Open settings");
    expect(linking.settingsOpened).toBe(1);

    await press("Save");
    expect(screen.getByRole("button", { name: /Coffee with Mina/ })).toBeVisible();
    expect(database.query("SELECT id FROM photos")).toEqual([]);
  });

  test("access is asked for at Add photo, and the banner goes once settings allow some photos", async () => {
    photoLibrary.answer = "denied";
    await startMeetup();
    expect(photoLibrary.timesAsked).toBe(0);
    await press("Add photo");
    expect(photoLibrary.timesAsked).toBe(1);

    await appState.background();
    await appState.foreground();
    expect(screen.getByText(/Photo access is off/)).toBeVisible();

    await appState.background();
    photoLibrary.access = "limited";
    await appState.foreground();
    expect(screen.queryByText(/Photo access is off/)).toBeNull();
    await addPhotos("a.jpg");
    expect(tileScenes()).toEqual(["a.jpg"]);
  });
});

describe("picking", () => {
  test("photos come in the order chosen, up to ten, and a message counts those left out", async () => {
    await startMeetup();
    await addPhotos("c.jpg", "a.jpg", "b.jpg");
    expect(screen.getByText("3 of 10")).toBeVisible();

    await press("Add photo");
    expect(photoLibrary.shown()).toMatchObject({ selectionLimit: 7 });
    await photoLibrary.cancel();
    await addPhotos(...numbered(9));

    expect(tileScenes()).toEqual(["c.jpg", "a.jpg", "b.jpg", ...numbered(7)]);
    expect(screen.getByText(/2 photos were left out/)).toBeVisible();
    expect(screen.queryByRole("button", { name: "Add photo" })).toBeNull();
    expect(cachedFiles()).toEqual([]);
    expect(resizer).toMatchObject({ mostDecoded: 1, decoded: 0 });
  });

  test("a photo is stored upright, within 1600 px and without EXIF; as a PNG only if its bytes allow transparency", async () => {
    photoLibrary.add("a.heic", { width: 4032, height: 3024, exif: { Orientation: 6 } });
    photoLibrary.add("b.jpg", { width: 300, height: 200, format: "png" });
    photoLibrary.add("c.webp", { width: 200, height: 200, format: "webp" });
    await saveMeetupWith("a.heic", "b.jpg", "c.webp");

    expect(storedPictures()).toEqual([
      { scene: "a.heic", width: 1200, height: 1600, format: "jpeg" },
      { scene: "b.jpg", width: 300, height: 200, format: "png" },
      { scene: "c.webp", width: 200, height: 200, format: "jpeg" },
    ]);
    expect(database.query(`SELECT fileUri, width, height FROM photos ORDER BY "order"`)).toEqual([
      { fileUri: expect.stringMatching(/^photos\/[\w-]+\.jpg$/), width: 1200, height: 1600 },
      { fileUri: expect.stringMatching(/^photos\/[\w-]+\.png$/), width: 300, height: 200 },
      { fileUri: expect.stringMatching(/\.jpg$/), width: 200, height: 200 },
    ]);
  });

  test("a file that can't be read is named, costs no other photo, and no original is deleted", async () => {
    writeFileSync(join(disk.shared(), "broken.jpg"), "no image");
    writeFileSync(join(disk.shared(), "notes"), "no image");
    await startMeetup();
    await addPhotos("a.jpg", "broken.jpg", "notes", "b.jpg");

    expect(tileScenes()).toEqual(["a.jpg", "b.jpg"]);
    expect(screen.getByText(/Couldn't add broken.jpg, (notes|photo 3)\./)).toBeVisible();
    expect(disk.list(disk.shared())).toEqual(["a.jpg", "b.jpg", "broken.jpg", "notes"]);
    expect(cachedFiles()).toEqual([]);
    expect(resizer.decoded).toBe(0);
  });

  test("a picker that fails says so, and leaves the form as it was and no copy behind", async () => {
    await startMeetup();
    resizer.pause();
    await addPhotos("a.jpg", "b.jpg");
    await press("Add photo");
    await photoLibrary.choose("a.jpg", "only-in-the-cloud.jpg");
    await resizer.resume();

    expect(screen.getByText(/Couldn't get the photos/)).toBeVisible();
    expect(tileScenes()).toEqual(["a.jpg", "b.jpg"]);
    expect(screen.getByRole("checkbox", { name: "Mina" })).toBeChecked();
    expect(cachedFiles()).toEqual([]);
  });

  test("a cancelled picker leaves an untouched form untouched", async () => {
    await launchApp();
    await press("Add meetup");
    await press("Add photo");
    await press("Add photo");
    await photoLibrary.cancel();
    await press("Cancel");

    expect(screen.getByRole("tab", { name: "Calendar" })).toBeVisible();
    expect(database.query("SELECT * FROM drafts")).toEqual([]);
  });
});

describe("in progress", () => {
  test("each photo has a tile at once, typing goes on, and Save waits visibly", async () => {
    await startMeetup();
    resizer.pause();
    await addPhotos("a.jpg", "b.jpg");
    expect(screen.getByRole("progressbar", { name: "Adding photo 1" })).toBeVisible();
    expect(screen.getByRole("progressbar", { name: "Photo 2 is waiting" })).toBeVisible();

    await resizer.finishNext();
    await fillIn("Memo", "Typed meanwhile");
    await press("Save");
    await press("Save");
    expect(screen.getByText(/Saving as soon as the photos are ready/)).toBeVisible();
    expect(meetupCount()).toBe(0);

    await resizer.resume();
    expect(database.query("SELECT memo FROM meetups")).toEqual([{ memo: "Typed meanwhile" }]);
    expect(database.query("SELECT id FROM photos")).toHaveLength(2);
    expect(screen.getByRole("tab", { name: "Meetups" })).toBeVisible();
  });

  test("a photo that fails while Save waits is still named after the editor has closed", async () => {
    writeFileSync(join(disk.shared(), "broken.jpg"), "no image");
    await startMeetup();
    resizer.pause();
    await addPhotos("broken.jpg", "a.jpg");
    await press("Save");
    await resizer.resume();

    expect(meetupCount()).toBe(1);
    expect(storedScenes()).toEqual(["a.jpg"]);
    expect(screen.getByText(/Couldn't add broken.jpg/)).toBeVisible();
  });

  test("leaving asks first, and Discard leaves nothing, not even a Save that was waiting", async () => {
    await saveMeetupWith("a.jpg");
    await openMeetup();
    await press("Edit");
    resizer.pause();
    await addPhotos("b.jpg", "c.jpg");
    await press("Cancel");
    await alerts.press("Keep editing");

    await resizer.finishNext();
    await press("Save");
    await press("Cancel");
    await alerts.press("Discard");
    await resizer.resume();

    expect(screen.getByRole("img", { name: "Photo 1 of 1" })).toBeVisible();
    expect(storedScenes()).toEqual(["a.jpg"]);
    expect(cachedFiles()).toEqual([]);
    expect(database.query("SELECT * FROM drafts")).toEqual([]);
  });
});

describe("arranging", () => {
  async function act(name, actionName) {
    const tile = screen.getByRole("button", { name });
    expect(tile.props.accessibilityActions.map((action) => action.name)).toContain(actionName);
    await fireEvent(tile, "accessibilityAction", { nativeEvent: { actionName } });
    await settle();
  }

  test("accessibility actions reorder the photos, and the first is the list's cover", async () => {
    await startMeetup();
    await addPhotos("a.jpg", "b.jpg", "c.jpg");
    await act("Arrange photo 3 of 3", "moveEarlier");
    await act("Arrange photo 1 of 3", "moveLater");
    expect(tileScenes()).toEqual(["c.jpg", "a.jpg", "b.jpg"]);

    await press("Save");
    expect(scenesIn(screen.getByRole("button", { name: /Coffee with Mina/ }))).toEqual(["c.jpg"]);
  });

  // Android hit-tests a gesture detector where it was laid out, and not where its child has moved.
  test("no tile is moved inside its gesture detector", async () => {
    await startMeetup();
    await addPhotos("a.jpg", "b.jpg");
    let view = screen.getByRole("button", { name: "Arrange photo 2 of 2" });
    for (; !view.props.handlerTags; view = view.parent)
      expect(StyleSheet.flatten(view.props.style)?.transform).toBeUndefined();
    expect(StyleSheet.flatten(view.parent.props.style).transform).toBeDefined();
  });

  test("a keystroke in the memo redraws no photo", async () => {
    await startMeetup();
    await addPhotos("a.jpg", "b.jpg");
    const drawn = () =>
      [...imageViews(), ...screen.getAllByRole("button", { name: /photo/ })].map(
        (view) => view.props,
      );
    const before = drawn();
    await fillIn("Memo", "x");

    expect(before).toHaveLength(7);
    expect(drawn().filter((props) => !before.includes(props))).toEqual([]);
  });
});

describe("the photo's own date", () => {
  const takenAt = (DateTimeOriginal) => ({ exif: { DateTimeOriginal } });

  test("a new meetup is offered its first photo's date and time, and one tap takes them", async () => {
    photoLibrary.add("today.jpg", takenAt("2027:01:20 08:00:00"));
    photoLibrary.add("party.jpg", takenAt("2027:01:12 23:47:30"));
    await startMeetup();
    await addPhotos("undated.jpg", "today.jpg", "party.jpg");
    for (let removed = 0; removed < 2; removed++) {
      expect(screen.queryByText(/^Taken/)).toBeNull();
      await press("Remove photo 1");
    }
    expect(screen.getByText(/Taken Tue, Jan 12, 2027 at 11:47.PM/)).toBeVisible();
    expect(database.query("SELECT form ->> 'date' AS date FROM drafts")).toEqual([
      { date: "2027-01-20" },
    ]);

    await press("Use this date");
    expect(screen.queryByText(/^Taken/)).toBeNull();
    await press("Save");
    expect(database.query("SELECT startAt FROM meetups")).toEqual([
      { startAt: "2027-01-12T23:47" },
    ]);

    await openMeetup();
    await press("Edit");
    await press("Remove photo 1");
    await addPhotos("today.jpg");
    expect(screen.queryByText(/^Taken/)).toBeNull();
  });
});
