import { splitGraphemes } from "unicode-segmenter/grapheme";
import type { MeetupSummary } from "../views.ts";
import { markMatches } from "./marks.ts";
import { searchable } from "./search.ts";
import { findWord } from "./word-edges.ts";

/** How many characters lead up to a match: few enough to leave it on a small phone's first line. */
const LEAD = 18;
/** How many characters lie before and between all the matches, so that the last is still in view. */
const CONTEXT = 30;
const LENGTH = 200;

function wordsIn(text: string, words: readonly string[]): string[] {
  const copy = searchable(text);
  return words.filter((word) => findWord(copy, word, words) >= 0);
}

/** A few lines that have all the words between them, starting from the one that has most. */
function linesWith(lines: readonly string[], words: readonly string[]): string[] {
  const found = lines.map((line) => ({ line, words: wordsIn(line, words) }));
  const missing = new Set(words);
  const needed = [...found]
    .sort((a, b) => b.words.length - a.words.length)
    .filter((each) => each.words.filter((word) => missing.delete(word)).length > 0);
  return found.filter((each) => needed.includes(each)).map(({ line }) => line.trim());
}

// These two cut at a word, in a script that has spaces.
const startOf = (characters: string[], room: number): string =>
  characters
    .slice(0, room)
    .join("")
    .replace(/\s\S*$/, "");
const endOf = (characters: string[], room: number): string =>
  characters
    .slice(-room)
    .join("")
    .replace(/^\S*\s/, "");

/** The text before a match. The first needs only its end, and a later one also its start. */
function shorten(gap: string, room: number, isFirst: boolean): string {
  const characters = [...splitGraphemes(gap)];
  if (characters.length <= (isFirst ? room : room * 2)) return gap;
  return (isFirst ? "…" : `${startOf(characters, room)}\n`) + endOf(characters, room);
}

/** The first match of each word, with a little of the text around it. Empty if there is none. */
export function excerptAround(text: string, words: readonly string[]): string {
  const lines = linesWith(text.split("\n"), words).join("\n");
  const missing = new Set(wordsIn(lines, words));
  const room = Math.min(LEAD, Math.ceil(CONTEXT / (missing.size * 2 - 1)));
  let [shown, gap] = ["", ""];
  for (const run of markMatches(lines, words)) {
    const matched = run.isMatch && missing.size > 0 ? wordsIn(run.text, [...missing]) : [];
    if (matched.length === 0) gap += run.text;
    else [shown, gap] = [shown + shorten(gap, room, shown === "") + run.text, ""];
    for (const word of matched) missing.delete(word);
  }
  const rest = [...splitGraphemes(gap)].slice(0, LENGTH).join("");
  return (shown + rest).replace(/\n+/g, " … ");
}

/** A row that shows why it was found, however long its memo or its list of friends. */
export function withMatchesInView(
  meetup: MeetupSummary,
  matchedMemo: string | null,
  words: readonly string[],
): MeetupSummary {
  const named = meetup.friends.filter(({ name }) => wordsIn(name, words).length > 0);
  return {
    ...meetup,
    memoLine: matchedMemo === null ? meetup.memoLine : excerptAround(matchedMemo, words),
    friends: [...new Set([...named, ...meetup.friends])],
  };
}
