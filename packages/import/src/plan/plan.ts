import type { Change, ImportKind, Mention, Omission } from "../entry.ts";
import type { Doubt } from "../titles/read-title.ts";
import { suggestedNamesIn } from "../titles/suggested-names.ts";
import type { ImportFile } from "./collect.ts";
import type { DiaryFacts } from "./facts.ts";
import { formerNamesIn } from "./former-names.ts";
import { gainsAnything, type Gains } from "./gains.ts";
import { createMeetupSorter, type Match, type Pair } from "./pairs.ts";
import { findPeople, type Choices, type Person } from "./people.ts";
import type { PlannedMeetup } from "./planned-meetup.ts";
import type { PlannedPurpose, PurposeWord } from "./purpose-words.ts";
import { choosePurposes } from "./purposes.ts";
import { createEntryRecaller, type Recalled } from "./recall.ts";

/** An entry with somebody ticked in it, which becomes a meetup if it is ticked itself. */
export interface Candidate extends Omit<PlannedMeetup, "purpose"> {
  /** For `Choices.entryTicks`. The occurrences of a series share one. */
  key: string;
  /** Why it starts unticked, if it does. */
  doubt: Doubt | null;
  isTicked: boolean;
}

export type Remark = Omission | Change;

/** What an import will add and change, and what it won't. */
export interface ImportPlan {
  kind: ImportKind;
  /** Everybody who can be ticked. */
  people: Person[];
  /** In the file's order, without the deleted. */
  candidates: Candidate[];
  /** They came in before, and their meetups were deleted. */
  deleted: Candidate[];
  pairs: Pair[];
  /** `MM-DD`, for each ticked person who has no birthday, and whose yearly one is in the file. */
  foundBirthdays: Map<Person, string>;
  /** Those of them that are ticked. */
  birthdays: Map<Person, string>;
  /** The new ones. */
  meetups: PlannedMeetup[];
  /** The entries that came in before, or are paired. */
  matches: Match[];
  /** One for each of the diary's meetups that changes. */
  updates: Gains[];
  /** Those who get a meetup or a birthday, each once. */
  friends: Person[];
  newPurposes: PlannedPurpose[];
  purposeWords: PurposeWord[];
  offeredPurposes: PlannedPurpose[];
  photoCount: number;
  remarks: Map<Remark, Mention[]>;
}

const wasDeleted = ({ earlier }: Pick<Recalled, "earlier">): boolean =>
  earlier !== null && !earlier.meetup;

/** Two entries may have become one meetup, in different imports. */
function updatesOf(matches: readonly Match[]): Gains[] {
  const updates = new Map<string, Gains>();
  for (const { gains } of matches) {
    if (!gainsAnything(gains)) continue;
    const first = updates.get(gains.meetup.id) ?? gains;
    updates.set(gains.meetup.id, {
      ...first,
      friends: [...new Set([...first.friends, ...gains.friends])],
    });
  }
  return [...updates.values()];
}

function totalsOf(
  meetups: readonly PlannedMeetup[],
  updates: readonly Gains[],
  birthdays: ReadonlyMap<Person, string>,
): Pick<ImportPlan, "friends" | "newPurposes" | "photoCount"> {
  const people = new Set<Person>();
  const newPurposes = new Set<PlannedPurpose>();
  for (const { friends, purpose } of [...meetups, ...updates]) {
    for (const person of friends) people.add(person);
    if (purpose?.id === null) newPurposes.add(purpose);
  }
  for (const person of birthdays.keys()) people.add(person);
  const withPhotos = [...meetups.map(({ entry }) => entry), ...updates];
  const photoCount = withPhotos.reduce((sum, { photos }) => sum + photos.length, 0);
  return { friends: [...people], newPurposes: [...newPurposes], photoCount };
}

/** The result is pure, and quick enough to run at every tick. */
export function createPlanner(
  file: ImportFile,
  diary: DiaryFacts,
): (choices: Choices) => ImportPlan {
  const titleNames = {
    former: formerNamesIn(file, diary.origins),
    suggested: file.kind === "calendar" ? suggestedNamesIn(file.entries) : [],
  };
  const recall = createEntryRecaller(file, diary);
  const sortMeetups = createMeetupSorter(file, diary);
  const haveBirthdays = new Set(diary.friends.flatMap(({ id, birthday }) => (birthday ? id : [])));

  return (choices) => {
    const { people, casts, birthdays: inFile } = findPeople(file, diary, titleNames, choices);
    const ticked = people.filter(({ isTicked }) => isTicked);
    const byIdentity = new Map(ticked.reverse().map((person) => [person.identity, person]));
    const asOne = (person: Person): Person => byIdentity.get(person.identity) ?? person;

    const remarks = new Map<Remark, Mention[]>();
    function note(remark: Remark, mention: Mention): void {
      if (!remarks.get(remark)?.push(mention)) remarks.set(remark, [mention]);
    }

    const arrivals = recall(casts);
    const candidates: Candidate[] = [];
    file.entries.forEach((entry, index) => {
      const cast = new Set<Person>();
      const { people: named = [], doubt = null } = casts[index] ?? {};
      for (const person of named) if (person.isTicked) cast.add(asOne(person));
      if (cast.size === 0 && !entry.friendsRemoved) return note("nobody", entry);
      const key = entry.series ?? entry.identity;
      const earlier = arrivals[index] ?? null;
      const isTicked = wasDeleted({ earlier })
        ? (choices.returns.get(entry.identity) ?? false)
        : (choices.entryTicks.get(key) ?? (doubt === null || earlier !== null));
      candidates.push({ key, entry, friends: [...cast], doubt, isTicked, earlier });
    });

    const wanted = candidates.filter(({ isTicked }) => isTicked);
    const { words, offered, purposeOf } = choosePurposes({
      file,
      entries: wanted.map(({ entry }) => entry),
      people,
      casts,
      origins: diary.origins,
      known: diary.purposes,
      chosen: choices.purposeChoices,
    });
    const { added, repeats, pairs } = sortMeetups(
      wanted.map(({ entry, friends, earlier }) => ({
        entry,
        friends,
        earlier,
        purpose: purposeOf(entry),
      })),
      choices.pairings,
    );
    const paired = pairs.filter(({ isPaired }) => isPaired);
    for (const { entry, gains } of repeats)
      note(gainsAnything(gains) ? "extended" : "alreadyHere", entry);
    for (const { entry } of [...added, ...paired])
      for (const change of entry.changes) note(change, entry);
    for (const entry of file.leftOut) note(entry.omission, entry);

    const found = [...inFile]
      .filter(([{ isTicked, identity }]) => isTicked && !haveBirthdays.has(identity))
      .map(([person, birthday]) => [asOne(person), birthday] as const);
    const birthdays = new Map(found.filter(([{ key }]) => choices.birthdayTicks.get(key) ?? true));
    const matches = [...repeats, ...paired];
    const updates = updatesOf(matches);
    return {
      kind: file.kind,
      people,
      candidates: candidates.filter((candidate) => !wasDeleted(candidate)),
      deleted: candidates.filter(wasDeleted),
      pairs,
      foundBirthdays: new Map(found),
      birthdays,
      meetups: added,
      matches,
      updates,
      ...totalsOf(added, updates, birthdays),
      purposeWords: words,
      offeredPurposes: offered,
      remarks,
    };
  };
}
