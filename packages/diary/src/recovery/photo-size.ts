import type { PhotoFile } from "@meetup/model";

type Size = Pick<PhotoFile, "width" | "height">;

const PNG_START = 0x89504e47;
const JPEG_START = 0xffd8;
/** A baseline, an extended and a progressive picture. */
const JPEG_FRAMES = [0xffc0, 0xffc1, 0xffc2];
/** Either format has given its size this far past the point that is being read. */
const REACH = 24;

/** From the header of a stored photo, which is upright. Null if it has none. */
export function sizeOf({ buffer, byteOffset, length }: Uint8Array): Size | null {
  if (length < REACH) return null;
  const view = new DataView(buffer, byteOffset, length);
  if (view.getUint32(0) === PNG_START) {
    return { width: view.getUint32(16), height: view.getUint32(20) };
  }
  if (view.getUint16(0) !== JPEG_START) return null;
  for (let at = 2; at + REACH <= length; at += 2 + view.getUint16(at + 2)) {
    if (JPEG_FRAMES.includes(view.getUint16(at))) {
      return { width: view.getUint16(at + 7), height: view.getUint16(at + 5) };
    }
  }
  return null;
}
