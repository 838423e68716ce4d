// Named one by one, so that the app evaluates a parser only when a file needs it.

export type { ImportKind, Mention } from "./entry.ts";
export {
  isArchive,
  parseArchive,
  parseText,
  SIGNATURE_BYTES,
  type ParsedFile,
  type ZippedFile,
} from "./formats.ts";
export { distinctNames, originKeyOf, spellingOf } from "./namesakes.ts";
export { collect, type CollectedEntry, type ImportFile } from "./plan/collect.ts";
export { createEntryMatcher } from "./plan/same-entries.ts";
export type { DiaryFacts } from "./plan/facts.ts";
export { eventsMatching, latestFirst, listEvents, type ListedEvent } from "./plan/list-events.ts";
export type { Pair } from "./plan/pairs.ts";
export { NO_CHOICES, type Choices, type Person } from "./plan/people.ts";
export { createPlanner, type Candidate, type ImportPlan, type Remark } from "./plan/plan.ts";
export type { PlannedMeetup } from "./plan/planned-meetup.ts";
export type { PlannedPurpose, PurposeWord } from "./plan/purpose-words.ts";
export { recordsOf, type ImportRecords } from "./plan/records.ts";
export { presentIn } from "./present.ts";
export { checkSize, ImportError, type ImportProblem } from "./problems.ts";
export { likelyNamesAmong } from "./purposes/meanings.ts";
export { guardCell, quoted } from "./spreadsheet/cells.ts";
export { joinNames, namesOneOf } from "./spreadsheet/friends-cell.ts";
export { withRole } from "./spreadsheet/headings.ts";
export type { Sheet, SheetLayout } from "./spreadsheet/layout.ts";
export type { Doubt } from "./titles/read-title.ts";
export { COLUMN_ROLES, type ColumnRole } from "./vocabulary.ts";
