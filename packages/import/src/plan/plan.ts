import { nameKey, remember, type Friend, type TakenLook, type WallTime } from "@meetup/model";
import type { Change, Mention, Omission } from "../entry.ts";
import type { Doubt } from "../titles/read-title.ts";
import type { CollectedEntry, ImportFile } from "./collect.ts";
import { findPeople, type Choices, type Person } from "./people.ts";
import {
  choosePurposes,
  type KnownPurpose,
  type PlannedPurpose,
  type PurposeWord,
} from "./purposes.ts";

/** What planning needs to know of the diary. */
export interface DiaryFacts {
  friends: readonly Friend[];
  /** The characters of the owner and the friends, with how often each friend was met. */
  takenLooks?: readonly TakenLook[];
  purposes: readonly KnownPurpose[];
  /** Those within the file's span are enough. */
  meetups: readonly { startAt: WallTime; friendIds: readonly string[] }[];
}

export interface PlannedMeetup {
  entry: CollectedEntry;
  friends: Person[];
  purpose: PlannedPurpose;
}

/** An entry with somebody ticked in it, which becomes a meetup if it is ticked itself. */
export interface Candidate {
  /** For `Choices.entryTicks`. The occurrences of a series share one. */
  key: string;
  entry: CollectedEntry;
  friends: Person[];
  /** Why it starts unticked, if it does. */
  doubt: Doubt | null;
  isTicked: boolean;
}

export type Remark = Omission | Change;

/** What an import will add, and what it won't. */
export interface ImportPlan {
  /** Everybody who can be ticked. */
  people: Person[];
  /** In the file's order. */
  candidates: Candidate[];
  /** `MM-DD`, for each ticked person whose yearly birthday is in the file. */
  foundBirthdays: Map<Person, string>;
  /** Those of them that are ticked. */
  birthdays: Map<Person, string>;
  meetups: PlannedMeetup[];
  /** Those in the meetups, each once. */
  friends: Person[];
  newPurposes: PlannedPurpose[];
  purposeWords: PurposeWord[];
  offeredPurposes: PlannedPurpose[];
  photoCount: number;
  remarks: Map<Remark, Mention[]>;
}

// By name, as most files can't tell namesakes apart.
const signatureOf = (startAt: WallTime, nameKeys: readonly string[]): string =>
  `${startAt}\n${[...new Set(nameKeys)].sort().join("\n")}`;

function signaturesOf({ friends, meetups }: DiaryFacts): Set<string> {
  const nameKeys = new Map(friends.map(({ id, name }) => [id, nameKey(name)]));
  return new Set(
    meetups.map(({ startAt, friendIds }) =>
      signatureOf(
        startAt,
        friendIds.map((id) => nameKeys.get(id) ?? id),
      ),
    ),
  );
}

/** Pure, and quick enough to run at every tick. */
export function planImport(file: ImportFile, diary: DiaryFacts, choices: Choices): ImportPlan {
  const { people, casts, birthdays } = findPeople(file, diary.friends, choices, diary.takenLooks);
  const ticked = people.filter(({ isTicked }) => isTicked);
  const byIdentity = new Map([...ticked].reverse().map((person) => [person.identity, person]));
  const keyOf = remember(({ name }: Person) => nameKey(name));
  const inDiary = signaturesOf(diary);

  const remarks = new Map<Remark, Mention[]>();
  function note(remark: Remark, mention: Mention): void {
    if (!remarks.get(remark)?.push(mention)) remarks.set(remark, [mention]);
  }
  const candidates: Candidate[] = [];
  const meetups: PlannedMeetup[] = [];
  const friends = new Set<Person>();
  const purposes = new Set<PlannedPurpose>();
  let photoCount = 0;

  file.entries.forEach((entry, index) => {
    const cast = new Set<Person>();
    const { people: named = [], doubt = null } = casts[index] ?? {};
    for (const person of named) {
      if (person.isTicked) cast.add(byIdentity.get(person.identity) ?? person);
    }
    if (cast.size === 0 && !entry.friendsRemoved) return note("nobody", entry);
    const key = entry.series ?? entry.identity;
    const isTicked = choices.entryTicks.get(key) ?? doubt === null;
    const candidate = { key, entry, friends: [...cast], doubt, isTicked };
    candidates.push(candidate);
  });

  const wanted = candidates.filter(({ isTicked }) => isTicked);
  const { words, offered, purposeOf } = choosePurposes({
    file,
    entries: wanted.map(({ entry }) => entry),
    people,
    known: diary.purposes,
    chosen: choices.purposeChoices,
  });
  wanted.forEach(({ entry, friends: cast }) => {
    const meetup = { entry, friends: cast, purpose: purposeOf(entry) };
    if (inDiary.size > 0 && inDiary.has(signatureOf(entry.startAt, meetup.friends.map(keyOf)))) {
      return note("alreadyHere", entry);
    }
    meetups.push(meetup);
    for (const person of cast) friends.add(person);
    purposes.add(meetup.purpose);
    photoCount += entry.photos.length;
    for (const change of entry.changes) note(change, entry);
  });
  for (const entry of file.leftOut) note(entry.omission, entry);

  const found = [...birthdays].filter(([{ isTicked }]) => isTicked);
  const newPurposes = [...purposes].filter(({ id }) => id === null);
  return {
    people,
    candidates,
    foundBirthdays: new Map(found),
    birthdays: new Map(found.filter(([{ key }]) => choices.birthdayTicks.get(key) ?? true)),
    meetups,
    friends: [...friends],
    newPurposes,
    purposeWords: words,
    offeredPurposes: offered,
    photoCount,
    remarks,
  };
}
