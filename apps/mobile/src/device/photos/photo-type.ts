const SIGNATURES: readonly (readonly [start: RegExp, mimeType: string])[] = [
  [/^.PNG/s, "image/png"],
  [/^GIF8/, "image/gif"],
  [/^RIFF....WEBP/s, "image/webp"],
  [/^....ftypavi/s, "image/avif"],
  [/^....ftyp/s, "image/heic"],
];

/** For an image that came without a name or a type. */
export function mimeTypeOf(bytes: Uint8Array): string {
  const start = String.fromCharCode(...bytes.subarray(0, 12));
  return SIGNATURES.find(([signature]) => signature.test(start))?.[1] ?? "image/jpeg";
}
