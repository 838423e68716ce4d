export {
  photosOnlyIn,
  pickedSide,
  type Difference,
  type Picks,
  type Side,
  type WholeMeetup,
} from "./compare/differences.ts";
export { differingFields, type ComparedField } from "./compare/differing-fields.ts";
export type { BackupReport } from "./archive.ts";
export type { Flaw } from "./mend/flaws.ts";
export { BackupError, type BackupProblem } from "./problems.ts";
export type { CheckedBackup } from "./restore/restore.ts";
export type { RestoreReview, RestoreSummary } from "./restore/review.ts";
export type { BookStyle } from "./readable/book-style.ts";
export { isCompletePhoto } from "./photo-health.ts";
export { writeArchive } from "./archive.ts";
export { isDiaryJson } from "./format/diary-json.ts";
export { mendContents, type RawContents } from "./mend/mend.ts";
export { refuseBackup } from "./problems.ts";
export { checkBackup } from "./restore/restore.ts";
export type { Folder, FolderFile, Listing } from "./copy/folder.ts";
export { findOrAddCopy, installationName, placeOfCopy } from "./copy/layout.ts";
export { ledgerSchema, newLedger, type Ledger } from "./copy/ledger.ts";
export { listCopies, type CopyLabel, type KeptCopy } from "./copy/open-copy.ts";
export type { CopyCounts } from "./copy/records-files.ts";
export { updateCopy } from "./copy/update-copy.ts";
