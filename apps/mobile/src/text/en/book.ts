import { friendCount, meetupCount } from "./grammar";

/** The readable files in a backup. */
export const book = {
  title: (name: string): string => `${name}'s diary`,
  unnamedTitle: "My diary",
  totals: (meetups: number, friends: number): string =>
    `${meetupCount(meetups)} with ${friendCount(friends)}`,
  meetupCount,
  madeOn: (date: string): string => `From Friend Meetup Log, ${date}`,
  years: "Years",
  /** Of `meetups.csv`. Each must also be in packages/import/src/vocabulary.ts. */
  headings: {
    date: "Date",
    time: "Time",
    friends: "Friends",
    place: "Place",
    purpose: "Purpose",
    memo: "Memo",
  },
};
