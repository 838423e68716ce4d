import type { Database } from "./database.ts";
import type { Sql } from "./sql.ts";

/** Moments in the life of this database, as ISO timestamps. They stay out of backups. */
export type Milestone =
  | "created"
  | "earlierDiaryDeleted"
  | "repaired"
  | "lastBackup"
  | "backupNudgeRested"
  | "characterSet"
  | "remindersSet"
  | "memoryHidden";

export interface MilestoneStore {
  get(name: Milestone): Promise<string | null>;
  save(name: Milestone, at: string): Promise<void>;
}

export async function readMilestone(sql: Sql, name: Milestone): Promise<string | null> {
  const [row] = await sql.all<{ at: string }>("SELECT at FROM milestones WHERE name = ?", [name]);
  return row?.at ?? null;
}

export function putMilestone(sql: Sql, name: Milestone, at: string): Promise<void> {
  return sql.run("INSERT OR REPLACE INTO milestones (name, at) VALUES (?, ?)", [name, at]);
}

export function createMilestoneStore(db: Database): MilestoneStore {
  return {
    get: (name) => db.read((sql) => readMilestone(sql, name)),
    save: (name, at) => db.write((sql) => putMilestone(sql, name, at)),
  };
}
