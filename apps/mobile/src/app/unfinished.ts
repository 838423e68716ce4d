import type { Diary } from "@meetup/diary";
import type { StackRoutes } from "../screens/routes";

export type EditorRoute =
  | { name: "MeetupEditor"; params: StackRoutes["MeetupEditor"] }
  | { name: "FriendEditor"; params: StackRoutes["FriendEditor"] };

/** The editors that a launch reopens, from the bottom up: a meetup's, a friend's, or both. */
export async function readUnfinished({ drafts }: Diary): Promise<EditorRoute[]> {
  const [latestId, friend] = await Promise.all([drafts.latestId(), drafts.latestFriend()]);
  const routes: EditorRoute[] = [];
  if (friend?.meetup) {
    // An untouched meetup has no draft, and starts as it did before.
    const newOn = (await drafts.get(friend.meetup.meetupId)) ? undefined : friend.meetup.newOn;
    routes.push({
      name: "MeetupEditor",
      params: { ...friend.meetup, newOn, newFriendId: friend.id },
    });
  } else if (latestId !== null) {
    routes.push({ name: "MeetupEditor", params: { meetupId: latestId } });
  }
  if (friend) {
    const { id, meetup, form, base } = friend;
    routes.push({ name: "FriendEditor", params: { friendId: id, meetup, draft: { form, base } } });
  }
  return routes;
}
