// The words of an event's title that may say what was done.

import { cuesOf } from "../titles/cues.ts";
import type { Cue } from "../titles/title-words.ts";
import { createPhraseLocator, writtenWordsOf } from "../words.ts";
import { USUAL_PHRASES } from "./meanings.ts";

const JOINERS = new Set<Cue | undefined>(["with", "and", "about", "at"]);
const LONGEST_TOPIC = 3;
const NAME = "";

/** Gives a title's purposes and usual words, or failing those its topic: "Darts" of "Darts with Bo". */
export function createTopicFinder(
  names: readonly string[],
  purposeLabels: readonly string[],
): (title: string, words: readonly string[]) => string[] {
  const locate = createPhraseLocator([
    ...names.map((name) => [name, NAME] as const),
    ...purposeLabels.map((label) => [label, label] as const),
    ...USUAL_PHRASES.map(
      ([phrase, meaning]) =>
        [phrase, meaning === "relative" || meaning === "company" ? NAME : phrase] as const,
    ),
  ]);

  return (title, words) => {
    const found = locate(words);
    const known = found.map(({ value }) => value).filter((value) => value !== NAME);
    if (known.length > 0) return known;

    const cues = cuesOf(words);
    const isName = (at: number): boolean => found.some(({ from, to }) => from <= at && at < to);
    const isTopic = (at: number): boolean =>
      !isName(at) && !JOINERS.has(cues[at]) && /^\p{L}./u.test(words[at] ?? "");
    // What follows "with" or "at" is somebody else, or a place.
    const from = words.findIndex((_, at) => !isName(at));
    let to = from;
    while (isTopic(to)) to += 1;
    if (to === from || to - from > LONGEST_TOPIC) return [];
    const written = writtenWordsOf(title).slice(from, to);
    return [written.map(({ word }) => word).join(" ")];
  };
}
