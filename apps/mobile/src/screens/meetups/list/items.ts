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

export function withMonthHeadings(meetups: readonly MeetupSummary[]): Item[] {
  return meetups.flatMap((meetup, index) => {
    const month = monthKeyOf(meetup.startAt);
    return meetups[index - 1]?.startAt.startsWith(month) ? [meetup] : [month, meetup];
  });
}

export const rowsOf = ({ above, below }: Stretch): Item[] =>
  withMonthHeadings([...[...above].reverse(), ...below]);
