import {
  dateKeyOf,
  NEW_FRIEND,
  NEW_MEETUP,
  remember,
  type DiaryRecords,
  type Friend,
  type Meetup,
  type MeetupFriend,
} from "@meetup/model";
import type { Person } from "./people.ts";
import type { ImportPlan } from "./plan.ts";
import type { PlannedPurpose } from "./purposes.ts";

export interface ImportRecords {
  /** Without photos, whose sizes are known only once they are resized. */
  records: DiaryRecords;
  /** For each photo in the archive, the meetups that show it and its place there. */
  photoUses: Map<string, { meetupId: string; order: number }[]>;
}

interface Stamps {
  newId(): string;
  /** Epoch milliseconds. */
  now: number;
  firstSortOrder: number;
}

export function recordsOf(plan: ImportPlan, { newId, now, firstSortOrder }: Stamps): ImportRecords {
  const friendIdOf = remember(({ friendId }: Person) => friendId ?? newId());
  const purposeIdOf = remember(({ id }: PlannedPurpose) => id ?? newId());
  const timestampAfter = remember((ms: number) => new Date(now + ms).toISOString());

  const friends = plan.friends.flatMap((person): Friend[] => {
    const { name, number, look, friendId } = person;
    // Namesakes are numbered from the oldest, so the next import agrees with this one.
    const createdAt = timestampAfter(number ?? 0);
    return friendId || !look
      ? []
      : [{ ...NEW_FRIEND, id: friendIdOf(person), name, ...look, createdAt, updatedAt: createdAt }];
  });
  const purposes = plan.newPurposes.map((purpose, index) => ({
    id: purposeIdOf(purpose),
    label: purpose.label,
    builtIn: false,
    sortOrder: firstSortOrder + index,
  }));

  const meetupFriends: MeetupFriend[] = [];
  const photoUses: ImportRecords["photoUses"] = new Map();
  const countsByTime = new Map<string, number>();
  const meetups = plan.meetups.map(({ entry, friends: cast, purpose }): Meetup => {
    const { startAt, place, memo, photos } = entry;
    const id = newId();
    for (const person of cast) meetupFriends.push({ meetupId: id, friendId: friendIdOf(person) });
    photos.forEach((name, order) => {
      photoUses.set(name, [...(photoUses.get(name) ?? []), { meetupId: id, order }]);
    });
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
  });

  return {
    records: {
      friends,
      friendMerges: [],
      purposes,
      meetups,
      meetupFriends,
      photos: [],
      origins: [],
    },
    photoUses,
  };
}
