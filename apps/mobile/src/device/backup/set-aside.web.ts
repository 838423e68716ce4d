import { deleteDatabaseAsync } from "expo-sqlite";
import { clear, createStore, keys, set, type UseStore } from "idb-keyval";
import type { StoragePlace } from "../storage-place";
import { createPhotoFiles } from "../photos/photo-files";

const shelf = ({ photoRoot }: StoragePlace): UseStore =>
  createStore([...photoRoot, "set-aside"].join("/"), "files");

/** SQLite's files have random names here, so all that the browser holds for this site are kept. */
async function keepFolder(
  folder: FileSystemDirectoryHandle,
  path: string,
  store: UseStore,
): Promise<void> {
  for await (const [name, entry] of folder.entries()) {
    if (entry.kind === "directory") await keepFolder(entry, `${path}/${name}`, store);
    else await set(`${path}/${name}`, await (await entry.getFile()).arrayBuffer(), store);
  }
}

/** A browser can't move these files. Nothing is deleted until everything has been copied. */
export async function setDiaryAside(place: StoragePlace): Promise<void> {
  const store = shelf(place);
  const folder = new Date().toISOString();
  const photoFiles = createPhotoFiles(place.photoRoot);
  const photos = await photoFiles.list();

  await keepFolder(await navigator.storage.getDirectory(), folder, store);
  for (const { fileUri } of photos) {
    await set(`${folder}/${fileUri}`, await photoFiles.read(fileUri), store);
  }
  for (const suffix of ["", "-wal", "-journal"]) {
    await deleteDatabaseAsync(`${place.name}.db${suffix}`);
  }
  for (const { fileUri } of photos) await photoFiles.remove(fileUri);
}

export async function hasDiarySetAside(place: StoragePlace): Promise<boolean> {
  return (await keys(shelf(place))).length > 0;
}

export function deleteDiariesSetAside(place: StoragePlace): Promise<void> {
  return clear(shelf(place));
}
