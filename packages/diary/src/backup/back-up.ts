import { writeArchive, type BackupReport } from "@meetup/backup";
import type { FileSink, Task } from "@meetup/files";
import type { Context } from "../context.ts";
import { runFileJob } from "../file-job.ts";
import { readOrSalvage } from "../recovery/salvage.ts";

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
