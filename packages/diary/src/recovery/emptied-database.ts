import { PAGE_BYTES } from "@meetup/storage";
import type { Device } from "../ports.ts";
import { withDatabaseFiles } from "./database-files.ts";

/**
 * SQLite takes a database that has lost its contents for a new one, but its photos or its log give
 * it away. Ask before SQLite's first read, which would delete that log.
 */
export function isDatabaseEmptied({ databaseFiles, photoFiles }: Device): Promise<boolean> {
  return withDatabaseFiles(databaseFiles.open, async ({ main, log }) => {
    if (!main || main.size > PAGE_BYTES) return false;
    // Until its first checkpoint, a sound database is one page and a log.
    return log?.size ? main.size < PAGE_BYTES : (await photoFiles.list()).length > 0;
  });
}
