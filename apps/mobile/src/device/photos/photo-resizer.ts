import { isCompletePhoto, type PickedPhoto, type ShrunkPhoto } from "@meetup/diary";
import { PHOTO_LONG_EDGE, type PhotoFormat } from "@meetup/model";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { noting } from "../failures/failure-log";
import { takeResized } from "./photo-cache";

const JPEG_QUALITY = 0.8;

/** As a JPEG, their transparent parts would turn black. */
const MAY_BE_TRANSPARENT = /^image\/(a?png|webp|gif|avif|svg)/;

/** Only the pixels are saved, turned upright, so no metadata comes along in either format. */
async function shrinkPhoto(uri: string, format: PhotoFormat): Promise<ShrunkPhoto | "unstored"> {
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
  return { bytes, width: saved.width, height: saved.height };
}

/** The image at an address, ready to be shrunk. */
export function shrinkable(
  uri: string,
  mimeType: string | null | undefined,
): Pick<PickedPhoto, "format" | "shrink"> {
  const format = MAY_BE_TRANSPARENT.test(mimeType ?? "") ? "png" : "jpg";
  return { format, shrink: () => shrinkPhoto(uri, format) };
}
