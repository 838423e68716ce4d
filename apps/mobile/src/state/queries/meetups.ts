import { PAGE_SIZE } from "@meetup/diary";
import type {
  MeetupCursor,
  MeetupDetail,
  MeetupFilter,
  MeetupSummary,
  ValidMeetup,
} from "@meetup/model";
import { cache, fromDiary } from "../cache";
import { meetupSaved } from "../events";
import { write, type Write } from "../write";

export const { useMeetupQuery, useMeetupPagesInfiniteQuery, usePlacesQuery } =
  cache.injectEndpoints({
    endpoints: (build) => ({
      meetup: build.query<MeetupDetail | null, string>({
        queryFn: fromDiary((diary, id) => diary.meetups.get(id)),
        providesTags: ["meetups", "friends", "purposes"],
      }),
      meetupPages: build.infiniteQuery<MeetupSummary[], MeetupFilter, MeetupCursor | null>({
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => {
            const last = page[PAGE_SIZE - 1];
            return last && { startAt: last.startAt, id: last.id };
          },
        },
        queryFn: fromDiary((diary, { queryArg, pageParam }) =>
          diary.meetups.list(queryArg, pageParam),
        ),
        providesTags: ["meetups", "friends", "purposes"],
        keepUnusedDataFor: 5,
      }),
      places: build.query<string[], string>({
        queryFn: fromDiary((diary, typed) => diary.meetups.places(typed)),
        providesTags: ["meetups"],
      }),
    }),
  });

export function saveMeetup(meetup: ValidMeetup): Write {
  return async (dispatch) => {
    const isSaved = await dispatch(write(["meetups"], (diary) => diary.meetups.save(meetup)));
    if (isSaved) dispatch(meetupSaved({ startAt: meetup.startAt, friendIds: meetup.friendIds }));
    return isSaved;
  };
}

export const deleteMeetup = (id: string): Write =>
  write(["meetups"], (diary) => diary.meetups.delete(id));

export const discardDraft = (meetupId: string): Write =>
  write([], (diary) => diary.drafts.discard(meetupId));
