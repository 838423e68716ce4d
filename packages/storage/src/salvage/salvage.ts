import {
  BUILT_IN_PURPOSES,
  DEFAULT_PREFERENCES,
  NEW_FRIEND,
  NEW_MEETUP,
  PROFILE_ID,
  type DiaryRecords,
} from "@meetup/model";
import { forEachPage } from "./cells.ts";
import { openPages, type DatabaseImage, type Pages } from "./pages.ts";
import { standInFriends, standInPurposes } from "./rebuild.ts";
import { resolveReferences, type References } from "./references.ts";
import { createFinder, type Found } from "./shapes.ts";
import { surveyPages } from "./survey.ts";

/** What damage has cost, as far as the rest of the file shows. */
export interface Losses {
  meetups: number;
  /** Meetups that were saved, but not all of their memo. */
  memos: number;
  /** Friends and purposes that were saved as stand-ins. */
  friendNames: number;
  purposeLabels: number;
  /** Photos that are no longer in a meetup. */
  photos: number;
  profile: boolean;
  /** Friends or purposes with no meetups may be lost. Nothing refers to them, so they can't be counted. */
  unusedNames: boolean;
  /** The end of the file is gone, and with it perhaps every trace of some records. */
  isCutShort: boolean;
}

/** Rows that belong to one device, and so to no backup. */
export type DeviceRows = Record<"drafts" | "milestones", readonly Found[]>;

/** Some meetups, with all their links and photos. */
export type MeetupBatch = Record<"meetups" | "meetupFriends" | "photos", Found[]>;
type BatchTaker = (batch: MeetupBatch) => Promise<void>;

/** In today's format, but unchecked: any record may break its rules. */
export interface Salvage {
  withoutMeetups: Record<Exclude<keyof DiaryRecords, keyof MeetupBatch>, object[]> & {
    profile: object;
  };
  deviceRows: DeviceRows;
  /** Hands over a batch at a time, so that a long diary is never in memory at once. */
  readMeetups(take: BatchTaker): Promise<Losses>;
}

const BATCH_SIZE = 500;

function batchOf(rows: readonly Found[], references: References): MeetupBatch {
  const meetups = rows.map((row) => ({
    ...NEW_MEETUP,
    ...row,
    id: references.spellMeetupId(row.id),
    purposeId: references.purposes.spell(row.purposeId),
    dateKey: `${row.startAt}`.slice(0, 10),
    // The copy for searching comes first in the row, and is better than nothing.
    memo: row.memo ?? row.foldedMemo ?? "",
  }));
  return {
    meetups,
    meetupFriends: meetups.flatMap(({ id }) =>
      references.friendIdsOf(id).map((friendId) => ({ meetupId: id, friendId })),
    ),
    photos: meetups.flatMap(({ id }) => references.photosOf(id)),
  };
}

async function inBatches(
  pages: Pages,
  rebuilt: readonly Found[],
  take: (rows: Found[]) => Promise<void>,
): Promise<void> {
  const waiting = [...rebuilt];
  async function takeWhileAtLeast(count: number): Promise<void> {
    while (waiting.length >= count) await take(waiting.splice(0, BATCH_SIZE));
  }
  await forEachPage(pages, "rows", ({ cells }) => {
    waiting.push(...createFinder(cells)("meetups").filter(({ id }) => id));
    return takeWhileAtLeast(BATCH_SIZE);
  });
  await takeWhileAtLeast(1);
}

/** Reads a database of any format that SQLite can't. `fileUris` are the photo files on the device. */
export async function salvage(
  image: DatabaseImage,
  fileUris: readonly string[],
  now: string,
): Promise<Salvage> {
  const pages = await openPages(image);
  const survey = await surveyPages(pages, fileUris);
  const references = resolveReferences(survey);
  const { rowsOf, isComplete, rebuiltMeetups } = survey;
  const { friends, purposes } = references;
  const nextOrder =
    1 + Math.max(BUILT_IN_PURPOSES.length, ...purposes.found.map((p) => Number(p.sortOrder)));
  const [profile] = rowsOf("profile");

  async function readMeetups(take: BatchTaker): Promise<Losses> {
    const rebuilt = rebuiltMeetups.filter(({ id }) => id);
    let memos = rebuilt.length;
    await inBatches(pages, rebuilt, (rows) => {
      memos += rows.filter(({ isCut }) => isCut).length;
      return take(batchOf(rows, references));
    });
    return {
      meetups: Math.max(rebuiltMeetups.length - rebuilt.length, references.lostMeetups),
      memos,
      friendNames: friends.lostIds.length,
      purposeLabels: purposes.lostIds.length,
      photos: references.lostPhotos,
      profile: !profile,
      unusedNames: !isComplete("friends") || !isComplete("purposes"),
      isCutShort: pages.isCutShort,
    };
  }

  return {
    withoutMeetups: {
      profile: {
        ...DEFAULT_PREFERENCES,
        createdAt: now,
        ...profile,
        id: PROFILE_ID,
        reminderEnabled: profile?.reminderEnabled !== 0,
        showsMemories: profile?.showsMemories !== 0,
      },
      friends: [
        ...friends.found.map((friend) => ({ ...NEW_FRIEND, ...friend })),
        ...standInFriends(friends.lostIds, now),
      ],
      friendMerges: rowsOf("friendMerges"),
      origins: rowsOf("origins"),
      purposes: [
        ...BUILT_IN_PURPOSES,
        ...[...purposes.found, ...standInPurposes(purposes.lostIds, nextOrder)].map((purpose) => ({
          ...purpose,
          builtIn: false,
        })),
      ],
    },
    deviceRows: {
      drafts: rowsOf("drafts").sort((a, b) => Number(a.rowid) - Number(b.rowid)),
      milestones: rowsOf("milestones"),
    },
    readMeetups,
  };
}
