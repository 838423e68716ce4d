import type { Context } from "../context.ts";
import type { BackupSink } from "../ports.ts";
import { readOrSalvage } from "../recovery/repair.ts";
import { writeArchive, type BackupReport } from "./archive.ts";
import { finishOrDiscard } from "./sink.ts";
import type { Task } from "./task.ts";

async function noteBackup(
  { repository }: Context,
  report: BackupReport,
  madeAt: string,
): Promise<void> {
  // If all data was deleted meanwhile, what is here now is another diary.
  const isErased = report.meetups > 0 && (await repository.contents.changedSince("")).meetups === 0;
  if (!isErased) await repository.milestones.save("lastBackup", madeAt);
}

export async function backUp(
  context: Context,
  sink: BackupSink,
  task: Task,
): Promise<BackupReport> {
  const { noting } = context;
  const exportedAt = context.timestamp();
  const report = await finishOrDiscard(sink, async () => {
    const { contents, losses } = await readOrSalvage(context);
    return { ...(await writeArchive({ ...context, contents, exportedAt }, sink, task)), losses };
  });
  // The file is good even if a full disk keeps its date from being noted.
  await noteBackup(context, report, exportedAt).catch(noting("backup"));
  return report;
}
