import { isPlanned, type ValidMeetup } from "@meetup/model";
import { meetupSaved } from "../events";
import { BRIEFLY, defineRead } from "../read";
import { writeWithUndo } from "../undoable";
import { write, type Write } from "../write";

export const useMeetupQuery = defineRead(["meetups", "friends", "purposes"], (diary, id: string) =>
  diary.meetups.get(id),
).use;

/** A draft changes with no table, so each opening of an editor reads under an id of its own. */
export const useMeetupWithDraftQuery = defineRead(
  ["meetups"],
  (diary, { meetupId }: { meetupId: string; openingId: string }) =>
    Promise.all([diary.meetups.get(meetupId), diary.drafts.get(meetupId)]),
  BRIEFLY,
).use;

export const usePlacesQuery = defineRead(["meetups"], (diary, typed: string) =>
  diary.meetups.places(typed),
).use;

export function saveMeetup(meetup: ValidMeetup): Write {
  return async (dispatch, getState) => {
    const isSaved = await dispatch(write(["meetups"], (diary) => diary.meetups.save(meetup)));
    const { id, startAt, friendIds } = meetup;
    const isPlan = isPlanned(startAt, getState().now);
    if (isSaved) dispatch(meetupSaved({ id, startAt, friendIds, isPlan }));
    return isSaved;
  };
}

export const deleteMeetup = (id: string): Write =>
  writeWithUndo("meetupDeleted", ["meetups"], (diary) => diary.meetups.delete(id));
