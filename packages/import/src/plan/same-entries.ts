// Which entries came in before, for those that have no id. An import and a restore both ask.

import { groupBy, saltOf, type Origin, type OriginIndex } from "@meetup/model";
import type { ImportKind } from "../entry.ts";
import { wordsOf } from "../words.ts";
import { checksumOf, readGist, writeGist, type Said } from "./gist.ts";

interface Remembered {
  origins: OriginIndex;
  /** The diary's, by id. */
  meetups: ReadonlyMap<string, { memo: string }>;
}

// Each is compared with each, so at a time that holds more only the unchanged ones are found.
const MOST_COMPARED = 100;
const KEPT_IN_AN_EDIT = 0.75;

/** The entries of one source, day and time are numbered in the order in which they came in. */
export const arrivalKeyOf = (kind: ImportKind, startAt: string, number: number): string =>
  `${kind}\n${startAt}\n${number}`;

/** By their numbers. A restore can bring a second origin with the same number. */
export function arrivalsAt(origins: OriginIndex, kind: ImportKind, startAt: string): Origin[][] {
  const arrivals: Origin[][] = [];
  for (;;) {
    const found = origins.recall("meetup", arrivalKeyOf(kind, startAt, arrivals.length));
    if (found.length === 0) return arrivals;
    arrivals.push(found);
  }
}

function isEditOf(one: string, another: string): boolean {
  const [ours, theirs] = [new Set(wordsOf(one)), new Set(wordsOf(another))];
  const shared = [...ours].filter((word) => theirs.has(word)).length;
  return shared > Math.min(ours.size, theirs.size) * KEPT_IN_AN_EDIT;
}

/** The higher, the likelier that the entry is the origin's, edited. 0 if it says something else. */
function likeness(kind: ImportKind, entry: Said, origin: Origin, memoHere?: string): number {
  const salt = saltOf(origin);
  const [now, then] = [readGist(writeGist(kind, entry, salt)), readGist(origin.gist)];
  /** 1 if they agree, -1 if they disagree, and 0 if either is blank. */
  const vote = (part: keyof typeof now): number =>
    now[part] && then[part] ? (now[part] === then[part] ? 1 : -1) : 0;
  const [place, label, memo] = [vote("place"), vote("label"), vote("memo")];
  const hasSameNames = now.names === then.names;
  const hasSameDetails = now.place === then.place && now.label === then.label;

  if (place < 0 || label < 0) {
    const isOneCorrection = hasSameNames && memo > 0 && (place >= 0 || label >= 0);
    return isOneCorrection ? 1 : 0;
  }
  const keepsWords = memo > 0 || (memo < 0 && isEditOf(entry.memo, memoHere ?? ""));
  if (memo < 0 && !keepsWords) {
    // Once the memo is rewritten or deleted, the earlier words are gone and the rest must decide.
    const areWordsGone = checksumOf(entry, salt, memoHere ?? "") !== then.memo;
    const isRestEnough =
      kind === "daylio" || memoHere === undefined || (areWordsGone && place + label > 0);
    if (!(hasSameNames && hasSameDetails && isRestEnough)) return 0;
  }
  const saysTheSame = keepsWords || place > 0 || (hasSameDetails && now.memo === then.memo);
  if (!hasSameNames && !saysTheSame && kind !== "daylio") return 0;
  return 2 + place + label + Number(hasSameNames) + (keepsWords ? 4 : 0);
}

/**
 * One to one: first the entries that say just what they said before, then the edited ones, most
 * alike first. Their order only breaks ties. An edited one must also pass `hasItsPeople`.
 */
export function createEntryMatcher<Entry extends Said>(
  kind: ImportKind,
  entries: readonly Entry[],
  { origins, meetups }: Remembered,
): (hasItsPeople: (entry: Entry, origin: Origin) => boolean) => Map<Entry, Origin> {
  const unchanged = new Map<Entry, Origin>();
  const edits: { entry: Entry; origin: Origin; score: number }[] = [];
  const isHere = ({ recordId }: Origin): number => Number(meetups.has(recordId));

  function compare(group: readonly Entry[], earlier: readonly Origin[]): void {
    const taken = new Set<string>();
    const byGist = groupBy(earlier, (origin) => saltOf(origin) + origin.gist);
    const salts = [...new Set(earlier.map(saltOf))];
    for (const entry of group) {
      const [origin] = salts
        .flatMap((salt) => byGist.get(salt + writeGist(kind, entry, salt))?.shift() ?? [])
        .sort((a, b) => isHere(b) - isHere(a));
      if (!origin) continue;
      unchanged.set(entry, origin);
      taken.add(origin.recordId);
    }
    // The latest version of an entry comes first.
    const free = earlier.filter(({ recordId }) => !taken.has(recordId)).reverse();
    for (const entry of group
      .filter((each) => !unchanged.has(each))
      .slice(0, MOST_COMPARED)
      .reverse()) {
      for (const origin of free.slice(0, MOST_COMPARED)) {
        const score = likeness(kind, entry, origin, meetups.get(origin.recordId)?.memo);
        if (score > 0) edits.push({ entry, origin, score });
      }
    }
  }
  if (origins.all.length > 0) {
    for (const [startAt, group] of groupBy(entries, (entry) => entry.startAt)) {
      const earlier = arrivalsAt(origins, kind, startAt).flat();
      if (earlier.length > 0) compare(group, earlier);
    }
  }
  edits.sort((a, b) => b.score - a.score || isHere(b.origin) - isHere(a.origin));

  return (hasItsPeople) => {
    const found = new Map(unchanged);
    const taken = new Set<string>();
    for (const { entry, origin } of edits) {
      if (found.has(entry) || taken.has(origin.recordId) || !hasItsPeople(entry, origin)) continue;
      found.set(entry, origin);
      taken.add(origin.recordId);
    }
    return found;
  };
}
