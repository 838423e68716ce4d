import { isDiaryJson } from "@meetup/backup";
import type { FileSource } from "@meetup/files";
import {
  checkSize,
  ImportError,
  isArchive,
  parseArchive,
  parseText,
  presentIn,
  SIGNATURE_BYTES,
  type ParsedFile,
} from "@meetup/import";
import type { Context } from "../context.ts";
import { zippedFiles } from "./archive.ts";

const CHUNK_BYTES = 1 << 20;

async function readStart(source: FileSource, length: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(length, source.size));
  try {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
      bytes.set(await source.read(at, Math.min(CHUNK_BYTES, bytes.length - at)), at);
    }
  } catch (error) {
    throw new ImportError({ cause: "unreadable" }, error);
  }
  return bytes;
}

/** Null for one of our own backups. */
export async function parseSource(
  { clock, timeZone }: Context,
  source: FileSource,
): Promise<ParsedFile | null> {
  const present = presentIn(timeZone(), clock());
  if (!isArchive(await readStart(source, SIGNATURE_BYTES))) {
    checkSize(source.size);
    return parseText(await readStart(source, source.size), present);
  }
  for await (const { name } of zippedFiles(source)) {
    if (isDiaryJson(name)) return null;
  }
  return parseArchive(zippedFiles(source), present);
}
