import { labelTwin, OTHER_PURPOSE_ID, type Purpose, type PurposeDraft } from "@meetup/model";
import type { Database } from "./database.ts";
import { putPurposes } from "./insert.ts";
import { onlyRow, type Sql } from "./sql.ts";

export interface PurposeStore {
  list(): Promise<Purpose[]>;
  get(id: string): Promise<Purpose | null>;
  countMeetups(id: string): Promise<number>;
  /** Renames a custom purpose, or adds it at the end. */
  save(purpose: PurposeDraft): Promise<void>;
  /** Moves its meetups to "Other". */
  delete(id: string): Promise<void>;
}

export async function readPurposes(sql: Sql): Promise<Purpose[]> {
  const rows = await sql.all<Omit<Purpose, "builtIn"> & { builtIn: number }>(
    "SELECT id, label, builtIn, sortOrder FROM purposes ORDER BY sortOrder, id",
  );
  return rows.map((row) => ({ ...row, builtIn: row.builtIn === 1 }));
}

function refuseBuiltIn(id: string, purposes: readonly Purpose[]): void {
  if (purposes.some((purpose) => purpose.id === id && purpose.builtIn)) {
    throw new Error("A built-in purpose can't be changed");
  }
}

export function createPurposeStore(db: Database): PurposeStore {
  return {
    list: () => db.read(readPurposes),
    get: async (id) => (await db.read(readPurposes)).find((purpose) => purpose.id === id) ?? null,
    countMeetups: async (id) => {
      const query = "SELECT count(*) AS meetups FROM meetups WHERE purposeId = ?";
      return (await db.read((sql) => onlyRow<{ meetups: number }>(sql, query, [id]))).meetups;
    },
    save: (draft) =>
      db.write(async (sql) => {
        const purposes = await readPurposes(sql);
        refuseBuiltIn(draft.id, purposes);
        if (labelTwin(draft, purposes)) throw new Error("Another purpose has this label");
        const sortOrder = (purposes.at(-1)?.sortOrder ?? 0) + 1;
        await putPurposes(sql, [{ ...draft, builtIn: false, sortOrder }]);
      }),
    delete: (id) =>
      db.write(async (sql) => {
        refuseBuiltIn(id, await readPurposes(sql));
        await sql.run("UPDATE meetups SET purposeId = ? WHERE purposeId = ?", [
          OTHER_PURPOSE_ID,
          id,
        ]);
        await sql.run("DELETE FROM purposes WHERE id = ?", [id]);
      }),
  };
}
