import { wallTimeAt, type Queue } from "@meetup/model";
import type { Context } from "../context.ts";
import type { BackupSink, BackupSource } from "../ports.ts";
import type { ReminderKeeper } from "../reminder-keeper.ts";
import { backUp, type BackupReport } from "./back-up.ts";
import { checkBackup, type CheckedBackup } from "./restore.ts";
import type { Task } from "./task.ts";

export interface Backups {
  /** When the last backup on this device was made, as an ISO timestamp. */
  lastMadeAt(): Promise<string | null>;
  /** For a backup made now. */
  fileName(): string;
  /** Finishes the sink, or discards it if the backup fails or is cancelled. */
  backUp(sink: BackupSink, task?: Task): Promise<BackupReport>;
  /** Reads the whole file and says what it would add. The caller closes the source. */
  check(source: BackupSource, task?: Task): Promise<CheckedBackup>;
}

/** `inTurn` keeps a restore apart from deleting all data. */
export function createBackups(context: Context, reminders: ReminderKeeper, inTurn: Queue): Backups {
  const { holding } = context.photoRemover;
  return {
    lastMadeAt: () => context.repository.milestones.get("lastBackup"),
    fileName: () => {
      const stamp = wallTimeAt(context.clock(), context.timeZone())
        .replace("T", "-")
        .replace(":", "");
      return `friend-meetup-log-${stamp}.zip`;
    },
    backUp: (sink, task = {}) => holding(() => backUp(context, sink, task)),
    check: async (source, checkTask = {}) => {
      const { summary, restore } = await checkBackup(context, source, checkTask);
      return {
        summary,
        restore: async (task) => {
          const restored = await inTurn(() => holding(() => restore(task)));
          void reminders.settle();
          return restored;
        },
      };
    },
  };
}
