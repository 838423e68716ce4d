import { PAGE_SIZE } from "@meetup/diary";
import type { MeetupFilter, MeetupSummary, ValidMeetup } from "@meetup/model";
import { useState } from "react";
import { meetupSaved } from "../events";
import { BRIEFLY, defineRead } from "../read";
import { writeWithUndo } from "../undoable";
import { write, type Write } from "../write";

export const useMeetupQuery = defineRead(
  "meetup",
  ["meetups", "friends", "purposes"],
  (diary, id: string) => diary.meetups.get(id),
).use;

/** A draft changes with no table, so each opening of an editor reads under an id of its own. */
export const useMeetupWithDraftQuery = defineRead(
  "meetupWithDraft",
  ["meetups"],
  (diary, { meetupId }: { meetupId: string; openingId: string }) =>
    Promise.all([diary.meetups.get(meetupId), diary.drafts.get(meetupId)]),
  BRIEFLY,
).use;

export const usePlacesQuery = defineRead("places", ["meetups"], (diary, typed: string) =>
  diary.meetups.places(typed),
).use;

/** The head of a list. Scrolling adds a page to it; after a change it is read whole, in one query. */
const useFirstMeetups = defineRead<MeetupSummary[], { filter: MeetupFilter; count: number }>(
  "firstMeetups",
  ["meetups", "friends", "purposes"],
  async (diary, { filter, count }, _now, cached) => {
    const known = cached({ filter, count: count - PAGE_SIZE }) ?? [];
    const rest = await diary.meetups.list(filter, known.at(-1) ?? null, count - known.length);
    return [...known, ...rest];
  },
  BRIEFLY,
).use;

interface MeetupPages {
  meetups: MeetupSummary[] | undefined;
  /** Undefined at the end of the list, and while a page is being read. */
  readMore: (() => void) | undefined;
}

export function useMeetupPages(filter: MeetupFilter): MeetupPages {
  const key = JSON.stringify(filter);
  const [wanted, setWanted] = useState({ key, count: PAGE_SIZE });
  if (wanted.key !== key) setWanted({ key, count: PAGE_SIZE });
  const { count } = wanted;
  const { data, currentData } = useFirstMeetups({ filter, count });
  const readMore = (): void => setWanted({ key, count: count + PAGE_SIZE });
  return { meetups: data, readMore: currentData?.length === count ? readMore : undefined };
}

export function saveMeetup(meetup: ValidMeetup): Write {
  return async (dispatch) => {
    const isSaved = await dispatch(write(["meetups"], (diary) => diary.meetups.save(meetup)));
    if (isSaved) dispatch(meetupSaved({ startAt: meetup.startAt, friendIds: meetup.friendIds }));
    return isSaved;
  };
}

export const deleteMeetup = (id: string): Write =>
  writeWithUndo("meetupDeleted", ["meetups"], (diary) => diary.meetups.delete(id));
