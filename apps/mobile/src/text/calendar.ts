import type { CastMember, Greeting, MetDay } from "@meetup/model";
import { commonText } from "./common";
import { meetupText } from "./meetups";

export const greetingText: Record<Greeting, string> = {
  first: "Log your first meetup!",
  quiet: "It's been quiet — time to see a friend?",
  nice: "Nice catch-ups this month.",
  social: "You've been social lately!",
  busy: "Busy month! Don't forget to rest.",
};

export const calendarText = {
  previousMonth: "Previous month",
  nextMonth: "Next month",
  today: "Today",
  showYear: (month: string): string => `${month}, show the year`,
  editMyCharacter: "Edit my character",
  day: (date: string, met: MetDay | undefined): string => {
    if (!met) return date;
    const names = met.faces.map((face) => face?.name ?? meetupText.friendRemoved).join(", ");
    return met.faces[0] ? `${date}, with ${names}` : `${date}, ${names}`;
  },
  more: (count: number): string => `+${count}`,
  noCast: "Friends you meet this month gather here",
  planned: "planned",
  castMember: ({ friend, count, hasPlanned }: CastMember): string =>
    `${friend.name}, ${count === 0 && hasPlanned ? "planned" : commonText.meetupCount(count)}`,
  spotlightHint: "Highlights their days",
  emptyDay: "No meetups this day",
  addHere: "Add meetup here",
  close: "Close",
} as const;

export const yearText = {
  previous: "Previous year",
  next: "Next year",
  choose: (year: number): string => `${year}, choose a year`,
  month: (name: string, year: number, count: number): string =>
    `${name}, ${commonText.meetupCount(count)} in ${year}`,
} as const;
