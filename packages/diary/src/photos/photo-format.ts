import type { PhotoFormat } from "@meetup/model";

/** How much of an image's start `formatToStore` needs. */
export const IMAGE_HEAD_BYTES = 16_384;

const PNG_ALPHA = 0x04;
const WEBP_ALPHA = 0x10;

function mayBeTransparent(head: string): boolean {
  const hasBit = (at: number, bit: number): boolean => (head.charCodeAt(at) & bit) !== 0;
  if (head.startsWith("\x89PNG")) {
    // Without an alpha channel, a tRNS chunk anywhere before the pixels can make a colour clear.
    return hasBit(25, PNG_ALPHA) || /tRNS|IDAT/.exec(head)?.[0] !== "IDAT";
  }
  if (head.startsWith("WEBPVP8X", 8)) return hasBit(20, WEBP_ALPHA);
  if (head.startsWith("WEBPVP8L", 8)) return hasBit(24, WEBP_ALPHA);
  // AVIF and HEIC each have a name for their alpha layer.
  if (head.startsWith("ftyp", 4)) return /auxiliary:alpha|hevc:2015:auxid:1/.test(head);
  return head.startsWith("GIF8") || /^\W*<(\?xml|!|svg)/.test(head);
}

/**
 * A JPEG is far smaller, but would turn transparent parts black. Only the image's header decides,
 * since its name and its declared type can both be wrong.
 */
export function formatToStore(head: Uint8Array): PhotoFormat {
  return mayBeTransparent(String.fromCharCode(...head)) ? "png" : "jpg";
}
