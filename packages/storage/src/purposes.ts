import { labelTwin, OTHER_PURPOSE_ID, type Purpose, type PurposeDraft } from "@meetup/model";
import type { Database } from "./database.ts";
import { movedTo, takeOrigins } from "./origins.ts";
import { deleteReversibly, type PutBack, type Reversible } from "./reversible.ts";
import { onlyRow, type Sql } from "./sql.ts";
import { originTable, purposeTable } from "./tables.ts";

export interface PurposeStore {
  list(): Promise<Purpose[]>;
  get(id: string): Promise<Purpose | null>;
  countMeetups(id: string): Promise<number>;
  /** Renames a custom purpose, or adds it at the end. */
  save(purpose: PurposeDraft): Promise<void>;
  /** Moves its meetups to "Other". */
  delete(id: string): Promise<Reversible>;
}

export function readPurposes(sql: Sql): Promise<Purpose[]> {
  return purposeTable.select(sql, "ORDER BY sortOrder, id");
}

function refuseBuiltIn(id: string, purposes: readonly Purpose[]): void {
  if (purposes.some((purpose) => purpose.id === id && purpose.builtIn)) {
    throw new Error("A built-in purpose can't be changed");
  }
}

async function deletePurpose(sql: Sql, id: string): Promise<PutBack> {
  const purposes = await purposeTable.select(sql, "WHERE id = ?", [id]);
  refuseBuiltIn(id, purposes);
  const moved = await sql.all<{ id: string }>(
    "UPDATE meetups SET purposeId = ? WHERE purposeId = ? RETURNING id",
    [OTHER_PURPOSE_ID, id],
  );
  await sql.run("DELETE FROM purposes WHERE id = ?", [id]);
  const origins = await takeOrigins(sql, id);

  // The label may have been made anew meanwhile, and a meetup given another purpose.
  return async (later) => {
    for (const purpose of purposes) {
      const twin = labelTwin(purpose, await readPurposes(later));
      if (!twin) await purposeTable.put(later, [purpose]);
      await originTable.put(later, movedTo(twin?.id ?? id, origins));
      await later.run(
        `UPDATE meetups SET purposeId = ?
         WHERE id IN (SELECT value ->> 'id' FROM json_each(?)) AND +purposeId = ?`,
        [twin?.id ?? id, JSON.stringify(moved), OTHER_PURPOSE_ID],
      );
    }
  };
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
    delete: (id) => deleteReversibly(db, id, (sql) => deletePurpose(sql, id)),
  };
}
