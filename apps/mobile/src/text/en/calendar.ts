import type { CastMember, MetDay } from "@meetup/model";
import { meetupCount, photoCount } from "./grammar";
import { meetups } from "./meetups";

export const calendar = {
  greetings: {
    first: "Log your first meetup!",
    quiet: "It's been quiet — time to see a friend?",
    nice: "Nice catch-ups this month.",
    social: "You've been social lately!",
    busy: "Busy month! Don't forget to rest.",
  },
  previousMonth: "Previous month",
  nextMonth: "Next month",
  today: "Today",
  showYear: (month: string): string => `${month}, show the year`,
  editMyCharacter: "Edit my character",
  day: (date: string, met: MetDay | undefined): string => {
    if (!met) return date;
    const names = met.faces.map((face) => face?.name ?? meetups.friendRemoved).join(", ");
    return met.faces[0] ? `${date}, with ${names}` : `${date}, ${names}`;
  },
  birthdayOf: (name: string): string => `${name}'s birthday`,
  photos: (count: number): string => photoCount(count),
  photosHint: "Shows them on their days",
  more: (count: number): string => `+${count}`,
  noCast: "Friends you meet this month gather here",
  planned: "planned",
  castMember: ({ friend, count, hasPlanned }: CastMember): string =>
    `${friend.name}, ${count === 0 && hasPlanned ? "planned" : meetupCount(count)}`,
  spotlightHint: "Highlights their days",
  previousDay: "Previous day",
  nextDay: "Next day",
  dayCount: (count: number): string => meetupCount(count),
  emptyDay: "No meetups this day",
  addHere: "Add meetup here",
};
