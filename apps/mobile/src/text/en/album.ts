import { figure, photoCount } from "./grammar";

export const album = {
  heading: "Photos",
  all: (count: number): string => `All ${figure(count)}`,
  allName: (count: number): string => `All ${photoCount(count)}`,
  ofFriend: (name: string): string => `Photos with ${name}`,
  ofYear: (year: number): string => `Photos of ${year}`,
  ofYearWith: (year: number, name: string): string => `${year} with ${name}`,
  /** `index` counts from 0. */
  open: (index: number, title: string, day: string): string =>
    `Open photo ${index + 1}, ${title}, ${day}`,
  captionHint: "Opens this meetup",
  empty: "No photos",
};
