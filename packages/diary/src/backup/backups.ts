import {
  checkBackup,
  refuseBackup,
  type BackupReport,
  type CheckedBackup,
  type KeptCopy,
} from "@meetup/backup";
import type { FileSink, FileSource, Task } from "@meetup/files";
import { wallTimeAt } from "@meetup/model";
import type { Context } from "../context.ts";
import { createSetAside } from "../recovery/set-aside.ts";
import type { ReminderKeeper } from "../reminders/reminder-keeper.ts";
import { backUp } from "./back-up.ts";
import { readNudge, readStatus, type BackupStatus } from "./backup-status.ts";
import { createCopyKeeper, type CopyKeeper } from "./copy-keeper.ts";

export interface Backups {
  status(): Promise<BackupStatus>;
  /** How many meetups to warn of on the calendar, if any. `isAtRisk`: the device may drop the diary. */
  nudge(isAtRisk: boolean): Promise<number>;
  restNudge(): Promise<void>;
  copy: CopyKeeper;
  /** For a backup made now. */
  fileName(): string;
  /** Finishes the sink, or discards it if the backup fails or is cancelled. */
  backUp(sink: FileSink, task?: Task): Promise<BackupReport>;
  /** Reads the whole file and says what it would do. The caller closes the source. */
  check(source: FileSource | KeptCopy, task?: Task): Promise<CheckedBackup>;
}

/** Not every repaired diary has the milestone, and the user can delete the one that was set aside. */
async function hasBeenRepaired(context: Context): Promise<boolean> {
  const repairedAt = await context.repository.milestones.get("repaired");
  return repairedAt !== null || createSetAside(context).exists();
}

export function createBackups(context: Context, reminders: ReminderKeeper): Backups {
  const { jobs, photoRemover } = context;
  const copy = createCopyKeeper(context);
  return {
    status: async () => readStatus(context, await copy.status()),
    nudge: async (isAtRisk) => readNudge(context, await copy.status(), isAtRisk),
    restNudge: () => context.repository.milestones.save("backupNudgeRested", context.timestamp()),
    copy,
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
