import type { PickedPhoto } from "@meetup/diary";
import { formatFor, shrinkPhoto } from "./photo-resizer";

function fromFile(file: File): PickedPhoto {
  const format = formatFor(file.type);
  const url = URL.createObjectURL(file);
  return {
    name: file.name,
    format,
    takenAt: null,
    shrink: () => shrinkPhoto(url, format),
    release: () => URL.revokeObjectURL(url),
  };
}

/** expo-image-picker's own chooser loads every file at once, and loses all if one is no image. */
export function pickPhotos(): Promise<PickedPhoto[]> {
  const input = document.createElement("input");
  Object.assign(input, { type: "file", accept: "image/*", multiple: true, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    function finish(): void {
      resolve(Array.from(input.files ?? [], fromFile));
      input.remove();
    }
    input.addEventListener("change", finish);
    input.addEventListener("cancel", finish);
    input.click();
  });
}

/** A page's chooser closes with it. */
export const recoverPickedPhotos = async (): Promise<PickedPhoto[]> => [];
