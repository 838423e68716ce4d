import { NoSpaceError, type SqlConnection } from "@meetup/diary";
import { Paths } from "expo-file-system";
import { connectToSqlite } from "./sqlite";

/** What SQLite says when it has no room for a new file, such as its log's index. */
const VAGUE_FAILURE = /disk I\/O error|open database/;
const NEARLY_FULL_BYTES = 2 ** 20;

function blameDisk(error: unknown): never {
  if (!VAGUE_FAILURE.test(String(error)) || Paths.availableDiskSpace > NEARLY_FULL_BYTES)
    throw error;
  throw new NoSpaceError("The database has no room", { cause: error });
}

/** A phone runs one copy of the app, so there is nothing to claim before connecting. */
export async function connectToDatabase(storageName: string): Promise<SqlConnection> {
  const { exec, run, all, close } = await connectToSqlite(storageName).catch(blameDisk);
  return {
    exec: (script) => exec(script).catch(blameDisk),
    run: (...query) => run(...query).catch(blameDisk),
    all: <Row>(...query: Parameters<typeof all>) => all<Row>(...query).catch(blameDisk),
    close,
  };
}
