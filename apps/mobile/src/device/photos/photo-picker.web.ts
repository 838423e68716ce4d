import type { PickedPhoto } from "@meetup/diary";
import { chooseFiles } from "../picked-files/choose-files.web";
import { shrinkPhoto } from "./photo-resizer";

export function fromFile(file: File): PickedPhoto {
  const url = URL.createObjectURL(file);
  return {
    name: file.name,
    takenAt: null,
    shrink: () => shrinkPhoto(url),
    release: () => URL.revokeObjectURL(url),
  };
}

/** expo-image-picker's own chooser loads every file at once, and loses all if one is no image. */
export async function pickPhotos(): Promise<PickedPhoto[]> {
  return (await chooseFiles({ accept: "image/*", multiple: true })).map(fromFile);
}

/** A page's chooser closes with it. */
export const recoverPickedPhotos = async (): Promise<PickedPhoto[]> => [];
