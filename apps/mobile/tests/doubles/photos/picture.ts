// Jest decodes no pixels. Here an image file is a description of one, between its format's first
// and last bytes. Any other file is damaged.
import { randomUUID } from "node:crypto";
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { disk } from "../disk";
import { requireSpace } from "../file-system/handle";
import { toFileUri } from "../file-system/uris";

const FORMATS = {
  jpeg: ["\xff\xd8\xff\xe0", "\xff\xd9"],
  // With an alpha channel.
  png: ["\x89PNG\r\n\x1a\n\0\0\0\rIHDR\0\0\0\0\0\0\0\0\x08\x06", "IEND\xaeB`\x82"],
  // Without one.
  webp: ["RIFF\0\0\0\0WEBPVP8 ", ""],
};

export interface Picture {
  format?: keyof typeof FORMATS;
  /** What it shows, by which a test knows it again. */
  scene: string;
  /** As stored, before the EXIF orientation turns it. */
  width: number;
  height: number;
  exif?: Record<string, string | number>;
}

export function pictureBytes(picture: Picture) {
  const [start, end] = FORMATS[picture.format ?? "jpeg"].map((mark) => Buffer.from(mark, "latin1"));
  return Buffer.concat([start, Buffer.from(JSON.stringify(picture)), end]);
}

export const readPicture = (path: string): Picture =>
  JSON.parse(/\{.*\}/.exec(readFileSync(path, "utf8"))?.[0] ?? "");

/** Both libraries leave their files in a cache folder of their own, under random names. */
export function leaveInCache(folder: string, extension: string, content: Uint8Array) {
  requireSpace(content.length);
  const path = join(disk.cache(), folder, `${randomUUID()}${extension}`);
  mkdirSync(join(path, ".."), { recursive: true });
  writeFileSync(path, content);
  return toFileUri(path);
}
