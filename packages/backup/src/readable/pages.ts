import {
  byName,
  type DiaryContents,
  type Friend,
  type Meetup,
  type Photo,
  type Purpose,
} from "@meetup/model";

/** A meetup with all that belongs to it. */
export interface Page {
  meetup: Meetup;
  purpose: Pick<Purpose, "id" | "label">;
  /** In name order. */
  friends: Friend[];
  photos: Photo[];
}

/** In the order of `contents.meetups`. */
export function pagesOf({
  meetups,
  friends,
  purposes,
  meetupFriends,
  photos,
}: DiaryContents): Page[] {
  const purposesById = new Map(purposes.map((purpose) => [purpose.id, purpose]));
  const pages = new Map<string, Page>();
  for (const meetup of meetups) {
    const purpose = purposesById.get(meetup.purposeId) ?? { id: meetup.purposeId, label: "" };
    pages.set(meetup.id, { meetup, purpose, friends: [], photos: [] });
  }
  // Comparing names is slow on a phone, so the friends are sorted once and then dealt out.
  const pagesByFriend = new Map(friends.map(({ id }) => [id, new Array<Page | undefined>()]));
  for (const { meetupId, friendId } of meetupFriends) {
    pagesByFriend.get(friendId)?.push(pages.get(meetupId));
  }
  for (const friend of [...friends].sort(byName)) {
    for (const page of pagesByFriend.get(friend.id) ?? []) page?.friends.push(friend);
  }
  for (const photo of photos) pages.get(photo.meetupId)?.photos.push(photo);
  return [...pages.values()];
}
