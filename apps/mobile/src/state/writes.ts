import type { Diary } from "@meetup/diary";
import type { FriendFace, Preferences, ValidMeetup } from "@meetup/model";
import { createAction } from "@reduxjs/toolkit";
import { tapLightly } from "../device/haptics";
import { commonText } from "../text/common";
import { cache, type Table } from "./cache";
import { showNotice } from "./notice";
import type { AppThunk } from "./store";

/** Resolves to whether it was stored. The user has already been told if it was not. */
export type Write = AppThunk<Promise<boolean>>;

export function write(changed: readonly Table[], action: (diary: Diary) => Promise<void>): Write {
  return async (dispatch, _getState, diary) => {
    try {
      await action(diary);
    } catch {
      dispatch(showNotice(commonText.saveFailed));
      return false;
    }
    tapLightly();
    dispatch(cache.util.invalidateTags([...changed]));
    return true;
  };
}

export const meetupSaved = createAction<Pick<ValidMeetup, "startAt" | "friendIds">>("meetupSaved");

export function saveMeetup(meetup: ValidMeetup): Write {
  return async (dispatch) => {
    const isSaved = await dispatch(write(["meetups"], (diary) => diary.meetups.save(meetup)));
    if (isSaved) dispatch(meetupSaved({ startAt: meetup.startAt, friendIds: meetup.friendIds }));
    return isSaved;
  };
}

export const deleteMeetup = (id: string): Write =>
  write(["meetups"], (diary) => diary.meetups.delete(id));

export const saveFriend = (friend: FriendFace): Write =>
  write(["friends"], (diary) => diary.friends.save(friend));

export const deleteFriend = (id: string): Write =>
  write(["friends"], (diary) => diary.friends.delete(id));

export const savePreferences = (changes: Partial<Preferences>): Write =>
  write(["profile"], (diary) => diary.profile.save(changes));

export const discardDraft = (meetupId: string): Write =>
  write([], (diary) => diary.drafts.discard(meetupId));
