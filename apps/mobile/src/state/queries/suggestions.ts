import type { Suggestions } from "@meetup/model";
import { useState } from "react";
import { BRIEFLY, defineRead, type Reading, type ReadOptions } from "../cache/define-read";
import { useAppSelector } from "../hooks";

const useSuggestionsAt = defineRead(["friends", "meetups"], (diary, _clock: number, now) =>
  diary.meetups.suggestions(now),
).use;

/** It follows the clock only until the editor opens, so that tiles never trade places in it. */
export function useSuggestionsQuery(options?: ReadOptions): Reading<Suggestions> {
  const [clock] = useState(useAppSelector(({ revisions }) => revisions.clock));
  return useSuggestionsAt(clock, options);
}

export const useCircleQuery = defineRead(
  ["friends", "meetups"],
  (diary, ids: readonly string[], now) => diary.friends.circle(ids, now),
  BRIEFLY,
).use;
