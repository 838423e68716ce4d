import {
  closeSync,
  existsSync,
  fstatSync,
  openSync,
  readSync,
  writeFileSync,
  writeSync,
} from "node:fs";
import { Platform } from "react-native";
import { disk } from "../disk";
import { isContentUri, toPath } from "./uris";

export function requireSpace(bytes = 1) {
  if (disk.room() < bytes) throw new Error("ENOSPC (No space left on device)");
}

/** Where Android ignores a failed write, it keeps the start and says nothing. iOS throws. */
export function partThatFits(bytes: Uint8Array) {
  requireSpace(Platform.OS === "android" ? 1 : bytes.length);
  return bytes.subarray(0, disk.room());
}

export function openHandle(uri: string, mode = isContentUri(uri) ? "r" : "rw") {
  const path = toPath(uri);
  const picked = isContentUri(uri);
  if (picked && mode === "rw") throw new Error("A content URI can't be opened to read and write.");
  // Android makes a missing file for writing; iOS never does.
  const creates = Platform.OS === "android" && mode !== "r" && !picked;
  if (!existsSync(path) && !creates) throw new Error(`The file ${uri} doesn't exist.`);
  if (!existsSync(path) || mode === "wt") writeFileSync(path, "");

  let fd: number | undefined = openSync(path, "r+");
  let offset = mode === "wa" ? fstatSync(fd).size : 0;

  function descriptor(allowed: boolean) {
    if (fd === undefined) throw new Error("file handle is closed");
    if (!allowed) throw new Error(`Not possible on a file opened in mode "${mode}".`);
    return fd;
  }

  function readBytesSync(length: number) {
    const bytes = new Uint8Array(length);
    const count = readSync(descriptor(mode.startsWith("r")), bytes, 0, length, offset);
    offset += count;
    return bytes.slice(0, count);
  }

  function writeBytesSync(bytes: Uint8Array) {
    requireSpace(bytes.length);
    offset += writeSync(descriptor(mode !== "r"), bytes, 0, bytes.length, offset);
  }

  return {
    readBytesSync,
    writeBytesSync,
    readBytes: async (length: number) => readBytesSync(length),
    writeBytes: async (bytes: Uint8Array) => writeBytesSync(bytes),
    close() {
      if (fd !== undefined) closeSync(fd);
      fd = undefined;
    },
    get size() {
      return fd === undefined ? null : fstatSync(fd).size;
    },
    get offset(): number | null {
      return fd === undefined ? null : offset;
    },
    set offset(position: number) {
      // A picked destination may be a pipe to another app.
      if (picked && mode !== "r") throw new Error("ESPIPE (Illegal seek)");
      offset = position;
    },
  };
}
