import { isPlanned, type MeetupDraft, type ValidMeetup } from "@meetup/model";
import { BRIEFLY, defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";
import { writeWithUndo } from "../cache/write-with-undo";
import { meetupSaved } from "../slices/events";

export const useMeetupQuery = defineRead(["meetups", "friends", "purposes"], (diary, id: string) =>
  diary.meetups.get(id),
).use;

export const useEditedMeetupQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, id: string) => diary.meetups.forEditor(id),
  BRIEFLY,
).use;

/** A draft changes with no table, so each opening of an editor reads under an id of its own. */
export const useMeetupDraftQuery = defineRead(
  ["meetups"],
  (diary, { meetupId }: { meetupId: string; openingId: string }) => diary.drafts.get(meetupId),
  BRIEFLY,
).use;

export const usePlacesQuery = defineRead(["meetups"], (diary, typed: string) =>
  diary.meetups.places(typed),
).use;

export function saveMeetup(meetup: ValidMeetup, base: MeetupDraft | null): Write {
  return async (dispatch, getState) => {
    const isSaved = await dispatch(write(["meetups"], (diary) => diary.meetups.save(meetup, base)));
    const { id, startAt, friendIds } = meetup;
    const isPlan = isPlanned(startAt, getState().now);
    if (isSaved) dispatch(meetupSaved({ id, startAt, friendIds, isPlan }));
    return isSaved;
  };
}

export const deleteMeetup = (id: string): Write =>
  writeWithUndo("meetupDeleted", ["meetups"], (diary) => diary.meetups.delete(id));
