export type { BulkOutcome } from "./bulk-changes.ts";
export {
  asOpenError,
  causesOf,
  faultOf,
  NoSpaceError,
  OpenError,
  WriteError,
  type Fault,
  type OpenFailure,
} from "./errors.ts";
export { PAGE_SIZE } from "./meetup-pages.ts";
export type { MeetupReads } from "./meetup-reads.ts";
export { openRepository, type Repository } from "./repository.ts";
export type { Reversible } from "./reversible.ts";
export { PAGE_BYTES, type ByteSource } from "./salvage/bytes.ts";
export type { DatabaseImage } from "./salvage/pages.ts";
export { salvage, type Losses, type MeetupBatch, type Salvage } from "./salvage/salvage.ts";
export type { SqlConnection, SqlValue } from "./sql.ts";
