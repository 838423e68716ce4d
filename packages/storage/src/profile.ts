import { PROFILE_ID, type Preferences, type Profile } from "@meetup/model";
import type { Database } from "./database.ts";
import { putMilestone, type Milestone } from "./milestones.ts";
import type { Sql } from "./sql.ts";
import { profileTable } from "./tables.ts";

export interface ProfileStore {
  get(): Promise<Profile>;
  save(changes: Partial<Preferences>, savedAt: string): Promise<void>;
}

/** A restore leaves alone what the user has set on this device. */
const SET_BY: readonly [Milestone, (keyof Preferences)[]][] = [
  ["characterSet", ["name", "colorIndex", "faceIndex"]],
  ["remindersSet", ["reminderEnabled", "reminderDelayHours"]],
];

export async function readProfile(sql: Sql): Promise<Profile> {
  const [profile] = await profileTable.select(sql);
  if (!profile) throw new Error("The diary has no profile");
  return profile;
}

function putProfile(sql: Sql, profile: Profile): Promise<void> {
  return profileTable.put(sql, [{ ...profile, id: PROFILE_ID }]);
}

export async function changeProfile(
  sql: Sql,
  changes: Partial<Profile>,
  savedAt: string,
): Promise<void> {
  await putProfile(sql, { ...(await readProfile(sql)), ...changes });
  for (const [milestone, fields] of SET_BY) {
    if (fields.some((field) => field in changes)) await putMilestone(sql, milestone, savedAt);
  }
}

export function createProfileStore(db: Database): ProfileStore {
  return {
    get: () => db.read(readProfile),
    save: (changes, savedAt) => db.write((sql) => changeProfile(sql, changes, savedAt)),
  };
}
