import type { FriendFace, FriendOverview, RecentFriend, WallTime } from "@meetup/model";
import { cache, fromDiary } from "../cache";
import { write, type Write } from "../write";

export const { useFriendsQuery, useRecentFriendsQuery, useFriendLinksQuery } =
  cache.injectEndpoints({
    endpoints: (build) => ({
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
    }),
  });

export const saveFriend = (friend: FriendFace): Write =>
  write(["friends"], (diary) => diary.friends.save(friend));

export const deleteFriend = (id: string): Write =>
  write(["friends"], (diary) => diary.friends.delete(id));
