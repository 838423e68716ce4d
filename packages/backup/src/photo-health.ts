// A failing disk, or a power cut, leaves a file cut short or with zeros in place of its bytes.

/** `blank`: no picture is left in it. `damaged`: it starts as one, and lacks a part. */
export type PhotoHealth = "sound" | "damaged" | "blank";

const FORMATS = [
  { start: [0xff, 0xd8, 0xff], end: [0xff, 0xd9] },
  { start: [0x89, 0x50, 0x4e, 0x47], end: [0x49, 0x45, 0x4e, 0x44] },
];
/** How much of a file's start and end is looked at. */
const EDGE = 32;
/** Smaller than any disk sector. */
const STRIDE = 127;
/** What a file system loses at once. */
const BLOCK = 4096;
/** A picture's own zeros may lie next to a lost block, but hardly this many. */
const SLACK = 4;

const hasAt = (bytes: Uint8Array, mark: readonly number[], at: number): boolean =>
  mark.every((byte, index) => bytes[at + index] === byte);

const isZero = (bytes: Uint8Array, from: number, to: number): boolean =>
  bytes.subarray(from, to).every((byte) => byte === 0);

/** A plain area of a picture is a long run of zeros too, but not one of just whole blocks. */
function hasLostBlocks(bytes: Uint8Array): boolean {
  for (let from = BLOCK; from < bytes.length; from += BLOCK) {
    let to = from;
    while (to < bytes.length && isZero(bytes, to, to + BLOCK)) to += BLOCK;
    if (to > from && !isZero(bytes, from - SLACK, from) && !isZero(bytes, to, to + SLACK)) {
      return true;
    }
    from = to;
  }
  return false;
}

const formatOf = (bytes: Uint8Array): (typeof FORMATS)[number] | undefined =>
  FORMATS.find(({ start }) => hasAt(bytes, start, 0));

/** Whether it starts and ends as a JPEG or a PNG does. */
export function isCompletePhoto(bytes: Uint8Array): boolean {
  const format = formatOf(bytes);
  const tail = bytes.subarray(-EDGE);
  return format !== undefined && tail.some((_, at) => hasAt(tail, format.end, at));
}

export function healthOf(bytes: Uint8Array): PhotoHealth {
  if (isZero(bytes, 0, EDGE)) return "blank";
  if (!formatOf(bytes)) return "sound";
  return isCompletePhoto(bytes) && !hasLostBlocks(bytes) ? "sound" : "damaged";
}

function isWornCopy(worn: Uint8Array, whole: Uint8Array): boolean {
  let hasLost = worn.length < whole.length;
  for (let at = 0; !hasLost && at < worn.length; at += STRIDE) {
    hasLost = worn[at] === 0 && whole[at] !== 0;
  }
  return hasLost && worn.every((byte, at) => byte === 0 || byte === whole[at]);
}

/** Whether replacing our file of a photo with theirs mends it, and loses nothing. */
export function isMendedBy(ours: Uint8Array, theirs: Uint8Array): boolean {
  return (healthOf(ours) !== "sound" && healthOf(theirs) === "sound") || isWornCopy(ours, theirs);
}
