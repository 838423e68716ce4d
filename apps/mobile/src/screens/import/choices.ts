import type { Choices } from "@meetup/import";

export type ChangeChoices = (change: (choices: Choices) => Choices) => void;

/** A newly ticked person goes last, as new looks are given in that order. */
export function withTicks(choices: Choices, keys: readonly string[], isTicked: boolean): Choices {
  const ticks = new Map(choices.ticks);
  for (const key of keys) {
    if (ticks.get(key) !== isTicked) ticks.delete(key);
    ticks.set(key, isTicked);
  }
  return { ...choices, ticks };
}
