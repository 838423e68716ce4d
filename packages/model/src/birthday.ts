import { isArchived } from "./friend-list.ts";
import { groupBy } from "./group-by.ts";
import type { Friend } from "./records/friend.ts";
import type { FriendFace } from "./views.ts";
import { daysInMonth, yearOf, type DateKey, type MonthKey } from "./wall-time.ts";

type Born = Pick<Friend, "birthday" | "archivedAt">;
export type BirthdayFriend = FriendFace & Born;
export type Birthdays = ReadonlyMap<DateKey, readonly FriendFace[]>;

/** The day on which a friend's birthday is shown that year. Null if they have none, or are archived. */
export function birthdayIn(friend: Born, year: number): DateKey | null {
  if (friend.birthday === null || isArchived(friend)) return null;
  const isMissing = friend.birthday === "02-29" && daysInMonth(`${year}-02`) === 28;
  return `${year}-${isMissing ? "02-28" : friend.birthday}`;
}

export function birthdaysOfMonth(friends: readonly BirthdayFriend[], month: MonthKey): Birthdays {
  const dayOf = (friend: Born): DateKey => birthdayIn(friend, yearOf(month)) ?? "";
  return groupBy(
    friends.filter((friend) => dayOf(friend).startsWith(month)),
    dayOf,
  );
}
