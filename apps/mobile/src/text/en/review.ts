import type { RestoreSummary } from "@meetup/backup";
import { figure, photoCount, plural } from "./grammar";

/** The review of a restore, where the diary and the backup differ. */
export const review = {
  title: "Restore",
  heading: (date: string): string => `Backup of ${date}`,
  toAdd: { friends: "Friends to add", purposes: "Purposes to add", meetups: "Meetups to add" },
  differences: (count: number): string =>
    plural(count, "1 difference", `${figure(count)} differences`),
  pickHint: "Pick the version that you want. Only that one is kept in your diary.",
  keepAll: "Keep all mine",
  takeAll: "Take all from the backup",
  tally: ({ kept, taken, combined }: RestoreSummary): string =>
    `${figure(kept)} kept · ${figure(taken)} taken from the backup${combined > 0 ? ` · ${figure(combined)} combined` : ""}`,
  dropsPhotos: (count: number): string =>
    plural(
      count,
      "This deletes 1 of your photos.",
      `This deletes ${figure(count)} of your photos.`,
    ),

  sides: {
    diary: "In your diary",
    backup: "In the backup",
    combined: "Yours, with what it lacks put back",
    both: "Keep both",
  },
  keepsBoth: "They are two meetups. The backup's is added beside yours.",
  /** A version's name for a screen reader. */
  version: (side: string, details: readonly string[]): string => [side, ...details].join(", "),
  detail: (label: string, value: string): string => `${label}: ${value}`,
  kinds: { setting: "Setting", friend: "Friend", purpose: "Purpose" },
  meetupOn: (date: string): string => `Meetup · ${date}`,
  pairOn: (date: string): string => `Probably the same meetup · ${date}`,
  titles: { character: "My character", reminders: "Memo reminders", memories: "On this day" },

  namesake: {
    title: (name: string): string => `Is this the same ${name}?`,
    renamed: (theirs: string, ours: string): string => `Is the backup's ${theirs} your ${ours}?`,
    sides: { diary: "The same person", backup: "Two different people" },
    diary: "The backup's meetups go to the friend you have.",
    backup: "The backup's friend is added beside yours.",
  },

  labels: {
    when: "Date and time",
    place: "Place",
    purpose: "Purpose",
    friends: "Friends",
    memo: "Memo",
    note: "Note",
  },
  when: (date: string, time: string): string => `${date}, ${time}`,
  look: (name: string, color: string, face: string): string => `${name} (${color}, ${face})`,
  on: "On",
  off: "Off",
  remindsAfter: (isOn: boolean, hours: number): string =>
    `${isOn ? "On" : "Off"}, ${plural(hours, "1 hour", `${hours} hours`)} after a meetup`,
  archived: "Archived",
  notArchived: "Not archived",
  noMemo: "No memo",
  noNote: "No note",
  photos: (count: number): string => (count === 0 ? "No photos" : photoCount(count)),
  reordered: (count: number): string => `The same ${figure(count)} photos, in another order`,
  deletesPhotos: (count: number): string =>
    plural(
      count,
      "Taking this version deletes 1 photo that it lacks.",
      `Taking this version deletes ${figure(count)} photos that it lacks.`,
    ),
};
