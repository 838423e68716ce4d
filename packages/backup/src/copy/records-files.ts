import { crc32, FILE_LIMITS } from "@meetup/files";
import type { DiaryContents } from "@meetup/model";
import type { FolderTree } from "./folder-tree.ts";
import type { FolderFile } from "./folder.ts";

export type CopyCounts = Record<"meetups" | "friends" | "photos", number>;

/** A backup's `diary.json`, under a name that says what a ZIP's table of contents would. */
export interface RecordsFile {
  file: FolderFile;
  installation: string;
  /** An ISO timestamp. */
  madeAt: string;
  /** It orders one installation's files, even if its clock was changed. */
  serial: number;
  /** So that copies can be told apart without reading them. A name may lack them. */
  counts: CopyCounts | null;
  checksum: number;
}

const NAME =
  /^diary-(\d{4}-\d\d-\d\d)T(\d\d)(\d\d)(\d\d)Z-(\d+)-(?:(\d+)m-(\d+)f-(\d+)p-)?([\da-f]{1,8})\.json$/;

export function recordsName(
  madeAt: string,
  serial: number,
  { meetups, friends, photos }: DiaryContents,
  bytes: Uint8Array,
): string {
  const time = madeAt.slice(0, 19).replaceAll(":", "");
  const counts = `${meetups.length}m-${friends.length}f-${photos.length}p`;
  return `diary-${time}Z-${serial}-${counts}-${crc32(bytes).toString(16)}.json`;
}

/** Newest first. */
export async function listRecords(tree: FolderTree, installation: string): Promise<RecordsFile[]> {
  const { files } = await tree.list([installation]);
  return files
    .flatMap((file) => {
      const [, day, hour, minute, second, serial, meetups, friends, photos, checksum] =
        NAME.exec(file.name) ?? [];
      const madeAt = `${day}T${hour}:${minute}:${second}.000Z`;
      if (!checksum || Number.isNaN(Date.parse(madeAt))) return [];
      const counts = meetups
        ? { meetups: Number(meetups), friends: Number(friends), photos: Number(photos) }
        : null;
      return {
        file,
        installation,
        madeAt,
        serial: Number(serial),
        counts,
        checksum: Number.parseInt(checksum, 16),
      };
    })
    .sort((one, other) => other.serial - one.serial);
}

/** Null if it is cut short or damaged. */
export async function readRecords({ file, checksum }: RecordsFile): Promise<Uint8Array | null> {
  if ((await file.size()) > FILE_LIMITS.jsonBytes) return null;
  const bytes = await file.read();
  return crc32(bytes) === checksum ? bytes : null;
}
