// Friend Meetup Log/
//   .nomedia
//   <installation>/diary-<time>-<serial>-<counts>-<checksum>.json
//   <installation>/photos/3/f/3f….jpg
//
// An installation writes and removes only inside its own folder, and reads photos from any.
import { PHOTO_FOLDER } from "@meetup/model";
import type { FolderTree, Path } from "./folder-tree.ts";
import type { Folder } from "./folder.ts";

/** A folder of its own, so that `.nomedia` hides none of the user's other pictures. */
const COPY_FOLDER = "Friend Meetup Log";
export const NO_MEDIA = ".nomedia";

const INSTALLATION = /^device-[\da-f]{12}$/;

export const installationName = (uuid: string): string => `device-${uuid.slice(-12)}`;

/** The copy in a picked folder, which may be the copy itself under any name. */
export async function findCopy(picked: Folder): Promise<Folder | undefined> {
  const { folders } = await picked.list();
  const isCopy = picked.name === COPY_FOLDER || folders.some(({ name }) => INSTALLATION.test(name));
  return isCopy ? picked : folders.find(({ name }) => name === COPY_FOLDER);
}

export async function findOrAddCopy(picked: Folder): Promise<Folder> {
  return (await findCopy(picked)) ?? picked.addFolder(COPY_FOLDER);
}

/** The path to show, from the picked folder down. */
export const placeOfCopy = (picked: Folder, copy: Folder): string =>
  copy === picked ? copy.name : `${picked.name}/${copy.name}`;

export async function installationsIn(tree: FolderTree): Promise<string[]> {
  const { folders } = await tree.list([]);
  return folders.map(({ name }) => name).filter((name) => INSTALLATION.test(name));
}

/** Photos are spread over 256 folders by the start of their ids, so each is quick to list. */
export function placeOfPhoto(installation: string, fileUri: string): [Path, string] {
  const name = fileUri.slice(PHOTO_FOLDER.length + 1);
  return [[installation, PHOTO_FOLDER, ...name.slice(0, 2).toLowerCase().split("")], name];
}
