import {
  BUILT_IN_PURPOSES,
  DEFAULT_PREFERENCES,
  NEW_FRIEND,
  NEW_MEETUP,
  PROFILE_ID,
  type DiaryRecords,
} from "@meetup/model";
import { readCells } from "./cells.ts";
import { isCutShort, pagesOf, type DatabaseImage } from "./pages.ts";
import {
  rebuildMeetups,
  rebuildPhotos,
  standInFriends,
  standInPurposes,
  valuesOf,
} from "./rebuild.ts";
import { createFinder, type Finder, type Found } from "./shapes.ts";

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
  /** The end of the file is gone, and with it perhaps every trace of some records. */
  isCutShort: boolean;
}

/** Rows that belong to one device, and so to no backup. */
export type DeviceRows = Record<"drafts" | "milestones", readonly Found[]>;

export interface Salvage {
  /** In today's format, but unchecked: any record may break its rules. */
  contents: Record<Exclude<keyof DiaryRecords, "photos">, object[]> & {
    profile: object;
    photos: Found[];
  };
  deviceRows: DeviceRows;
  losses: Losses;
}

/** The values of a column that are the id of none of `targets`. */
function leadingNowhere(
  rows: Found[],
  column: string,
  targets: readonly object[],
): Found[string][] {
  const ids = new Set(targets.map((target) => "id" in target && target.id));
  return [...valuesOf(rows, column)].filter((id) => !ids.has(id));
}

/** The table and its index each hold every link. */
function findLinks(find: Finder): Found[] {
  const links = [...find("meetupFriends"), ...find("meetupFriendsByFriend")];
  return [...new Map(links.map((link) => [`${link.meetupId} ${link.friendId}`, link])).values()];
}

/** Reads a database of any format that SQLite can't. `fileUris` are the photo files on the device. */
export function salvage(image: DatabaseImage, fileUris: readonly string[], now: string): Salvage {
  const pages = pagesOf(image);
  const find = createFinder(readCells(pages));

  const meetupRows = find("meetups");
  const rebuilt = rebuildMeetups(find, meetupRows);
  const meetups = [...meetupRows, ...rebuilt].filter(({ id }) => id);
  const meetupIds = valuesOf(meetups, "id");
  const allLinks = findLinks(find);
  const links = allLinks.filter(({ meetupId }) => meetupIds.has(meetupId));

  const photoRows = find("photos");
  const allPhotos = [...photoRows, ...rebuildPhotos(find, photoRows, fileUris)];
  const photos = allPhotos.filter(({ id, meetupId }) => id && meetupIds.has(meetupId));

  const friends = find("friends").map((friend) => ({ ...NEW_FRIEND, ...friend }));
  const lostFriends = leadingNowhere(links, "friendId", friends);
  const ownPurposes = find("purposes").filter(({ builtIn }) => !builtIn);
  const lostPurposes = leadingNowhere(meetups, "purposeId", [...BUILT_IN_PURPOSES, ...ownPurposes]);
  const nextOrder =
    1 + Math.max(BUILT_IN_PURPOSES.length, ...ownPurposes.map((p) => Number(p.sortOrder)));
  const [profile] = find("profile");

  return {
    contents: {
      profile: {
        ...DEFAULT_PREFERENCES,
        createdAt: now,
        ...profile,
        id: PROFILE_ID,
        reminderEnabled: profile?.reminderEnabled !== 0,
        showsMemories: profile?.showsMemories !== 0,
      },
      friends: [...friends, ...standInFriends(lostFriends, now)],
      friendMerges: find("friendMerges"),
      purposes: [
        ...BUILT_IN_PURPOSES,
        ...[...ownPurposes, ...standInPurposes(lostPurposes, nextOrder)].map((purpose) => ({
          ...purpose,
          builtIn: false,
        })),
      ],
      meetups: meetups.map((meetup) => ({
        ...NEW_MEETUP,
        ...meetup,
        dateKey: `${meetup.startAt}`.slice(0, 10),
        // The copy for searching comes first in the row, and is better than nothing.
        memo: meetup.memo ?? meetup.foldedMemo ?? "",
      })),
      meetupFriends: links,
      photos,
    },
    deviceRows: {
      drafts: find("drafts").sort((a, b) => Number(a.rowid) - Number(b.rowid)),
      milestones: find("milestones"),
    },
    losses: {
      meetups: Math.max(
        rebuilt.filter(({ id }) => !id).length,
        leadingNowhere(allLinks, "meetupId", meetups).length,
      ),
      memos: meetupRows.filter(({ isCut }) => isCut).length + rebuilt.filter(({ id }) => id).length,
      friendNames: lostFriends.length,
      purposeLabels: lostPurposes.length,
      photos: allPhotos.length - photos.length,
      profile: !profile,
      isCutShort: isCutShort(pages),
    },
  };
}
