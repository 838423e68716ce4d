import { figure, listOf, plural } from "./grammar";

export const list = {
  empty: "No meetups yet",
  noMatch: "No meetups match your search",
  nothingHas: (words: readonly string[]): string =>
    `Nothing was found for ${listOf(words.map((word) => `“${word}”`))}`,
  noNameOrNote: "No friend has that in their name or note",
  matches: (count: number): string =>
    plural(count, "1 meetup matches", `${figure(count)} meetups match`),
  savedButHidden: "Meetup saved. Your search hides it.",
  openSaved: "Open",
  searchHint: "Place, memo, friend or month",
  clearSearch: "Clear search",
  order: { newest: "Newest first", oldest: "Oldest first" },
  jump: (month: string): string => `${month}, choose a month`,
  comingUp: "Coming up",
  comingUpName: (count: number): string =>
    `Coming up, ${plural(count, "1 plan", `${figure(count)} plans`)}`,
  yearsAgo: (years: number): string =>
    plural(years, "1 year ago today", `${years} years ago today`),
  hideMemory: "Hide for today",
};
