import { monthKeyOf, type MeetupSummary, type MonthKey } from "@meetup/model";
import type { ReactElement } from "react";
import type { Stretch } from "../../../state/queries/meetup-pages";

/** A row, a month's heading, or an element with a key of its own that stands among them. */
export type Item = MeetupSummary | MonthKey | ReactElement;

export const isMonth = (item: Item): item is MonthKey => typeof item === "string";
export const isMeetup = (item: Item): item is MeetupSummary => !isMonth(item) && "startAt" in item;

export function keyOf(item: Item): string {
  return isMonth(item) ? item : isMeetup(item) ? item.id : String(item.key);
}

export function kindOf(item: Item): string {
  return isMonth(item) ? "month" : isMeetup(item) ? "meetup" : keyOf(item);
}

/** The place just past the last meetup that passes, or the top if none does. */
export function indexAfter(
  items: readonly Item[],
  passes: (meetup: MeetupSummary) => boolean,
): number {
  return items.reduce<number>(
    (found, item, at) => (isMeetup(item) && passes(item) ? at + 1 : found),
    0,
  );
}

export function withMonthHeadings({ above, below }: Stretch): Item[] {
  return [...[...above].reverse(), ...below].flatMap((meetup, index, meetups) => {
    const month = monthKeyOf(meetup.startAt);
    return meetups[index - 1]?.startAt.startsWith(month) ? [meetup] : [month, meetup];
  });
}
