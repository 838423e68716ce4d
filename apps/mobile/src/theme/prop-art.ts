// The characters' things, drawn in the characters' own box. Moods and the hat reach past it.
import { BUILT_IN_PURPOSES, type Greeting } from "@meetup/model";
import art from "./prop-art.json";

/** Paths from back to front: each is filled, or is a line as wide as those of a face. */
export type PropArt = readonly { d: string; fill?: string; stroke?: string }[];

export const MOODS: Record<Greeting, PropArt> = art.moods;
export const HAT: PropArt = art.hat;
export const CAKE: PropArt = art.things.Celebration;

const THINGS: Record<string, PropArt> = art.things;

/** A purpose of the user's own has the plant. */
export function thingOf(purposeId: string): PropArt {
  const builtIn = BUILT_IN_PURPOSES.find(({ id }) => id === purposeId);
  return (builtIn && THINGS[builtIn.label]) ?? art.things.Other;
}
