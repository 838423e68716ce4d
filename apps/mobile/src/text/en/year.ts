import { meetupCount } from "./grammar";

export const year = {
  previous: "Previous year",
  next: "Next year",
  choose: (year: number): string => `${year}, choose a year`,
  pickYear: "Choose a year",
  pickMonth: "Choose a month",
  month: (name: string, year: number, count: number): string =>
    `${name}, ${meetupCount(count)} in ${year}`,
};
