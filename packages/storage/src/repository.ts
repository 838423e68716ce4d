import type {
  DiaryContents,
  DiaryRecords,
  MonthKey,
  Stats,
  StatsPeriod,
  WallTime,
  YearReview,
} from "@meetup/model";
import { createAlbumReads, type AlbumReads } from "./albums.ts";
import { createContentsStore, type ContentsStore } from "./contents.ts";
import { createDatabase } from "./database.ts";
import { createDraftStore, type DraftStore } from "./drafts.ts";
import { asOpenError } from "./errors.ts";
import { createFriendStore, type FriendStore } from "./friends.ts";
import { createImportStore, type ImportStore } from "./imports.ts";
import { checkIntegrity } from "./integrity.ts";
import { createKeepsakeReads, type KeepsakeReads } from "./keepsakes.ts";
import type { BuiltInNames } from "./meetup-filter.ts";
import { createMeetupReads, type MeetupReads } from "./meetup-reads.ts";
import { createMeetupWrites, type MeetupWrites } from "./meetup-writes.ts";
import { MIGRATIONS, type Migration } from "./migrations/index.ts";
import { createMilestoneStore, type MilestoneStore } from "./milestones.ts";
import { createPhotoStore, type PhotoStore } from "./photos.ts";
import { prepareDatabase } from "./prepare.ts";
import { createProfileStore, type ProfileStore } from "./profile.ts";
import { createPurposeStore, type PurposeStore } from "./purposes.ts";
import { createReminderStore, type ReminderStore } from "./reminders.ts";
import { refill } from "./salvage/refill.ts";
import type { DeviceRows } from "./salvage/salvage.ts";
import { emptyLogIfDue, scrubIfDue } from "./scrub.ts";
import type { SqlConnection } from "./sql.ts";
import { readStats } from "./stats.ts";
import { putRecords } from "./tables.ts";
import { readYear } from "./year.ts";

/** Every write is one transaction, and throws a `WriteError` if it fails. */
export interface Repository {
  profile: ProfileStore;
  friends: FriendStore;
  purposes: PurposeStore;
  meetups: MeetupReads & MeetupWrites;
  drafts: DraftStore;
  photos: PhotoStore;
  albums: AlbumReads;
  keepsakes: KeepsakeReads;
  reminders: ReminderStore;
  milestones: MilestoneStore;
  contents: ContentsStore;
  imports: ImportStore;
  /** With a `month`, of the past period that lies there. */
  stats(period: StatsPeriod, now: WallTime, month?: MonthKey): Promise<Stats>;
  year(year: number, now: WallTime): Promise<YearReview>;
  addRecords(records: DiaryRecords): Promise<void>;
  /** Leaves no deleted text readable in the files. It rewrites them, if anything was deleted. */
  scrub(): Promise<void>;
  /** The quick part of `scrub`. */
  emptyLog(): Promise<void>;
  /** Throws if the file is damaged anywhere. */
  checkIntegrity(): Promise<void>;
  /** Runs `work` while nothing writes to the database's files. */
  whileIdle<Result>(work: () => Promise<Result>): Promise<Result>;
  refill(contents: DiaryContents, deviceRows: DeviceRows): Promise<void>;
  close(): Promise<void>;
}

/** Takes over the connection. If the database can't be used, closes it and throws an `OpenError`. */
export async function openRepository(
  connection: SqlConnection,
  openedAt: string,
  migrations: readonly Migration[] = MIGRATIONS,
  builtInNames: BuiltInNames = () => [],
): Promise<Repository> {
  const db = createDatabase(connection);
  await prepareDatabase(db, migrations, openedAt).catch(async (error: unknown) => {
    await db.close().catch(() => undefined);
    throw asOpenError(error);
  });
  return {
    profile: createProfileStore(db),
    friends: createFriendStore(db),
    purposes: createPurposeStore(db),
    meetups: { ...createMeetupReads(db, builtInNames), ...createMeetupWrites(db) },
    drafts: createDraftStore(db),
    photos: createPhotoStore(db),
    albums: createAlbumReads(db),
    keepsakes: createKeepsakeReads(db),
    reminders: createReminderStore(db),
    milestones: createMilestoneStore(db),
    contents: createContentsStore(db),
    imports: createImportStore(db),
    stats: (period, now, month) => readStats(db, period, now, month),
    year: (year, now) => readYear(db, year, now),
    addRecords: (records) => db.write((sql) => putRecords(sql, records)),
    scrub: () => scrubIfDue(db),
    emptyLog: () => emptyLogIfDue(db),
    checkIntegrity: () => db.read(checkIntegrity),
    whileIdle: db.read,
    refill: (contents, deviceRows) => db.write((sql) => refill(sql, contents, deviceRows)),
    close: db.close,
  };
}
