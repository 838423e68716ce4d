// If Android destroys the app's activity behind the picker, the library's call never ends. Until
// the process does, it then reports every pick as cancelled, without opening anything.
import type { PickedPhoto } from "@meetup/diary";
import { File } from "expo-file-system";
import { onBackground, onForeground } from "../lifecycle/foreground";
import { shrinkPhoto } from "./photo-resizer";

/** From the picker closing. All that is left to do by then is to copy the files. */
const PATIENCE_MS = 20_000;

/** Through the system's file picker, which hands over the user's own files and no copies. */
async function pickAsFiles(): Promise<PickedPhoto[]> {
  const { result } = await File.pickFileAsync({ multipleFiles: true, mimeTypes: "image/*" });
  return (result ?? []).map(({ name, uri }) => ({
    name,
    takenAt: null,
    shrink: () => shrinkPhoto(uri),
    release() {},
  }));
}

/** Gives up on a call that stays unanswered once the user is back in the app. */
function inTime(picking: Promise<PickedPhoto[]>): Promise<PickedPhoto[]> {
  return new Promise((resolve, reject) => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const stopWatching = onForeground(() => {
      stopWatching();
      timer = setTimeout(() => {
        reject(new Error("The photo picker never answered"));
        picking.then((late) => late.forEach((photo) => photo.release()), reject);
      }, PATIENCE_MS);
    });
    void picking.then(resolve, reject).then(() => {
      stopWatching();
      clearTimeout(timer);
    });
  });
}

export async function withRescue(pick: () => Promise<PickedPhoto[]>): Promise<PickedPhoto[]> {
  // The picker is another app's screen, so opening it puts this one in the background.
  let hasOpened = false;
  const stopWatching = onBackground(() => (hasOpened = true));
  const picked = await inTime(pick()).finally(stopWatching);
  return hasOpened || picked.length > 0 ? picked : pickAsFiles();
}
