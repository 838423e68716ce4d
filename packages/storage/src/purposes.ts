import { labelTwin, OTHER_PURPOSE_ID, type Purpose, type PurposeDraft } from "@meetup/model";
import type { Database } from "./database.ts";
import { onlyRow, type Sql } from "./sql.ts";
import { purposeTable } from "./tables.ts";

export interface PurposeStore {
  list(): Promise<Purpose[]>;
  get(id: string): Promise<Purpose | null>;
  countMeetups(id: string): Promise<number>;
  /** Renames a custom purpose, or adds it at the end. */
  save(purpose: PurposeDraft): Promise<void>;
  /** Moves its meetups to "Other". */
  delete(id: string): Promise<void>;
}

export function readPurposes(sql: Sql): Promise<Purpose[]> {
  return purposeTable.select(sql, "ORDER BY sortOrder, id");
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
        await purposeTable.put(sql, [{ ...draft, builtIn: false, sortOrder }]);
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
