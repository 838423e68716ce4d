// Photos as a user adds and sees them. A picture is known by its scene, which is its first name.
import { join } from "node:path";
import { fireEvent, screen } from "@testing-library/react-native";
import { disk, photoLibrary } from "../doubles";
import { toPath } from "../doubles/file-system/uris";
import { readPicture } from "../doubles/photos/picture";
import { fillMeetup } from "./flows";
import { launchWith } from "./seed";
import { settle } from "./settle";
import { press } from "./user";

/** Launches, and leaves a new meetup's editor ready to be saved. */
export async function startMeetup() {
  await launchWith({ friends: ["Mina"] });
  await press("Meetups", "tab");
  await press("Add meetup");
  await fillMeetup({ friends: ["Mina"], purpose: "Coffee" });
}

/** In an open editor. A name that the library lacks gets a 12-megapixel picture there. */
export async function addPhotos(...fileNames: string[]) {
  const known = disk.list(disk.shared());
  for (const name of fileNames) if (!known.includes(name)) photoLibrary.add(name);
  await press("Add photo");
  await photoLibrary.choose(...fileNames);
}

/** Launches, and ends on the Meetups tab. */
export async function saveMeetupWith(...fileNames: string[]) {
  await startMeetup();
  await addPhotos(...fileNames);
  await press("Save");
}

export async function openMeetup() {
  await press("Meetups", "tab");
  await press(/Coffee with Mina/);
}

/** The native image views inside an element. */
export const imageViews = (within = screen.root!) =>
  within.queryAll(({ type }) => type.endsWith("ExpoImage"));

const pictureIn = (view: ReturnType<typeof imageViews>[number]) =>
  readPicture(toPath(view.props.source[0].uri));

/** What the image views in an element would draw. */
export const scenesIn = (within: Parameters<typeof imageViews>[0]) =>
  imageViews(within).map((view) => pictureIn(view).scene);

/** The editor's finished tiles, in order. */
export const tileScenes = () =>
  screen.queryAllByRole("button", { name: /^Arrange photo/ }).flatMap(scenesIn);

/** Has every image view load its file, and report an error if it can't. */
export async function loadImages() {
  for (const view of imageViews()) {
    try {
      pictureIn(view);
    } catch (error) {
      await fireEvent(view, "error", { nativeEvent: { error: String(error) } });
    }
  }
  await settle();
}

export const photoFolder = () => join(disk.documents(), "photos");

/** Every photo file that the app keeps, by scene. */
export const storedPictures = () =>
  disk
    .list(disk.documents())
    .filter((name) => name.startsWith("photos"))
    .map((name) => readPicture(join(disk.documents(), name)))
    .sort((a, b) => a.scene.localeCompare(b.scene));

export const storedScenes = () => storedPictures().map(({ scene }) => scene);

export const cachedFiles = () => disk.list(disk.cache());
