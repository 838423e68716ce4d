// The people whom a calendar names only in its titles.

import { KOREAN_AND, remember, splitNames } from "@meetup/model";
import type { Entry } from "../entry.ts";
import { mayBeName } from "./name-words.ts";

const LIST_AFTER_WITH = /(?:^|\s)(?:with |w |w\/(?!o )|con )(.{1,200})/i;
const NAME_BEFORE_WITH = new RegExp(
  `(?<![가-힣])[가-힣]{2,4}?(?=${KOREAN_AND.source}의?(?![가-힣]))`,
  "g",
);
const OWNER = /['’]s$/;
const OFTEN = 2;

/** Those whom several events with no guests are "with". The most frequent come last. */
export function suggestedNamesIn(entries: readonly Entry[]): string[] {
  const isNameWord = remember(mayBeName);
  function nameAtStart(text: string): string[] {
    const words = text.replace(/[.!?:].*/, "").split(" ");
    const end = words.findIndex((word) => !isNameWord(word));
    const name = (end < 0 ? words : words.slice(0, end)).join(" ");
    return name.length < 2 || OWNER.test(name) ? [] : [name];
  }
  const inList = remember((list: string) => splitNames(list).flatMap(nameAtStart));
  const inTitle = remember((title: string) => [
    ...inList(LIST_AFTER_WITH.exec(title)?.[1] ?? ""),
    ...(title.match(NAME_BEFORE_WITH) ?? []).flatMap(nameAtStart),
  ]);

  const counts = new Map<string, number>();
  for (const { title, names: guests } of entries) {
    if (guests.length > 0) continue;
    for (const name of inTitle(title)) counts.set(name, (counts.get(name) ?? 0) + 1);
  }
  return [...counts]
    .filter(([, count]) => count >= OFTEN)
    .sort(([, a], [, b]) => a - b)
    .map(([name]) => name);
}
