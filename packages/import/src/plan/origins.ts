// What an import leaves for the next one to remember.

import { saltOf, type Meetup, type Origin, type OriginIndex, type Revision } from "@meetup/model";
import type { ImportKind } from "../entry.ts";
import { originKeyOf } from "../namesakes.ts";
import { firstWordKeysOf } from "./former-names.ts";
import { writeGist } from "./gist.ts";
import type { Person } from "./people.ts";
import type { ImportPlan } from "./plan.ts";
import type { PlannedMeetup } from "./planned-meetup.ts";
import type { PlannedPurpose } from "./purpose-words.ts";
import { broughtPhotos, photosKeyOf } from "./recall.ts";
import { arrivalKeyOf, arrivalsAt } from "./same-entries.ts";

interface Written {
  added: ReadonlyMap<PlannedMeetup, Meetup>;
  changed: readonly Revision<Meetup>[];
  friendIdOf(this: void, person: Person): string;
  purposeIdOf(this: void, purpose: PlannedPurpose): string;
}

/** An edited entry is remembered beside its earlier version, so that either file is known again. */
function createEntryNoter(
  kind: ImportKind,
  known: OriginIndex,
): (planned: PlannedMeetup, recordId: string) => Origin[] {
  const counts = new Map<string, number>();
  return ({ entry, earlier }, recordId) => {
    const { idInFile, identity, startAt } = entry;
    if (idInFile !== null) return known.note("meetup", identity, recordId);
    const gistFor = (origin: Origin): string => writeGist(kind, entry, saltOf(origin));
    if (earlier && earlier.origin.gist === gistFor(earlier.origin)) {
      return [{ ...earlier.origin, recordId }];
    }
    const number = counts.get(startAt) ?? arrivalsAt(known, kind, startAt).length;
    counts.set(startAt, number + 1);
    return known
      .note("meetup", arrivalKeyOf(kind, startAt, number), recordId)
      .map((origin) => ({ ...origin, gist: gistFor(origin) }));
  };
}

export function originsOf(
  plan: ImportPlan,
  known: OriginIndex,
  { added, changed, friendIdOf, purposeIdOf }: Written,
): Origin[] {
  const origins: Origin[] = [];
  const met = new Set(plan.friends.map(({ identity }) => identity));
  for (const person of plan.people) {
    if (!person.isTicked || !(person.friendId || met.has(person.identity))) continue;
    for (const key of [originKeyOf(person), ...firstWordKeysOf(person.written)]) {
      origins.push(...known.note("friend", key, friendIdOf(person)));
    }
  }
  const newPurposes = new Set(plan.newPurposes);
  for (const { key, purpose } of plan.purposeWords) {
    if (purpose && (purpose.id || newPurposes.has(purpose))) {
      origins.push(...known.note("purpose", key, purposeIdOf(purpose)));
    }
  }

  const originsFor = createEntryNoter(plan.kind, known);
  function noteEntry(planned: PlannedMeetup, id: string, roughAsOf: string | null): void {
    const { entry, friends, earlier } = planned;
    const before = earlier?.origin.recordId === id ? earlier.origin : undefined;
    const ids = new Set(friends.map(friendIdOf));
    if (before?.friendIds) for (const friendId of before.friendIds.split(",")) ids.add(friendId);
    const friendIds = [...ids].sort().join();
    const hasPhotos = entry.photos.length > 0 || (before && broughtPhotos(known, before));
    for (const origin of originsFor(planned, id)) {
      origins.push({ ...origin, friendIds, roughAsOf });
      if (hasPhotos) origins.push(...known.note("meetup", photosKeyOf(origin), id));
    }
  }
  for (const [planned, { id, updatedAt }] of added) {
    noteEntry(planned, id, planned.entry.hasExactTime ? null : updatedAt);
  }
  const latest = new Map(changed.map(({ after }) => [after.id, after]));
  for (const match of plan.matches) {
    const { meetup, staysRough } = match.gains;
    // A gain is no edit, so a rough time stays open to a calendar's.
    noteEntry(match, meetup.id, staysRough ? (latest.get(meetup.id) ?? meetup).updatedAt : null);
  }
  return origins;
}
