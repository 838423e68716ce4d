const SIGNATURE_BYTES = 8;
/** A chunk's length, its name and its checksum. */
const CHUNK_FRAME_BYTES = 12;
/** The pixels, and what it takes to show their colours. */
const PICTURE_CHUNKS = /^(IHDR|PLTE|tRNS|IDAT|IEND|sRGB|iCCP|cICP|gAMA|cHRM)$/;

/** A PNG without its Exif block, texts and dates. */
export function pngWithoutMetadata(png: Uint8Array): Uint8Array {
  const numbers = new DataView(png.buffer, png.byteOffset, png.length);
  const kept = png.slice();
  let length = SIGNATURE_BYTES;
  for (let at = SIGNATURE_BYTES; at < png.length;) {
    const chunk = png.subarray(at, at + CHUNK_FRAME_BYTES + numbers.getUint32(at));
    at += chunk.length;
    if (!PICTURE_CHUNKS.test(String.fromCharCode(...chunk.subarray(4, 8)))) continue;
    kept.set(chunk, length);
    length += chunk.length;
  }
  return kept.slice(0, length);
}
