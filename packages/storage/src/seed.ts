import { BUILT_IN_PURPOSES, DEFAULT_PREFERENCES, PROFILE_ID } from "@meetup/model";
import { putPurposes } from "./insert.ts";
import { putMilestone } from "./milestones.ts";
import { putProfile } from "./profile.ts";
import type { Sql } from "./sql.ts";

/** Fills empty tables with what a first launch has. */
export async function seed(sql: Sql, createdAt: string): Promise<void> {
  await putProfile(sql, { ...DEFAULT_PREFERENCES, id: PROFILE_ID, createdAt });
  await putPurposes(sql, BUILT_IN_PURPOSES);
  await putMilestone(sql, "created", createdAt);
}
