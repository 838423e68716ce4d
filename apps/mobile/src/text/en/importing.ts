import type { Doubt, ImportKind, ImportProblem, Remark } from "@meetup/import";
import { PHOTO_LIMIT, TEXT_LIMITS } from "@meetup/model";
import { figure, listOf, meetupCount, photoCount, plural } from "./grammar";

const entries = (count: number): string => plural(count, "1 entry", `${figure(count)} entries`);
const events = (count: number): string => plural(count, "1 event", `${figure(count)} events`);
const entriesHave = (count: number): string =>
  plural(count, "1 entry has", `${figure(count)} entries have`);
const andLeftOut = (count: number): string => plural(count, "and is left out", "and are left out");

const SOURCES: Record<ImportKind, string> = {
  spreadsheet: "Spreadsheet",
  daylio: "Daylio",
  calendar: "Calendar",
};
const SAVE_AS_CSV = "In your spreadsheet app, choose Save As or Export, and then CSV UTF-8.";

const REFUSALS: Record<Exclude<ImportProblem["cause"], "strayQuote">, string> = {
  unknown:
    "Choose a spreadsheet saved as CSV with columns for the date and friends, an export from Daylio, or a calendar's .ics file.",
  media: "It is a picture, a video or a PDF. Import reads Daylio, spreadsheets and calendars.",
  empty: "There are no entries in it.",
  notUtf8: `It isn't UTF-8 text. ${SAVE_AS_CSV}`,
  workbook: `It is a workbook, such as Excel's. ${SAVE_AS_CSV}`,
  needsUnzipping: "It is a ZIP with several files in it. Unzip it, then choose the table you want.",
  damaged: "It is damaged, cut short or locked with a password. Export it again.",
  unreadable: "It couldn't be read. Copy it to this device, then try again.",
  tooLarge:
    "It holds more than an import can take, which is 50 MB of text. Split it into smaller files.",
  tooManyEntries:
    "It has more than 100,000 entries, counting each repeat of an event. Split it into smaller files.",
};

const remarks: Record<Remark, (count: number) => string> = {
  nobody: (n) => `${entriesHave(n)} nobody in ${plural(n, "it", "them")} ${andLeftOut(n)}`,
  alreadyHere: (n) => `${entries(n)} ${plural(n, "is", "are")} already in your diary`,
  extended: (n) =>
    `${entries(n)} came in before, and ${plural(n, "gains", "gain")} people, photos or details`,
  noDate: (n) => `${entriesHave(n)} no date that can be read ${andLeftOut(n)}`,
  noYear: (n) => `${entriesHave(n)} a date with no year ${andLeftOut(n)}`,
  birthday: (n) =>
    `${entries(n)} ${plural(n, "is a birthday, not a meetup", "are birthdays, not meetups")}`,
  revised: (n) => `${entriesHave(n)} a newer version in the file ${andLeftOut(n)}`,
  extraCells: (n) => `${entriesHave(n)} more cells than there are columns ${andLeftOut(n)}`,
  cancelled: (n) => `${entries(n)} ${plural(n, "was", "were")} cancelled ${andLeftOut(n)}`,
  declined: (n) => `${entries(n)} ${plural(n, "was", "were")} declined by you ${andLeftOut(n)}`,
  notYetBegun: (n) =>
    `${entries(n)} ${plural(n, "repeats", "repeat")} only after today ${andLeftOut(n)}`,
  unreadable: (n) => `${entries(n)} couldn't be read ${andLeftOut(n)}`,
  unreadTime: (n) => `${entriesHave(n)} a time that can't be read, so 6 in the evening is used`,
  unreadRule: (n) =>
    `${entries(n)} ${plural(n, "repeats", "repeat")} in a way that can't be followed, so only the first day is used`,
  longPlace: (n) => `${entriesHave(n)} a long place, which is shortened and kept whole in the memo`,
  longMemo: (n) => `${entriesHave(n)} a memo that is shortened to ${TEXT_LIMITS.memo} characters`,
  longLabel: (n) =>
    `${entriesHave(n)} a purpose of more than ${TEXT_LIMITS.label} characters, which goes into the memo`,
  manyPhotos: (n) => `${entriesHave(n)} more than ${PHOTO_LIMIT} photos, and the rest are left out`,
  missingPhoto: (n) => `${entriesHave(n)} a photo that isn't in the file`,
};

const DOUBTS: Record<Exclude<Doubt, "commonWord">, string> = {
  call: "a call",
  errand: "an errand",
  cancelled: "cancelled",
  birthday: "a birthday",
  unsure: "did you meet?",
};
const WORDS: Record<ImportKind, string> = {
  spreadsheet: "labels",
  daylio: "activities",
  calendar: "words",
};

export const importing = {
  title: "Import",
  sources: "Import reads Daylio, spreadsheets and calendars.",
  opening:
    "Bring in meetups that you kept somewhere else. You check them before anything is added.",
  kinds: SOURCES,
  howToGet: {
    daylio:
      "In Daylio, open More, then Export Entries, and choose CSV. To bring photos too, export a backup file from Backup & Restore.",
    calendar:
      "On a computer, export an .ics file. Google Calendar has Import & export in its settings, and Apple's Calendar has Export in its File menu.",
    spreadsheet: "It needs a column for the date and one for the friends. Save it as CSV UTF-8.",
  },
  choose: "Choose a file",
  reading: "Reading the file…",
  writing: "Importing…",
  keepOpen: "Nothing is added until all of it is in.",
  refused: "This file can't be imported",
  refusal: (problem: ImportProblem): string =>
    problem.cause === "strayQuote"
      ? `Row ${problem.row} has a quotation mark that is never closed. Remove it, or save the file again from a spreadsheet app.`
      : REFUSALS[problem.cause],
  chooseAnother: "Choose another file",

  /** `years` are the first and the last, or the only one. */
  source: (kind: ImportKind, count: number, years: readonly number[]): string =>
    [SOURCES[kind], (kind === "calendar" ? events : entries)(count), years.join(" to ")]
      .filter(Boolean)
      .join(" · "),
  questions: {
    spreadsheet: "Who was there?",
    daylio: "Which of these are people?",
    calendar: "Who did you meet?",
  },
  hints: {
    spreadsheet: "Each row with one of them becomes a meetup.",
    daylio: "Each entry with one of them becomes a meetup.",
    calendar: "Each event that reads as meeting one of them becomes a meetup.",
  },
  people: "People",
  others: { spreadsheet: "Others", daylio: "Other activities", calendar: "Guests" },
  namesInTitles: "Names in titles",
  likelyNames: "Likely names",
  showAll: (count: number): string => `Show all ${figure(count)}`,
  activities: "Activities",
  all: "All",
  none: "None",
  allOf: (group: string): string => `All of ${group}`,
  noneOf: (group: string): string => `None of ${group}`,
  person: (name: string, count: number): string => `${name}, ${entries(count)}`,
  name: "Name",
  addName: "Add name",
  longNames: `A name can have ${TEXT_LIMITS.name} characters, so these are shortened.`,
  nameFor: (written: string): string => `Name for ${written}`,

  whichDay: (cell: string): string => `Which day is ${cell}?`,
  dayRequired: "Choose the day, so that every date is read the same way",
  columns: "Columns",
  columnsRead: (read: readonly string[], unread: readonly string[]): string =>
    [
      read.length > 0 && `Reading ${listOf(read)}.`,
      unread.length > 0 && `Leaving out ${listOf(unread)}.`,
    ]
      .filter(Boolean)
      .join(" "),
  column: (position: number): string => `Column ${position}`,
  takenAs: (heading: string, role: string): string => `${heading} → ${role}`,
  unused: "Leave out",

  next: "Next",
  done: "Done",
  change: "Change",
  peopleCount: (count: number): string => plural(count, "1 person", `${figure(count)} people`),
  purposeCount: (count: number): string => plural(count, "1 purpose", `${figure(count)} purposes`),
  nobodyTicked: "Tick somebody first.",

  whatDone: "What did you do?",
  whatDoneHints: {
    spreadsheet: "Choose the purpose that each label stands for.",
    daylio: "An entry with several of these gets the one listed first.",
    calendar: "The first of these in an event is its purpose.",
  },
  meetupCount,
  noPurpose: "Not a purpose",
  newPurpose: (label: string): string => `New: ${label}`,
  allWords: (kind: ImportKind, count: number): string => `All ${figure(count)} ${WORDS[kind]}`,
  otherCount: (meetups: number, others: number, other: string): string =>
    `${figure(others)} of ${meetupCount(meetups)} will be “${other}”.`,

  whichEvents: "Which were meetups?",
  repeating: "Repeating",
  once: "Once",
  birthdays: "Birthdays",
  birthdayNote: "Goes on their page, and is no meetup",
  paces: {
    daily: "Daily",
    weekly: "Weekly",
    fortnightly: "Every two weeks",
    monthly: "Monthly",
    yearly: "Yearly",
  },
  times: (count: number): string => `${figure(count)} times`,
  doubt: (doubt: Doubt, names: string): string =>
    doubt === "commonWord" ? `is this ${names}?` : DOUBTS[doubt],
  eventCount: events,
  allEvents: (count: number): string => `All ${events(count)}`,
  searchEvents: "A title or a friend",

  pairs: (count: number): string =>
    `${figure(count)} ${plural(count, "is", "are")} in your diary already`,
  pairsNote: "Same day and friends. They gain what they lack.",
  loosePairs: (count: number): string => `${figure(count)} may be in your diary already`,
  loosePairsNote: "Same day, and some of the same friends. Tick those that are the same meetup.",
  inDiary: (meetup: string): string => `In your diary: ${meetup}`,
  gains: (parts: readonly string[]): string => `Gains ${listOf(parts)}`,
  gainsNothing: "Has all of this already",
  gainedWords: "words in its memo",
  photoCount,
  keptApart: "Comes in as a meetup of its own",
  deleted: (count: number): string =>
    `${figure(count)} ${plural(count, "was", "were")} deleted from your diary`,
  deletedNote: "Tick those that should come back.",
  apartCount: (count: number): string => `${figure(count)} kept apart, to come in as new.`,
  tickCount: (count: number): string => `${figure(count)} ticked.`,
  seeEach: "See each",

  preview: "What you will get",
  nothing: "Nothing new.",
  totals: (meetups: number, friends: number, purposes: number, photos: number): string =>
    `${listOf(
      [
        meetupCount(meetups),
        photos > 0 && photoCount(photos),
        friends > 0 && plural(friends, "1 new friend", `${figure(friends)} new friends`),
        purposes > 0 && plural(purposes, "1 new purpose", `${figure(purposes)} new purposes`),
      ].filter((part) => part !== false),
    )}.`,
  updated: (count: number): string =>
    `${meetupCount(count)} in your diary ${plural(count, "is", "are")} updated.`,
  birthdaysAdded: (count: number): string =>
    plural(count, "1 friend gets a birthday.", `${figure(count)} friends get a birthday.`),
  alreadyFriends: (names: readonly string[]): string =>
    names.length > 3
      ? `${figure(names.length)} of your friends are already here.`
      : `${listOf(names)} ${plural(names.length, "is", "are")} already here.`,
  remarks,
  row: (number: number): string => `Row ${number}`,
  start: (count: number): string => `Import ${meetupCount(count)}`,
  update: (count: number): string => `Update ${meetupCount(count)}`,
  startAndUpdate: (added: number, updated: number): string =>
    `Import ${figure(added)}, update ${figure(updated)}`,
  addBirthdays: (count: number): string =>
    plural(count, "Add 1 birthday", `Add ${figure(count)} birthdays`),
  nothingToImport: "There is nothing to add. See what is unticked or left out.",
};
