import type { Folder, FolderFile } from "@meetup/backup";
import type { CopyStore, PickedFolder } from "../src/index.ts";

/** A memory card that behaves as a picked folder does on Android. */
export interface MemoryCard {
  root: Folder;
  /** By path. A folder is null. */
  entries: Map<string, Uint8Array<ArrayBuffer> | null>;
  /** A write keeps what fits, and reports success. */
  room: number;
  /** Runs before each step, such as "list /a". What it throws, the step throws. */
  beforeStep(step: string): void | Promise<void>;
}

const nameOf = (path: string): string => path.slice(path.lastIndexOf("/") + 1);

export function createMemoryCard(): MemoryCard {
  const entries: MemoryCard["entries"] = new Map();

  async function step<Result>(verb: string, path: string, work: () => Result): Promise<Result> {
    await card.beforeStep(`${verb} ${path}`);
    return work();
  }

  function add(wanted: string, entry: Uint8Array<ArrayBuffer> | null): Promise<string> {
    const path = entries.has(wanted) ? `${wanted} (1)` : wanted;
    return step("create", path, () => entries.set(path, entry)).then(() => path);
  }

  const fileAt = (path: string): FolderFile => ({
    name: nameOf(path),
    size: () => step("size", path, () => entries.get(path)?.length ?? 0),
    read: () => step("read", path, () => entries.get(path) ?? new Uint8Array()),
    remove: () => step("remove", path, () => void entries.delete(path)),
  });

  const folderAt = (path: string): Folder => ({
    name: nameOf(path),
    list: () =>
      step("list", path, () => {
        const inside = [...entries.keys()].filter((one) => one === `${path}/${nameOf(one)}`);
        return {
          files: inside.filter((one) => entries.get(one)).map(fileAt),
          folders: inside.filter((one) => !entries.get(one)).map(folderAt),
        };
      }),
    addFolder: (name) => add(`${path}/${name}`, null).then(folderAt),
    addFile: async (name, bytes) => {
      const file = await add(`${path}/${name}`, new Uint8Array());
      const kept = bytes.slice(0, card.room);
      card.room -= kept.length;
      await step("write", file, () => entries.set(file, kept.slice(0, kept.length / 2)));
      await step("finish", file, () => entries.set(file, kept));
      return fileAt(file);
    },
  });

  const card: MemoryCard = {
    root: folderAt("Card"),
    entries,
    room: Infinity,
    beforeStep: () => undefined,
  };
  return card;
}

export interface MemoryCopyStore extends CopyStore {
  pick(folder: Folder): PickedFolder;
}

export function createMemoryCopyStore(): MemoryCopyStore {
  const notes = new Map<string, string>();
  let remembered: Folder | undefined;
  return {
    pick: (folder) => ({ ...folder, remember: async () => void (remembered = folder) }),
    folder: async () => remembered ?? Promise.reject(new Error("No folder was picked")),
    read: async (name) => notes.get(name) ?? null,
    write: async (name, text) => void notes.set(name, text),
    clear: async () => {
      notes.clear();
      remembered = undefined;
    },
  };
}
