// Image files as a camera or a phone would write them, painted by the browser.
import { crc32 } from "node:zlib";
import type { Page } from "@playwright/test";

export interface PickedFile {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

interface Scene {
  width: number;
  height: number;
  hue?: number;
  /** A sensor's noise, which makes the file as large as a real photo. */
  hasGrain?: boolean;
  /** EXIF's, from 1 (upright) to 8. */
  orientation?: number;
}

/** Written into every picture's metadata, where a stored copy must not have it. */
export const PRIVATE_NOTE = "Taken at 37.7749N 122.4194W";

/** A TIFF block with two tags: a description and the orientation. */
function exifBlock(orientation: number): Buffer {
  const tags = Buffer.alloc(38);
  tags.write("MM\0*\0\0\0\x08\0\x02", "latin1");
  tags.set([0x01, 0x0e, 0, 2, 0, 0, 0, PRIVATE_NOTE.length + 1, 0, 0, 0, tags.length], 10);
  tags.set([0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation], 22);
  return Buffer.concat([tags, Buffer.from(`${PRIVATE_NOTE}\0`)]);
}

function withJpegExif(jpeg: Buffer, exif: Buffer): Buffer {
  const head = Buffer.from("\xff\xe1\0\0Exif\0\0", "latin1");
  head.writeUInt16BE(exif.length + 8, 2);
  return Buffer.concat([jpeg.subarray(0, 2), head, exif, jpeg.subarray(2)]);
}

function withPngExif(png: Buffer, exif: Buffer): Buffer {
  const headerEnd = 33;
  const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from("eXIf"), exif, Buffer.alloc(4)]);
  chunk.writeUInt32BE(exif.length);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return Buffer.concat([png.subarray(0, headerEnd), chunk, png.subarray(headerEnd)]);
}

/** Runs in the page: a sky over a dark hill. A PNG's top left corner is transparent. */
function draw({
  width,
  height,
  hue = 20,
  hasGrain,
  mimeType,
}: Scene & { mimeType: string }): string {
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("No canvas");
  const sky = pen.createLinearGradient(0, 0, 0, height);
  sky.addColorStop(0, `hsl(${hue} 80% 82%)`);
  sky.addColorStop(1, `hsl(${hue - 30} 70% 60%)`);
  pen.fillStyle = sky;
  pen.fillRect(0, 0, width, height);
  pen.fillStyle = "#FFF6DC";
  pen.arc(width * 0.68, height * 0.35, Math.min(width, height) * 0.11, 0, 7);
  pen.fill();
  pen.fillStyle = `hsl(${hue - 110} 25% 22%)`;
  pen.fill(new Path2D(`M0 ${height * 0.7}L${width} ${height * 0.55}V${height}H0z`));
  if (mimeType === "image/png") pen.clearRect(0, 0, width / 8, height / 8);
  if (hasGrain) {
    const image = pen.getImageData(0, 0, width, height);
    for (let at = 1, noise = hue; at < image.data.length; at += 4) {
      noise = (Math.imul(noise, 1103515245) + 12345) >>> 0;
      image.data[at] = (image.data[at] ?? 0) + (noise >>> 27) - 16;
    }
    pen.putImageData(image, 0, 0);
  }
  return canvas.toDataURL(mimeType, 0.9).replace(/.*,/, "");
}

/** A PNG or a JPEG, as its name says. */
export async function paint(page: Page, name: string, scene: Scene): Promise<PickedFile> {
  const isPng = name.endsWith(".png");
  const mimeType = isPng ? "image/png" : "image/jpeg";
  const bare = Buffer.from(await page.evaluate(draw, { ...scene, mimeType }), "base64");
  const buffer = (isPng ? withPngExif : withJpegExif)(bare, exifBlock(scene.orientation ?? 1));
  return { name, mimeType, buffer };
}

/** Taps "Add photo" in the open editor, and chooses these files or paths. */
export async function choosePhotos(page: Page, files: PickedFile[] | string[]): Promise<void> {
  const opening = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photo" }).tap();
  await (await opening).setFiles(files);
}
