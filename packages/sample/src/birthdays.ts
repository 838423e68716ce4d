import { addDays, groupBy, monthKeyOf, type DateKey, type DiaryRecords } from "@meetup/model";

/** Days from today to the birthdays of the first few friends. */
const DAYS_AHEAD = [9, 47, 110, 170, 230, 300];

/** Gives a few friends birthdays, one of them on a day of this month when they are met. */
export function withBirthdays(records: DiaryRecords, today: DateKey): DiaryRecords {
  const parties = groupBy(records.meetupFriends, ({ meetupId }) => meetupId);
  const thisMonth = records.meetups.filter(({ dateKey }) => dateKey.startsWith(monthKeyOf(today)));
  const party =
    thisMonth.find(({ id, dateKey }) => dateKey < today && parties.get(id)?.length === 1) ??
    thisMonth.at(-1);
  const celebrantId = party && parties.get(party.id)?.[0]?.friendId;

  const others = DAYS_AHEAD.map((days) => addDays(today, days));
  const friends = records.friends.map((friend) => {
    const day = friend.id === celebrantId ? party?.dateKey : others.shift();
    return { ...friend, birthday: day?.slice("YYYY-".length) ?? null };
  });
  return { ...records, friends };
}
