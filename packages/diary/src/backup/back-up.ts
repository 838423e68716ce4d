import type { Context } from "../context.ts";
import type { FileSink } from "./files.ts";
import { readOrSalvage } from "../recovery/salvage.ts";
import { writeArchive, type BackupReport } from "./archive.ts";
import { runFileJob } from "./sink.ts";
import type { Task } from "./task.ts";

export async function backUp(
  context: Context,
  sink: FileSink,
  callersTask: Task,
): Promise<BackupReport> {
  const { repository, noting } = context;
  const exportedAt = context.timestamp();
  const report = await runFileJob(context, sink, callersTask, async (task) => {
    const { contents, losses } = await readOrSalvage(context);
    return { ...(await writeArchive({ ...context, contents, exportedAt }, sink, task)), losses };
  });
  // The file is good even if a full disk keeps its date from being noted.
  await repository.milestones.save("lastBackup", exportedAt).catch(noting("backup"));
  return report;
}
