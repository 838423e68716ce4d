import { BRIEFLY, defineRead } from "../cache/define-read";

/** It leaves out the clock, so that tiles never trade places in an open editor. */
export const useSuggestionsQuery = defineRead(["friends", "meetups"], (diary, _arg, now) =>
  diary.meetups.suggestions(now),
).use;

export const useCircleQuery = defineRead(
  ["friends", "meetups"],
  (diary, ids: readonly string[], now) => diary.friends.circle(ids, now),
  BRIEFLY,
).use;
