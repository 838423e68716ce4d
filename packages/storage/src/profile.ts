import { PROFILE_ID, type Preferences, type Profile } from "@meetup/model";
import type { Database } from "./database.ts";
import { onlyRow, type Sql } from "./sql.ts";

export interface ProfileStore {
  get(): Promise<Profile>;
  save(changes: Partial<Preferences>): Promise<void>;
}

type ProfileRow = Omit<Profile, "reminderEnabled"> & { reminderEnabled: number };

export async function readProfile(sql: Sql): Promise<Profile> {
  const row = await onlyRow<ProfileRow>(sql, "SELECT * FROM profile");
  return { ...row, reminderEnabled: row.reminderEnabled === 1 };
}

export function putProfile(sql: Sql, profile: Profile): Promise<void> {
  const { name, colorIndex, faceIndex, reminderEnabled, reminderDelayHours, createdAt } = profile;
  return sql.run(
    `INSERT OR REPLACE INTO profile
       (id, name, colorIndex, faceIndex, reminderEnabled, reminderDelayHours, createdAt)
     VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [
      PROFILE_ID,
      name,
      colorIndex,
      faceIndex,
      Number(reminderEnabled),
      reminderDelayHours,
      createdAt,
    ],
  );
}

export function createProfileStore(db: Database): ProfileStore {
  return {
    get: () => db.read(readProfile),
    save: (changes) =>
      db.write(async (sql) => putProfile(sql, { ...(await readProfile(sql)), ...changes })),
  };
}
