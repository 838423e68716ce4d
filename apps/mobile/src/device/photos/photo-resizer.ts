import type { ShrunkPhoto } from "@meetup/diary";
import { PHOTO_LONG_EDGE, type PhotoFormat } from "@meetup/model";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { takeResized } from "./photo-cache";

const JPEG_QUALITY = 0.8;

const MAY_BE_TRANSPARENT = /^image\/(a?png|webp|gif|avif|svg)/;

/** As a JPEG, a picture's transparent parts would turn black. */
export const formatFor = (mimeType: string | null | undefined): PhotoFormat =>
  MAY_BE_TRANSPARENT.test(mimeType ?? "") ? "png" : "jpg";

/** Only the pixels are saved, turned upright, so no metadata comes along in either format. */
export async function shrinkPhoto(
  uri: string,
  format: PhotoFormat,
): Promise<ShrunkPhoto | "unstored"> {
  // With bounds a phone scales while it decodes, and never holds the full-size image.
  const bounds = { maxWidth: PHOTO_LONG_EDGE, maxHeight: PHOTO_LONG_EDGE };
  const context = ImageManipulator.manipulate(uri, bounds);
  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({
      format: format === "png" ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    .catch(() => null)
    .finally(() => image.release());
  if (!saved) return "unstored";
  return { bytes: await takeResized(saved.uri), width: saved.width, height: saved.height };
}
