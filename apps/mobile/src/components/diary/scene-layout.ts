import { widthInTwoLines } from "../../theme/text-width";
import { SPACE, TOUCH } from "../../theme/tokens";

const GAP = 12;
/** With less room each than this, they huddle. */
const LEAST_IN_LINE = 56;
/** Of the largest size: two friends or more stand a little back, and a huddle further. */
const SHARE = { together: 0.8, huddled: 0.6 };
/** A huddle fills its rows to about this many before it starts another. */
const PLACES_ACROSS = 6.5;

// As shares of a character's size.
const THING = 0.72;
const SHOULDERS = 0.96;
const STEP = 0.78;

export interface SceneRow<Member> {
  members: Member[];
  /** Sideways, so that each head is between two of the next row's. */
  shift: number;
}

export interface SceneLayout<Member> {
  /** From back to front. The front one also has the purpose's thing. */
  rows: SceneRow<Member>[];
  /** Of a character. In a huddle they overlap, but their places, which take the taps, don't. */
  size: number;
  place: { width: number; height: number };
  /** In front of several rows it stands `forward`, or it would be lost among them. */
  thing: { size: number; width: number; forward: number };
}

const placeInLine = (count: number, width: number): number =>
  Math.floor((width - 2 * SPACE.m) / (count + 1));

const placeForNames = (names: readonly string[], fontSize: number): number =>
  Math.max(LEAST_IN_LINE, ...names.map((name) => widthInTwoLines(name, fontSize) + SPACE.xs));

/** The width that these names need, one under each character, or null if any would be broken. */
export function roomForNames(
  names: readonly string[],
  fontSize: number,
  width: number,
): number | null {
  const needed = placeForNames(names, fontSize);
  return needed <= placeInLine(names.length, width) ? needed : null;
}

interface Room {
  width: number;
  nameWidth: number;
  largest: number;
}

function line<Member>(
  cast: readonly Member[],
  { width, nameWidth, largest }: Room,
): SceneLayout<Member> {
  const widest = placeInLine(cast.length, width);
  const size = Math.min(Math.round(largest * (cast.length > 1 ? SHARE.together : 1)), widest - GAP);
  return {
    rows: [{ members: [...cast], shift: 0 }],
    size,
    place: { width: Math.min(widest, Math.max(nameWidth, size) + GAP), height: size },
    thing: { size: size * THING, width: size * THING + GAP, forward: 0 },
  };
}

function huddle<Member>(cast: readonly Member[], { width, largest }: Room): SceneLayout<Member> {
  const places = cast.length + 1;
  const room = width - 2 * SPACE.s;
  const most = Math.max(TOUCH, largest * SHARE.huddled);
  const across = Math.min(room / TOUCH, Math.max(PLACES_ACROSS, room / most));
  // Shifted rows take half a place more.
  const rowCount = places <= across ? 1 : Math.ceil(places / Math.floor(across - 0.5));
  const startOf = (row: number): number => Math.round((row * places) / rowCount);
  const lengths = Array.from({ length: rowCount }, (_, row) => startOf(row + 1) - startOf(row));
  const sides = lengths.map((length, row) => ((length + row) % 2 === 0 ? 1 : -1));
  const shift = new Set(sides).size > 1 ? 0.25 : 0;
  const placeWidth = Math.floor(Math.min(most, room / (Math.max(...lengths) + 2 * shift)));
  const size = Math.round(placeWidth / SHOULDERS);
  return {
    rows: sides.map((side, row) => ({
      members: cast.slice(startOf(row), startOf(row + 1)),
      shift: side * shift * placeWidth,
    })),
    size,
    place: { width: placeWidth, height: Math.max(TOUCH, Math.round(size * STEP)) },
    thing: { size, width: placeWidth, forward: rowCount > 1 ? SPACE.l : 0 },
  };
}

/** A few stand in a line, and more huddle as for a group photo. */
export function sceneLayout<Member>(cast: readonly Member[], room: Room): SceneLayout<Member> {
  return (placeInLine(cast.length, room.width) < LEAST_IN_LINE ? huddle : line)(cast, room);
}
