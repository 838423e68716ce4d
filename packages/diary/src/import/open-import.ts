import type { FileSource, Task } from "@meetup/files";
import {
  collect,
  createPlanner,
  namesOneOf,
  type Choices,
  type DiaryFacts,
  type ImportFile,
  type ImportPlan,
  type SheetLayout,
} from "@meetup/import";
import { indexOrigins, type Purpose } from "@meetup/model";
import type { PhotoIntake } from "./copy-photos.ts";
import { parseSource } from "./parse-source.ts";
import { writeImport, type ImportReport, type ImportTools } from "./write-import.ts";

/** What an import needs from the app. */
export interface ImportAids {
  /** As the app shows it. A file may call a purpose by that or by its stored label. */
  purposeName(purpose: Purpose): string;
  photoFrom: PhotoIntake;
}

/** A file that has been read. Nothing is written until `write`. */
export interface OpenImport {
  file: ImportFile;
  plan(choices: Choices): ImportPlan;
  /** A spreadsheet, read again after the user's correction. */
  withLayout(layout: SheetLayout): Promise<OpenImport>;
  /** All or nothing. The source must still be open. */
  write(choices: Choices, task?: Task): Promise<ImportReport>;
}

// Reading stops this often, so that the screen can draw and Cancel can be tapped.
const BUSY_MS = 100;

function pauser({ signal }: Task): () => Promise<void> {
  let resumedAt = Date.now();
  return async () => {
    if (Date.now() - resumedAt >= BUSY_MS) {
      await new Promise((resume) => setTimeout(resume));
      resumedAt = Date.now();
    }
    signal?.throwIfAborted();
  };
}

export async function openImport(
  tools: ImportTools,
  source: FileSource,
  aids: ImportAids,
  openTask: Task,
): Promise<OpenImport | null> {
  const { context } = tools;
  const parsed = await parseSource(context, source);
  if (!parsed) return null;

  async function readFacts(): Promise<[DiaryFacts, Purpose[]]> {
    const facts = await context.repository.imports.facts();
    const shown = facts.purposes.map((each) => ({ ...each, label: aids.purposeName(each) }));
    return [
      { ...facts, origins: indexOrigins(facts.origins), purposes: [...facts.purposes, ...shown] },
      facts.purposes,
    ];
  }

  const [facts] = await readFacts();
  const read = async (task: Task, layout?: SheetLayout): Promise<OpenImport> => {
    const file = await collect(parsed(layout, namesOneOf(facts.friends)), pauser(task));
    return {
      file,
      plan: createPlanner(file, facts),
      withLayout: (corrected) => read({}, corrected),
      // It is planned again, as the diary may have changed since the preview.
      write: (choices, writeTask = {}) =>
        context.jobs.run(writeTask, async (jobTask) => {
          const [present, purposes] = await readFacts();
          const plan = createPlanner(file, present)(choices);
          return writeImport(
            tools,
            { plan, facts: present, purposes },
            { source, intake: aids.photoFrom },
            jobTask,
          );
        }),
    };
  };
  return read(openTask);
}
