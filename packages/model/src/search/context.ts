import { splitGraphemes } from "unicode-segmenter/grapheme";
import type { MeetupSummary } from "../views.ts";
import { markMatches } from "./marks.ts";
import { searchable } from "./search.ts";

/** How many characters lead up to a match: few enough to leave it on a small phone's first line. */
const LEAD = 18;
const LENGTH = 200;

function countMatched(text: string, words: readonly string[]): number {
  const copy = searchable(text);
  return words.filter((word) => copy.includes(word)).length;
}

/** The line that has the most of the words, from just before the first of them. */
function excerptAround(memo: string, words: readonly string[]): string {
  const lines = memo.split("\n").map((line) => line.trim());
  const counts = lines.map((line) => countMatched(line, words));
  const line = lines[counts.indexOf(Math.max(...counts))] ?? "";

  const [first] = markMatches(line, words);
  const before = first && !first.isMatch ? first.text : "";
  const lead = [...splitGraphemes(before)];
  // It starts at a word, in a script that has spaces.
  const shown =
    lead.length > LEAD
      ? `…${lead
          .slice(-LEAD)
          .join("")
          .replace(/^\S*\s/, "")}`
      : before;
  return shown + [...splitGraphemes(line.slice(before.length))].slice(0, LENGTH).join("");
}

/** A row that shows why it was found, however long its memo or its list of friends. */
export function withMatchesInView(
  meetup: MeetupSummary,
  matchedMemo: string | null,
  words: readonly string[],
): MeetupSummary {
  const named = meetup.friends.filter(({ name }) => countMatched(name, words) > 0);
  return {
    ...meetup,
    memoLine: matchedMemo === null ? meetup.memoLine : excerptAround(matchedMemo, words),
    friends: [...new Set([...named, ...meetup.friends])],
  };
}
