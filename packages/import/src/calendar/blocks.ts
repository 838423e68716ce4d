import { ImportError } from "../problems.ts";

const [TAB, LINE_FEED, RETURN, SPACE] = [9, 10, 13, 32];

/** Joins folded lines, in place. It comes before decoding, as a fold may split a character. */
export function unfold(bytes: Uint8Array): Uint8Array {
  let [length, from] = [0, 0];
  for (let at = bytes.indexOf(LINE_FEED); at >= 0; at = bytes.indexOf(LINE_FEED, at + 1)) {
    if (bytes[at + 1] !== SPACE && bytes[at + 1] !== TAB) continue;
    const end = at > from && bytes[at - 1] === RETURN ? at - 1 : at;
    bytes.copyWithin(length, from, end);
    length += end - from;
    from = at + 2;
  }
  bytes.copyWithin(length, from);
  return bytes.subarray(0, length + bytes.length - from);
}

/** Each is parsed by itself, so one bad event spoils no other, and memory holds one at a time. */
export function* blocksOf(calendar: string, name: "VEVENT" | "VTIMEZONE"): Generator<string> {
  const [begin, end] = [`\nBEGIN:${name}`, `\nEND:${name}`];
  for (let from = calendar.indexOf(begin); from >= 0;) {
    const to = calendar.indexOf(end, from);
    if (to < 0) throw new ImportError({ cause: "damaged" });
    yield calendar.slice(from + 1, to + end.length);
    from = calendar.indexOf(begin, to);
  }
}
