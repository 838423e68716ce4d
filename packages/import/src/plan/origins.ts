// What an import leaves for the next one to remember.

import type { Meetup, Origin, OriginIndex, Revision } from "@meetup/model";
import { originKeyOf } from "../namesakes.ts";
import { firstWordKeysOf } from "./former-names.ts";
import type { Person } from "./people.ts";
import type { ImportPlan } from "./plan.ts";
import type { PlannedMeetup } from "./planned-meetup.ts";
import type { PlannedPurpose } from "./purposes.ts";
import { photosKeyOf } from "./recall.ts";

interface Written {
  added: ReadonlyMap<PlannedMeetup, Meetup>;
  changed: readonly Revision<Meetup>[];
  friendIdOf(this: void, person: Person): string;
  purposeIdOf(this: void, purpose: PlannedPurpose): string;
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

  function noteEntry(
    { originKey, entry, friends }: PlannedMeetup,
    id: string,
    roughAsOf: string | null,
  ): void {
    const ids = new Set(friends.map(friendIdOf));
    for (const { recordId, friendIds } of known.recall("meetup", originKey)) {
      if (recordId === id && friendIds)
        for (const friendId of friendIds.split(",")) ids.add(friendId);
    }
    const friendIds = [...ids].sort().join();
    for (const origin of known.note("meetup", originKey, id))
      origins.push({ ...origin, friendIds, roughAsOf });
    if (entry.photos.length > 0) origins.push(...known.note("meetup", photosKeyOf(originKey), id));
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
