import { addDays, groupBy, type DateKey, type DiaryRecords, type Friend } from "@meetup/model";
import type { Random } from "./random.ts";

interface Story {
  note?: string;
  /** Their meetups since then, and their plans, go to somebody else. */
  unseenDays?: number;
  isArchived?: boolean;
}

const STORIES: Record<string, Story> = {
  Mina: { note: "Ask how the interview went. No coriander." },
  Joon: { note: "Still has my tent.\n\nTraining for a half marathon in May." },
  Theo: { note: "The baby is due in spring.", unseenDays: 63 },
  Yuki: { unseenDays: 150 },
  Omar: { note: "Moved to Lisbon.", unseenDays: 300, isArchived: true },
};

/** Gives a long diary notes, friends who have drifted, one who is archived, and a merge. */
export function withStories(records: DiaryRecords, random: Random, today: DateKey): DiaryRecords {
  const friends = records.friends.map((friend): Friend => {
    const { note = "", isArchived } = STORIES[friend.name] ?? {};
    return { ...friend, note, archivedAt: isArchived ? friend.createdAt : null };
  });
  const lastDays = new Map<string, DateKey>();
  for (const { id, name } of friends) {
    const unseenDays = STORIES[name]?.unseenDays;
    if (unseenDays) lastDays.set(id, addDays(today, -unseenDays));
  }

  const standIns = friends.map(({ id }) => id).filter((id) => !lastDays.has(id));
  const parties = groupBy(records.meetupFriends, ({ meetupId }) => meetupId);
  const meetupFriends = records.meetups.flatMap(({ id: meetupId, dateKey }, index) => {
    const party = new Set(parties.get(meetupId)?.map(({ friendId }) => friendId));
    for (const [friendId, lastDay] of lastDays) {
      if (dateKey <= lastDay || !party.delete(friendId)) continue;
      const free = standIns.filter((id) => !party.has(id));
      party.add(free[index % free.length] ?? friendId);
    }
    return [...party].map((friendId) => ({ meetupId, friendId }));
  });

  const friendMerges = friends.slice(1, 2).map(({ id }) => ({ friendId: random.id(), intoId: id }));
  return { ...records, friends, friendMerges, meetupFriends };
}
