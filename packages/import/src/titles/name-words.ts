// Which of a title's words may belong to a name that nobody has told us.

import { foldText } from "@meetup/model";
import { meaningOf } from "../purposes/meanings.ts";
import { wordLists } from "../vocabulary.ts";
import { wordsOf } from "../words.ts";
import { cuesOf } from "./cues.ts";

export const MONTHS = new Set(
  wordLists(({ months }) => months)
    .flat()
    .map(foldText),
);
const WEEKDAYS = wordLists(({ weekdays }) => weekdays);
const TIMES = new Set(
  [
    ...WEEKDAYS.flat(),
    ...(WEEKDAYS[0] ?? []).map((english) => english.slice(0, 3)),
    ...wordLists(({ night }) => night).flat(),
  ].map(foldText),
);
const NAME_WORD = /^[\p{Lu}가-힣][\p{L}\p{M}'’-]*$/u;

/** It has a capital or is Korean, and is no word for a time, an activity or company. */
export function mayBeName(written: string): boolean {
  if (!NAME_WORD.test(written) || TIMES.has(foldText(written))) return false;
  const [cue = "commonWord"] = cuesOf(wordsOf(written));
  return cue === "commonWord" && (meaningOf(written) ?? "relative") === "relative";
}
