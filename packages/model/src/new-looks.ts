import { COLOR_COUNT, FACE_COUNT } from "./limits.ts";
import type { Look } from "./views.ts";

/** Somebody who has a character. The diary's owner has no count. */
export interface TakenLook extends Look {
  meetupCount?: number;
}

/** So many of those met most keep their colour to themselves, which leaves half for the rest. */
const MOST_MET = COLOR_COUNT / 2;

const EVERY_LOOK = Array.from({ length: COLOR_COUNT * FACE_COUNT }, (_, index) => ({
  colorIndex: Math.floor(index / FACE_COUNT),
  faceIndex: index % FACE_COUNT,
}));

export const isSameLook = (a: Look, b: Look): boolean =>
  a.colorIndex === b.colorIndex && a.faceIndex === b.faceIndex;

function createTally(keyOf: (look: Look) => number): Record<"of" | "add", (look: Look) => number> {
  const counts: number[] = [];
  const of = (look: Look): number => counts[keyOf(look)] ?? 0;
  return { of, add: (look) => (counts[keyOf(look)] = of(look) + 1) };
}

/**
 * Each call gives a new friend's character: one that nobody has, in a colour that those met most
 * don't use, and then in the rarest colour and face. A batch asks for its most met first.
 */
export function createLookDealer(taken: readonly TakenLook[]): (meetupCount?: number) => Look {
  const looks = createTally(({ colorIndex, faceIndex }) => colorIndex * FACE_COUNT + faceIndex);
  const colors = createTally(({ colorIndex }) => colorIndex);
  const faces = createTally(({ faceIndex }) => faceIndex);
  let mostMet: Required<TakenLook>[] = [];

  function take(look: Look, meetupCount = 0): void {
    for (const tally of [looks, colors, faces]) tally.add(look);
    if (meetupCount === 0) return;
    mostMet = [...mostMet, { ...look, meetupCount }]
      .sort((a, b) => b.meetupCount - a.meetupCount)
      .slice(0, MOST_MET);
  }
  for (const look of taken) take(look, look.meetupCount);

  const claimOn = ({ colorIndex }: Look): number =>
    mostMet.find((friend) => friend.colorIndex === colorIndex)?.meetupCount ?? 0;
  const compare = (a: Look, b: Look): number =>
    looks.of(a) - looks.of(b) ||
    claimOn(a) - claimOn(b) ||
    colors.of(a) - colors.of(b) ||
    faces.of(a) - faces.of(b);

  return (meetupCount) => {
    const look = EVERY_LOOK.reduce((best, other) => (compare(other, best) < 0 ? other : best));
    take(look, meetupCount);
    return look;
  };
}
