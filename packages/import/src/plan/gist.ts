// What an entry said, in a form that can be compared but not read.

import type { Entry, ImportKind } from "../entry.ts";

export type Said = Pick<Entry, "startAt" | "names" | "place" | "labels" | "memo">;

/** A checksum for each part, or "" for one that is blank. */
export type Gist = Record<"names" | "place" | "label" | "memo", string>;

/** FNV-1a, folded to 16 bits. So many texts share each value that none can be read from it. */
export function checksumOf({ startAt }: Said, salt: string, text: string): string {
  const plain = text.trim().toLowerCase();
  if (!plain) return "";
  const salted = salt + startAt + plain;
  let sum = 0x811c9dc5;
  for (let at = 0; at < salted.length; at += 1) {
    sum = Math.imul(sum ^ salted.charCodeAt(at), 0x01000193);
  }
  return ((sum >>> 16) ^ (sum & 0xffff)).toString(16);
}

/** Daylio has none apart from its names. */
export const labelOf = (kind: ImportKind, { labels }: Said): string =>
  kind === "daylio" ? "" : labels.join("\n");

/** As an origin stores it. */
export function writeGist(kind: ImportKind, entry: Said, salt: string): string {
  const { names, place, memo } = entry;
  const cast = names.map((name) => name.trim().toLowerCase()).sort();
  const label = labelOf(kind, entry);
  return [cast.join("\n"), place, label, memo].map((part) => checksumOf(entry, salt, part)).join();
}

export function readGist(written: string): Gist {
  const [names = "", place = "", label = "", memo = ""] = written.split(",");
  return { names, place, label, memo };
}
