import { checkBackup, refuseBackup, type BackupReport, type CheckedBackup } from "@meetup/backup";
import type { FileSink, FileSource, Task } from "@meetup/files";
import { wallTimeAt } from "@meetup/model";
import type { Context } from "../context.ts";
import { createSetAside } from "../recovery/set-aside.ts";
import type { ReminderKeeper } from "../reminders/reminder-keeper.ts";
import { backUp } from "./back-up.ts";

export interface BackupStatus {
  /** An ISO timestamp. */
  lastMadeAt: string | null;
  /** Logged, edited, imported or restored since then. */
  newerMeetups: number;
  /** Whether there are enough of them, or one has waited long enough, to say so. */
  isDue: boolean;
}

export interface Backups {
  status(): Promise<BackupStatus>;
  /** For a backup made now. */
  fileName(): string;
  /** Finishes the sink, or discards it if the backup fails or is cancelled. */
  backUp(sink: FileSink, task?: Task): Promise<BackupReport>;
  /** Reads the whole file and says what it would do. The caller closes the source. */
  check(source: FileSource, task?: Task): Promise<CheckedBackup>;
}

const DUE_AT_MEETUPS = 20;
const DUE_AFTER_MS = 30 * 24 * 3_600_000;

async function readStatus({ repository, clock, timestamp }: Context): Promise<BackupStatus> {
  const lastMadeAt = await repository.milestones.get("lastBackup");
  // A meetup stamped by a clock that ran ahead would otherwise be newer than every backup.
  const until = lastMadeAt === null ? undefined : timestamp();
  const { meetups, earliest } = await repository.contents.changedSince(lastMadeAt ?? "", until);
  const isOld = earliest !== null && clock() - Date.parse(earliest) >= DUE_AFTER_MS;
  return { lastMadeAt, newerMeetups: meetups, isDue: meetups >= DUE_AT_MEETUPS || isOld };
}

/** Not every repaired diary has the milestone, and the user can delete the one that was set aside. */
async function hasBeenRepaired(context: Context): Promise<boolean> {
  const repairedAt = await context.repository.milestones.get("repaired");
  return repairedAt !== null || createSetAside(context).exists();
}

export function createBackups(context: Context, reminders: ReminderKeeper): Backups {
  const { jobs, photoRemover } = context;
  return {
    status: () => readStatus(context),
    fileName: () => {
      const stamp = wallTimeAt(context.clock(), context.timeZone())
        .replace("T", "-")
        .replace(":", "");
      return `friend-meetup-log-${stamp}.zip`;
    },
    backUp: (sink, task = {}) => backUp(context, sink, task),
    check: async (source, checkTask = {}) => {
      const checked = await jobs.run(checkTask, async (task) =>
        checkBackup(context, source, await hasBeenRepaired(context), task).catch(refuseBackup),
      );
      return {
        ...checked,
        restore: async (restoreTask = {}, picks) => {
          const restored = await jobs.run(restoreTask, (task) =>
            photoRemover.holding(() => checked.restore(task, picks).catch(refuseBackup)),
          );
          void reminders.settleAndAsk();
          return restored;
        },
      };
    },
  };
}
