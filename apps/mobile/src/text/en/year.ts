import { friendCount, meetupCount } from "./grammar";

export const year = {
  previous: "Previous year",
  next: "Next year",
  choose: (year: number): string => `${year}, choose a year`,
  pickYear: "Choose a year",
  pickMonth: "Choose a month",
  totals: (meetups: number, friends: number): string =>
    friends === 0 ? meetupCount(meetups) : `${meetupCount(meetups)} with ${friendCount(friends)}`,
  totalWith: (meetups: number, name: string): string =>
    `${meetups === 0 ? "No meetups" : meetupCount(meetups)} with ${name}`,
  newcomers: "New this year",
  month: (name: string, year: number, count: number): string =>
    `${name}, ${meetupCount(count)} in ${year}`,
};
