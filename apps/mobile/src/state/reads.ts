import { PAGE_SIZE } from "@meetup/diary";
import type {
  FriendOverview,
  MeetupCursor,
  MeetupDetail,
  MeetupFilter,
  MeetupSummary,
  Profile,
  Purpose,
  RecentFriend,
  WallTime,
} from "@meetup/model";
import { cache, fromDiary } from "./cache";

export const {
  useProfileQuery,
  usePurposesQuery,
  useFriendsQuery,
  useRecentFriendsQuery,
  useFriendLinksQuery,
  useMeetupQuery,
  useMeetupPagesInfiniteQuery,
  usePlacesQuery,
} = cache.injectEndpoints({
  endpoints: (build) => ({
    profile: build.query<Profile, void>({
      queryFn: fromDiary((diary) => diary.profile.get()),
      providesTags: ["profile"],
    }),
    purposes: build.query<Purpose[], void>({
      queryFn: fromDiary((diary) => diary.purposes.list()),
      providesTags: ["purposes"],
    }),
    friends: build.query<FriendOverview[], WallTime>({
      queryFn: fromDiary((diary, now) => diary.friends.list(now)),
      providesTags: ["friends", "meetups"],
    }),
    recentFriends: build.query<RecentFriend[], WallTime>({
      queryFn: fromDiary((diary, now) => diary.friends.listRecent(now)),
      providesTags: ["friends", "meetups"],
    }),
    friendLinks: build.query<number, string>({
      queryFn: fromDiary((diary, id) => diary.friends.countLinks(id)),
      providesTags: ["meetups"],
    }),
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
