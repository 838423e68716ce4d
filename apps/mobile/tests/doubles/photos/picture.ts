// Jest decodes no pixels. Here an image file is a description of one, and any other file is damaged.
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { disk } from "../disk";
import { requireSpace } from "../file-system/handle";
import { toFileUri } from "../file-system/uris";

export interface Picture {
  /** What it shows, by which a test knows it again. */
  scene: string;
  /** As stored, before the EXIF orientation turns it. */
  width: number;
  height: number;
  exif?: Record<string, string | number>;
}

export const readPicture = (path: string): Picture => JSON.parse(readFileSync(path, "utf8"));

/** Both libraries leave their files in a cache folder of their own, under random names. */
export function leaveInCache(folder: string, extension: string, content: string | Buffer) {
  requireSpace();
  const path = join(disk.cache(), folder, `${randomUUID()}${extension}`);
  mkdirSync(join(path, ".."), { recursive: true });
  writeFileSync(path, content);
  return toFileUri(path);
}
