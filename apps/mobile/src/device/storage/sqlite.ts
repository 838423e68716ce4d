import type { SqlConnection, SqlValue } from "@meetup/diary";
import { openDatabaseAsync, type SQLiteStatement } from "expo-sqlite";

export async function connectToSqlite(storageName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(`${storageName}.db`);
  // Preparing and finalizing are each a trip to another thread, so a statement is kept for reuse.
  // There are few: values are never part of the text. Closing the database finalizes them.
  const prepared = new Map<string, SQLiteStatement>();

  async function all<Row>(source: string, params: SqlValue[] = []): Promise<Row[]> {
    const statement = prepared.get(source) ?? (await database.prepareAsync(source));
    prepared.set(source, statement);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      // One that failed would report the same error again when it is next reset.
      prepared.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    run: async (source, params) => void (await all(source, params)),
    all,
    close: () => database.closeAsync(),
  };
}
