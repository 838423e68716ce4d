import { remember } from "@meetup/model";
import { NoSpaceError } from "@meetup/storage";
import type { Folder, FolderFile, Listing } from "./folder.ts";

/** The names of the folders on the way down from the root. */
export type Path = readonly string[];

/** For one job. It lists a folder only when it is needed, and only once. */
export interface FolderTree {
  /** A folder that doesn't exist is empty. */
  list(path: Path): Promise<Listing>;
  find(path: Path, name: string): Promise<FolderFile | undefined>;
  /** Replaces any file of that name, and throws unless all of it was written. */
  write(path: Path, name: string, bytes: Uint8Array<ArrayBuffer>): Promise<FolderFile>;
  remove(path: Path, name: string): Promise<void>;
}

async function removeLeftover(folder: Folder, name: string): Promise<void> {
  await (await folder.list()).files.find((file) => file.name === name)?.remove();
}

export function openTree(root: Folder): FolderTree {
  const listingOf = remember((folder: Folder) => folder.list());

  async function childOf(parent: Folder, name: string): Promise<Folder | undefined> {
    return (await listingOf(parent)).folders.find((folder) => folder.name === name);
  }

  async function addChild(parent: Folder, name: string): Promise<Folder> {
    const child = await parent.addFolder(name);
    (await listingOf(parent)).folders.push(child);
    return child;
  }

  async function list(path: Path): Promise<Listing> {
    let folder: Folder | undefined = root;
    for (const name of path) folder &&= await childOf(folder, name);
    return folder ? listingOf(folder) : { files: [], folders: [] };
  }

  async function find(path: Path, name: string): Promise<FolderFile | undefined> {
    return (await list(path)).files.find((file) => file.name === name);
  }

  async function remove(path: Path, name: string): Promise<void> {
    await (await find(path, name))?.remove();
    const listing = await list(path);
    listing.files = listing.files.filter((file) => file.name !== name);
  }

  return {
    list,
    find,
    remove,
    write: async (path, name, bytes) => {
      let folder = root;
      for (const step of path)
        folder = (await childOf(folder, step)) ?? (await addChild(folder, step));
      await remove(path, name);
      const file = await folder.addFile(name, bytes).catch(async (error: unknown) => {
        // The first failure is the one to report.
        await removeLeftover(folder, name).catch(() => undefined);
        throw error;
      });
      (await listingOf(folder)).files.push(file);
      // Android may write as much as fits, and report success.
      if ((await file.size()) === bytes.length) return file;
      await remove(path, name);
      throw new NoSpaceError("Only part of a file was written");
    },
  };
}
