export {
  asOpenError,
  causesOf,
  faultOf,
  OpenError,
  WriteError,
  type OpenFailure,
} from "./errors.ts";
export { PAGE_SIZE } from "./meetup-pages.ts";
export type { MeetupReads } from "./meetup-reads.ts";
export { openRepository, type Repository } from "./repository.ts";
export type { Reversible } from "./reversible.ts";
export type { SqlConnection, SqlValue } from "./sql.ts";
