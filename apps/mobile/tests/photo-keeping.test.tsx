import { readFileSync, rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createPhotoFiles } from "../src/device/photos/photo-files";
import {
  alerts,
  back,
  clock,
  database,
  disk,
  filePicker,
  fillIn,
  killApp,
  launchApp,
  photoLibrary,
  press,
  resizer,
  restartApp,
  settle,
} from "./support";
import {
  addPhotos,
  cachedFiles,
  imageViews,
  loadImages,
  openMeetup,
  photoFolder,
  saveMeetupWith,
  scenesIn,
  startMeetup,
  storedScenes,
  tileScenes,
} from "./support/photos";

const fileUris = () =>
  database.query(`SELECT fileUri FROM photos ORDER BY "order"`).map((row) => row.fileUri);

async function editMeetup() {
  await openMeetup();
  await press("Edit");
}

describe("files", () => {
  test("a removed photo's file survives Cancel, and is gone after Save", async () => {
    await saveMeetupWith("a.jpg", "b.jpg");
    await editMeetup();
    await press("Remove photo 1");
    await press("Cancel");
    await alerts.press("Discard");
    expect(storedScenes()).toEqual(["a.jpg", "b.jpg"]);

    await press("Edit");
    await press("Remove photo 1");
    await press("Save");
    expect(storedScenes()).toEqual(["b.jpg"]);
    expect(screen.getByRole("img", { name: "Photo 1 of 1" })).toBeVisible();
  });

  test("deleting a meetup leaves no link, photo row or file", async () => {
    await saveMeetupWith("a.jpg", "b.jpg");
    await openMeetup();
    await press("Delete");
    await alerts.press("Delete");
    await clock.advance(1);

    expect(database.query("SELECT 1 FROM photos UNION SELECT 1 FROM meetupFriends")).toEqual([]);
    expect(storedScenes()).toEqual([]);
  });

  test("every photo still shows after the app's folder has moved", async () => {
    await saveMeetupWith("a.jpg", "b.jpg");
    await killApp();
    disk.moveApp();
    await launchApp();
    await editMeetup();

    expect(tileScenes()).toEqual(["a.jpg", "b.jpg"]);
  });

  test("a full disk costs only the new photo, and a failed save can be tried again", async () => {
    await saveMeetupWith("a.jpg");
    await editMeetup();
    await press("Remove photo 1");
    resizer.pause();
    await addPhotos("b.jpg", "c.jpg");
    await resizer.finishNext();
    disk.full = true;
    await resizer.resume();
    await press("Save");
    expect(screen.getByText(/c\.jpg.*space/)).toBeVisible();
    expect(screen.getByText("Couldn't save, try again")).toBeVisible();
    expect(storedScenes()).toEqual(["a.jpg", "b.jpg"]);

    disk.full = false;
    await press("Save");
    expect(storedScenes()).toEqual(["b.jpg"]);
    expect(cachedFiles()).toEqual([]);
  });
});

describe("a killed app", () => {
  const plea = () => screen.queryByText(/choose them again/);

  test("the draft keeps its finished photos; the next launch clears copies and strays", async () => {
    await startMeetup();
    resizer.pause();
    await addPhotos("a.jpg", "b.jpg");
    await resizer.finishNext();
    photoLibrary.add("stray.jpg");
    await createPhotoFiles([]).write(
      "photos/stray.jpg",
      readFileSync(join(disk.shared(), "stray.jpg")),
    );
    await killApp();
    expect(cachedFiles()).toHaveLength(1);

    await clock.advance(1);
    await launchApp();
    await clock.advance(1);
    expect(tileScenes()).toEqual(["a.jpg"]);
    expect(storedScenes()).toEqual(["a.jpg"]);
    expect(cachedFiles()).toEqual([]);
    expect(plea()).toBeVisible();
  });

  test("the form comes back as it was from behind the picker, and asks once for the photos", async () => {
    await startMeetup();
    await addPhotos("a.jpg");
    await fillIn("Memo", "Before the picker");
    await press("Add photo");
    await killApp();
    photoLibrary.add("b.jpg");
    if (photoLibrary.shown()) await photoLibrary.choose("b.jpg");
    await launchApp();

    expect(screen.getByLabelText("Memo")).toHaveDisplayValue("Before the picker");
    expect(screen.getByRole("checkbox", { name: "Mina" })).toBeChecked();
    expect(tileScenes()).toEqual(["a.jpg"]);
    expect(plea()).toBeVisible();

    await addPhotos("b.jpg");
    expect(plea()).toBeNull();
    await restartApp();
    expect(tileScenes()).toEqual(["a.jpg", "b.jpg"]);
    expect(plea()).toBeNull();
  });

  // On iOS the picker dies with the app.
  if (Platform.OS === "android") {
    test("a choice that Android has kept reaches the untouched editor that asked, once", async () => {
      await saveMeetupWith("a.jpg");
      await editMeetup();
      await press("Add photo");
      photoLibrary.loseCall();
      await killApp();
      photoLibrary.add("b.jpg");
      await photoLibrary.choose("b.jpg");
      await launchApp();
      await settle();
      expect(screen.getByText("Edit meetup")).toBeVisible();
      expect(tileScenes()).toEqual(["a.jpg", "b.jpg"]);
      expect(cachedFiles()).toEqual([]);
      expect(plea()).toBeNull();

      await restartApp();
      expect(tileScenes()).toEqual(["a.jpg", "b.jpg"]);
    });

    test("when the picker's call never ends, that is said, and Add photo still works", async () => {
      await startMeetup();
      await press("Add photo");
      await photoLibrary.cancel();
      await press("Add photo");
      photoLibrary.loseCall();
      photoLibrary.add("a.jpg");
      await clock.advance(5);
      expect(screen.queryByText(/Couldn't get the photos/)).toBeNull();
      await photoLibrary.choose("a.jpg");
      await clock.advance(1);
      expect(screen.getByText(/Couldn't get the photos/)).toBeVisible();

      filePicker.willChoose("a.jpg");
      await press("Add photo");
      await press("Save");
      expect(storedScenes()).toEqual(["a.jpg"]);
      expect(disk.list(disk.shared())).toEqual(["a.jpg"]);
    });
  }
});

describe("viewing", () => {
  test("a swipe across a photo is not Back, a tap opens full screen, and Back returns to the photo that was left", async () => {
    await saveMeetupWith("a.jpg", "b.jpg", "c.jpg");
    await openMeetup();
    await back.swipeAcross();
    await press("Open photo 1 of 3");
    await press("Next photo");
    expect(scenesIn(screen.getByRole("img", { name: "Photo 2 of 3" }))).toEqual(["b.jpg"]);

    await back.go();
    await press("Open photo 2 of 3");
    expect(scenesIn(screen.getByRole("img", { name: "Photo 2 of 3" }))).toEqual(["b.jpg"]);
    expect(new Set(imageViews().map((view) => view.props.cachePolicy))).toEqual(
      new Set(["memory"]),
    );
    await press("Close");
    expect(screen.getByRole("button", { name: "Edit" })).toBeVisible();
  });

  test("a missing or damaged file is a placeholder, until a restore brings it back", async () => {
    await saveMeetupWith("a.jpg", "b.jpg");
    await killApp();
    const [missing, damaged] = fileUris();
    const bytes = readFileSync(join(disk.documents(), missing));
    rmSync(join(disk.documents(), missing));
    writeFileSync(join(disk.documents(), damaged), "damaged");
    await launchApp();
    await editMeetup();
    await loadImages();
    expect(imageViews()).toEqual([]);
    expect(screen.getAllByRole("img", { name: /^Photo \d of 2, missing/ })).toHaveLength(2);

    await fillIn("Memo", "Still mine");
    await press("Save");
    expect(fileUris()).toEqual([missing, damaged]);
    await settle(() => createPhotoFiles([]).write(missing, bytes));
    expect(scenesIn(screen.getByRole("img", { name: "Photo 1 of 2" }))).toEqual(["a.jpg"]);

    await press("Delete");
    await alerts.press("Delete");
    await clock.advance(1);
    expect(disk.list(photoFolder())).toEqual([]);
  });
});
