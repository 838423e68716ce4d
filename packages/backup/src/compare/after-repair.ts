// What a repair made up or left blank is recognised from the records themselves, and filled in from
// the backup. Whatever outlived the damage, or was written since, stays.

import { cleanMemo, OTHER_PURPOSE_ID, searchable, type Friend } from "@meetup/model";
import { withPurpose, type WholeMeetup } from "./differences.ts";
import { differingFields } from "./differing-fields.ts";

/** A repair calls lost friends and purposes "? 1", "? 2" and so on. */
export const isStandInName = (name: string): boolean => /^\? \d+$/.test(name);

function fillBlanks<Item extends object>(ours: Item, theirs: Item): Item {
  const filled = { ...ours };
  for (const field of differingFields(ours, theirs)) {
    if (ours[field] === "" || ours[field] === null) filled[field] = theirs[field];
  }
  return filled;
}

/** A memo that was cut is the start of the whole one, or of its copy for searching. */
function isCutFrom(memo: string, whole: string): boolean {
  const start = memo.replace(/\uFFFD$/, "");
  return whole.startsWith(start) || cleanMemo(searchable(whole)).startsWith(start);
}

export function fillFriendGaps(ours: Friend, theirs: Friend, wasRepaired: boolean): Friend {
  const isUnnamed = isStandInName(ours.name);
  // One that the user has named since still has the repair's time as its `createdAt`.
  const isStandIn = (isUnnamed || wasRepaired) && ours.createdAt !== theirs.createdAt;
  if (!isStandIn) return ours;
  const { name, colorIndex, faceIndex } = isUnnamed ? theirs : ours;
  return { ...fillBlanks(ours, theirs), name, colorIndex, faceIndex, createdAt: theirs.createdAt };
}

export function fillMeetupGaps(ours: WholeMeetup, theirs: WholeMeetup): WholeMeetup {
  const meetup = fillBlanks(ours.meetup, theirs.meetup);
  if (isCutFrom(meetup.memo, theirs.meetup.memo)) meetup.memo = theirs.meetup.memo;
  const { friends } = ours.friends.length > 0 ? ours : theirs;
  const { photos } = ours.photos.length > 0 ? ours : theirs;
  const { purpose } = ours.purpose.id === OTHER_PURPOSE_ID ? theirs : ours;
  return withPurpose({ ...ours, meetup, friends, photos }, purpose);
}

/** A repair keeps a meetup's `updatedAt`, or sets it back to `createdAt`. A save moves it on. */
export function isAsRepairLeftIt({ meetup }: WholeMeetup, theirs: WholeMeetup): boolean {
  return meetup.updatedAt === meetup.createdAt || meetup.updatedAt === theirs.meetup.updatedAt;
}
