import {
  findOrAddCopy,
  installationName,
  listCopies,
  placeOfCopy,
  updateCopy,
  type Folder,
} from "@meetup/backup";
import type { Task } from "@meetup/files";
import { faultOf } from "@meetup/storage";
import type { Context } from "../context.ts";
import type { PickedFolder } from "../ports.ts";
import { createCopyNotes, NOT_STARTED, type CopyProgress, type CopyStatus } from "./copy-notes.ts";

/** Keeps a restorable copy of the diary in a folder that the user picked. */
export interface CopyKeeper {
  /** Null while no copy is kept. */
  status(): Promise<CopyStatus | null>;
  /** Throws if the folder can't hold a copy. The next `update` fills it. */
  keepIn(folder: PickedFolder): Promise<void>;
  /** Whether the folder is within reach. If so, the last problem is forgotten. */
  reconnect(): Promise<boolean>;
  /** The copies to restore from, in any folder. */
  listIn(folder: Folder): ReturnType<typeof listCopies>;
  /** Leaves the folder as it is. */
  stop(): Promise<void>;
  /** It gives way to any job that the user starts. It never throws: a failure goes in the status. */
  update(task?: Task): Promise<"current" | "failed" | "interrupted" | "off">;
}

export function createCopyKeeper(context: Context): CopyKeeper {
  const { repository, jobs, photoRemover, photoFiles, copyStore, noting } = context;
  const notes = createCopyNotes(context);
  // Also in memory, as a full phone can't note that it is full.
  let progress: CopyProgress | undefined;

  async function status(): Promise<CopyStatus | null> {
    const place = await notes.place.read();
    return place === null ? null : { place, ...(progress ?? (await notes.progress.read())) };
  }

  async function reachFolder(): Promise<Folder> {
    const folder = await copyStore.folder();
    await folder.list();
    return folder;
  }

  async function identify(): Promise<string> {
    const stored = await notes.installation.read();
    const installation = stored ?? installationName(context.newId());
    if (!stored) await notes.installation.write(installation);
    return installation;
  }

  /** Resolves to the moment that the copy holds, or to null for an empty diary, which writes nothing. */
  async function copyTo(folder: Folder, { signal }: Task): Promise<string | null> {
    signal?.throwIfAborted();
    await repository.checkIntegrity();
    const madeAt = context.timestamp();
    const contents = await repository.contents.read(signal);
    if (contents.meetups.length + contents.friends.length === 0) return null;
    const ledger = await notes.ledger.read();
    const diary = {
      contents,
      madeAt,
      database: (await repository.milestones.get("created")) ?? "",
      photoFiles,
      timeZone: context.timeZone(),
      installation: await identify(),
      ledger,
      saveLedger: () => notes.ledger.write(ledger),
      signal,
      noting,
    };
    await updateCopy(diary, folder);
    return madeAt;
  }

  async function update(task: Task): ReturnType<CopyKeeper["update"]> {
    const before = await status();
    if (!before) return "off";
    try {
      const folder = await reachFolder();
      const madeAt = await photoRemover.holding(() => copyTo(folder, task));
      progress = { currentAt: madeAt ?? before.currentAt, problem: null };
    } catch (error) {
      if (task.signal?.aborted) return "interrupted";
      progress = { currentAt: before.currentAt, problem: faultOf(error) ?? "unreachable" };
      if (progress.problem !== before.problem) noting("copy")(error);
    }
    await notes.progress.write(progress).catch(noting("copy"));
    return progress.problem ? "failed" : "current";
  }

  return {
    status,
    keepIn: (folder) =>
      jobs.run({}, async () => {
        const place = placeOfCopy(folder, await findOrAddCopy(folder));
        // It may be another folder than before, so no photo is taken to be there.
        await notes.ledger.write({ ...(await notes.ledger.read()), copied: [] });
        await notes.progress.write((progress = NOT_STARTED));
        await folder.remember();
        await notes.place.write(place);
      }),
    reconnect: async () => {
      if (!(await reachFolder().catch(() => null))) return false;
      progress = { currentAt: (await status())?.currentAt ?? null, problem: null };
      return true;
    },
    listIn: async (folder) =>
      listCopies(folder, await notes.installation.read().catch(noting("copy"))),
    stop: () => jobs.run({}, () => notes.place.write(null)),
    update: (task = {}) => jobs.runWhenFree(task, update).catch(() => "interrupted"),
  };
}
