import { timestampField, type DiaryContents, type DiaryRecords } from "@meetup/model";
import { z } from "zod/mini";
import { fieldsSchema } from "../mend/mend-list.ts";
import { mendContents, type MendedContents } from "../mend/mend.ts";
import { BackupError } from "../problems.ts";
import { BACKUP_FORMAT, upgradeJson } from "./upgrades.ts";

export const DIARY_JSON = "diary.json";

/** In any folder and any case, as a backup may have been zipped again. */
export const isDiaryJson = (path: string): boolean =>
  `/${path}`.toLowerCase().endsWith(`/${DIARY_JSON}`);

export interface DiaryJson extends MendedContents {
  exportedAt: string;
}

export function encodeDiary(contents: DiaryContents, exportedAt: string): Uint8Array<ArrayBuffer> {
  const json = { format: BACKUP_FORMAT, exportedAt, ...contents };
  return new TextEncoder().encode(`${JSON.stringify(json, null, 2)}\n`);
}

const formatSchema = z.int().check(z.gte(1));

function parseJson(bytes: Uint8Array): unknown {
  try {
    // The decoder drops a byte-order mark.
    return JSON.parse(new TextDecoder("utf-8", { fatal: true }).decode(bytes));
  } catch (error) {
    throw new BackupError({ cause: "notJson" }, error);
  }
}

/** Throws a `BackupError` unless it has a diary's outline. A bad record is mended or left out. */
export function decodeDiary(bytes: Uint8Array): DiaryJson {
  const found = fieldsSchema.parse(parseJson(bytes));
  const { data: format } = formatSchema.safeParse(found.format);
  if (!format) {
    throw new BackupError(
      "meetups" in found ? { cause: "missingSection", section: "format" } : { cause: "notDiary" },
    );
  }
  if (format > BACKUP_FORMAT) throw new BackupError({ cause: "newer" });
  const json = upgradeJson(found, format);
  const { data: exportedAt } = timestampField.safeParse(json.exportedAt);
  if (!exportedAt) throw new BackupError({ cause: "missingSection", section: "exportedAt" });

  function list(section: keyof DiaryRecords): unknown[] {
    const values = json[section];
    if (Array.isArray(values)) return values;
    throw new BackupError({ cause: "missingSection", section });
  }
  const raw = {
    profile: json.profile,
    friends: list("friends"),
    friendMerges: list("friendMerges"),
    purposes: list("purposes"),
    meetups: list("meetups"),
    meetupFriends: list("meetupFriends"),
    photos: list("photos"),
    origins: list("origins"),
  };
  return { exportedAt, ...mendContents(raw, exportedAt) };
}
