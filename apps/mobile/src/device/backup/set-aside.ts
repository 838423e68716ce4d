import { PHOTO_FOLDER } from "@meetup/model";
import { Directory, File, Paths } from "expo-file-system";
import type { StoragePlace } from "../storage-place";

// The write-ahead log can hold the latest saves, so a database is whole only with these.
const COMPANIONS = ["-wal", "-shm", "-journal"];

/** Beside the photo folder, where neither the sweep nor "Delete all data" looks. */
const shelf = ({ photoRoot }: StoragePlace): Directory =>
  new Directory(Paths.document, ...photoRoot, "set-aside");

/** Moves a closed database and its photos out of the way, so that the next launch is a first one. */
export async function setDiaryAside(place: StoragePlace): Promise<void> {
  const name = `${place.name}.db`;
  const inSqliteFolder = (suffix: string): File =>
    new File(Paths.document, "SQLite", name + suffix);
  const database = inSqliteFolder("");
  if (!database.exists) return;

  // The database moves last, so an attempt that was cut off is finished in the same folder.
  let number = 1;
  while (new File(shelf(place), String(number), name).exists) number += 1;
  const folder = new Directory(shelf(place), String(number));
  folder.create({ intermediates: true, idempotent: true });

  const companions = COMPANIONS.map(inSqliteFolder).filter((file) => file.exists);
  for (const file of companions) await file.copy(folder, { overwrite: true });
  const photoParent = new Directory(Paths.document, ...place.photoRoot);
  const photos = new Directory(photoParent, PHOTO_FOLDER);
  const hasPhotos = photos.exists;
  if (hasPhotos) photos.moveSync(folder);
  try {
    database.moveSync(folder);
  } catch (error) {
    if (hasPhotos) new Directory(folder, PHOTO_FOLDER).moveSync(photoParent);
    throw error;
  }
  for (const file of companions) file.delete();
}

export async function hasDiarySetAside(place: StoragePlace): Promise<boolean> {
  return new File(shelf(place), "1", `${place.name}.db`).exists;
}

export async function deleteDiariesSetAside(place: StoragePlace): Promise<void> {
  shelf(place).delete();
}
