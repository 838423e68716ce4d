import { isCompletePhoto } from "@meetup/backup";
import { formatToStore, IMAGE_HEAD_BYTES, type ShrunkPhoto } from "@meetup/diary";
import { PHOTO_LONG_EDGE } from "@meetup/model";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { noting } from "../failures/failure-log";
import { readStart, takeResized } from "./photo-cache";

const JPEG_QUALITY = 0.8;

/** Only the pixels are saved, turned upright, so no metadata comes along in either format. */
export async function shrinkPhoto(uri: string): Promise<ShrunkPhoto | "unstored"> {
  // Android's file picker can hand over a pipe, which only the resizer can read.
  const head = await readStart(uri, IMAGE_HEAD_BYTES).catch(() => new Uint8Array());
  const format = formatToStore(head);
  // With bounds a phone scales while it decodes, and never holds the full-size image.
  const bounds = { maxWidth: PHOTO_LONG_EDGE, maxHeight: PHOTO_LONG_EDGE };
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    .catch(noting("photos"))
    .finally(() => image.release());
  if (!saved) return "unstored";
  const bytes = await takeResized(saved.uri);
  // On a full disk Android saves as much as fits, and reports success.
  if (!isCompletePhoto(bytes)) return "unstored";
  return { bytes, format, width: saved.width, height: saved.height };
}
