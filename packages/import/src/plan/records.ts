import {
  dateKeyOf,
  NEW_FRIEND,
  NEW_MEETUP,
  remember,
  type Friend,
  type ImportWrite,
  type Meetup,
  type MeetupFriend,
  type Revision,
} from "@meetup/model";
import type { DiaryFacts } from "./facts.ts";
import { originsOf } from "./origins.ts";
import type { Person } from "./people.ts";
import type { ImportPlan } from "./plan.ts";
import type { PlannedMeetup } from "./planned-meetup.ts";
import type { PlannedPurpose } from "./purpose-words.ts";

/** Without photos, whose sizes are known only once they are resized. */
export interface ImportRecords extends ImportWrite {
  /** For each photo in the archive, the meetups that show it and its place there. */
  photoUses: Map<string, { meetupId: string; order: number }[]>;
}

interface Stamps {
  newId(): string;
  /** Epoch milliseconds. */
  now: number;
  firstSortOrder: number;
}

export function recordsOf(
  plan: ImportPlan,
  diary: DiaryFacts,
  { newId, now, firstSortOrder }: Stamps,
): ImportRecords {
  const friendIdOf = remember(
    ({ friendId }: Person) => friendId ?? newId(),
    ({ identity }) => identity,
  );
  const purposeIdOf = remember(({ id }: PlannedPurpose) => id ?? newId());
  const timestampAfter = remember((ms: number) => new Date(now + ms).toISOString());
  const updatedAt = timestampAfter(0);

  const birthdays = new Map(
    Array.from(plan.birthdays, ([person, day]) => [friendIdOf(person), day]),
  );
  const friends = plan.friends.flatMap((person): Friend[] => {
    const { name, number, look, friendId } = person;
    // Namesakes are numbered from the oldest, so the next import agrees with this one.
    const createdAt = timestampAfter(number ?? 0);
    const id = friendIdOf(person);
    const birthday = birthdays.get(id) ?? null;
    return friendId || !look
      ? []
      : [{ ...NEW_FRIEND, id, name, ...look, birthday, createdAt, updatedAt: createdAt }];
  });
  const changedFriends = diary.friends.flatMap((before): Revision<Friend>[] => {
    const birthday = birthdays.get(before.id);
    return birthday ? [{ before, after: { ...before, birthday, updatedAt } }] : [];
  });
  const purposes = plan.newPurposes.map((purpose, index) => ({
    id: purposeIdOf(purpose),
    label: purpose.label,
    builtIn: false,
    sortOrder: firstSortOrder + index,
  }));

  const meetupFriends: MeetupFriend[] = [];
  const photoUses: ImportRecords["photoUses"] = new Map();
  function attach(
    meetupId: string,
    cast: readonly Person[],
    photos: readonly string[],
    firstOrder: number,
  ): void {
    for (const person of cast) meetupFriends.push({ meetupId, friendId: friendIdOf(person) });
    photos.forEach((name, at) => {
      photoUses.set(name, [...(photoUses.get(name) ?? []), { meetupId, order: firstOrder + at }]);
    });
  }

  const countsByTime = new Map<string, number>();
  function newMeetup({ entry, friends: cast, purpose }: PlannedMeetup): Meetup {
    const { startAt, place, memo, photos } = entry;
    const id = newId();
    attach(id, cast, photos, 0);
    // Meetups at one time are shown in the order made, which should be the file's.
    const earlier = countsByTime.get(startAt) ?? 0;
    countsByTime.set(startAt, earlier + 1);
    const createdAt = timestampAfter(earlier);
    const purposeId = purposeIdOf(purpose);
    return {
      ...NEW_MEETUP,
      id,
      startAt,
      dateKey: dateKeyOf(startAt),
      place,
      purposeId,
      memo,
      createdAt,
      updatedAt: createdAt,
    };
  }
  const added = new Map(plan.meetups.map((planned) => [planned, newMeetup(planned)]));

  const changed = plan.updates.map(
    ({ meetup: before, fields, purpose, ...gained }): Revision<Meetup> => {
      attach(before.id, gained.friends, gained.photos, before.photoCount);
      const purposeId = purpose ? purposeIdOf(purpose) : before.purposeId;
      return { before, after: { ...before, ...fields, purposeId, updatedAt } };
    },
  );

  return {
    records: {
      friends,
      friendMerges: [],
      purposes,
      meetups: [...added.values()],
      meetupFriends,
      photos: [],
      origins: originsOf(plan, diary.origins, { added, changed, friendIdOf, purposeIdOf }),
    },
    changedMeetups: changed,
    changedFriends,
    photoUses,
  };
}
