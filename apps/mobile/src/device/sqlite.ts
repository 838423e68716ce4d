import type { SqlConnection } from "@meetup/diary";
import { openDatabaseAsync } from "expo-sqlite";

export async function connectToSqlite(storageName: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(`${storageName}.db`);
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params = []) => void (await database.runAsync(statement, params)),
    all: (statement, params = []) => database.getAllAsync(statement, params),
    close: () => database.closeAsync(),
  };
}
