import { BUILT_IN_PURPOSES, DEFAULT_PREFERENCES, PROFILE_ID } from "@meetup/model";
import { putMilestone } from "./milestones.ts";
import type { Sql } from "./sql.ts";
import { profileTable, purposeTable } from "./tables.ts";

/** Fills empty tables with what a first launch has. */
export async function seed(sql: Sql, createdAt: string): Promise<void> {
  await profileTable.put(sql, [{ ...DEFAULT_PREFERENCES, id: PROFILE_ID, createdAt }]);
  await purposeTable.put(sql, BUILT_IN_PURPOSES);
  await putMilestone(sql, "created", createdAt);
}
