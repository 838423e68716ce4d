import { crc32, FILE_LIMITS } from "@meetup/files";
import type { FolderTree } from "./folder-tree.ts";
import type { FolderFile } from "./folder.ts";

/** A backup's `diary.json`, under a name that says what a ZIP's table of contents would. */
export interface RecordsFile {
  file: FolderFile;
  /** An ISO timestamp. */
  madeAt: string;
  /** It orders one installation's files, even if its clock was changed. */
  serial: number;
  checksum: number;
}

const NAME = /^diary-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z-(\d+)-([\da-f]{1,8})\.json$/;

export function recordsName(madeAt: string, serial: number, bytes: Uint8Array): string {
  const time = madeAt.slice(0, 19).replaceAll(":", "");
  return `diary-${time}Z-${serial}-${crc32(bytes).toString(16)}.json`;
}

/** Newest first. */
export async function listRecords(tree: FolderTree, installation: string): Promise<RecordsFile[]> {
  const { files } = await tree.list([installation]);
  return files
    .flatMap((file) => {
      const [, day, hour, minute, second, serial, checksum] = NAME.exec(file.name) ?? [];
      const madeAt = `${day}T${hour}:${minute}:${second}.000Z`;
      if (!checksum || Number.isNaN(Date.parse(madeAt))) return [];
      return { file, madeAt, serial: Number(serial), checksum: Number.parseInt(checksum, 16) };
    })
    .sort((one, other) => other.serial - one.serial);
}

/** Null if it is cut short or damaged. */
export async function readRecords({ file, checksum }: RecordsFile): Promise<Uint8Array | null> {
  if ((await file.size()) > FILE_LIMITS.jsonBytes) return null;
  const bytes = await file.read();
  return crc32(bytes) === checksum ? bytes : null;
}
