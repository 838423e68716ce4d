import { byName, firstLineOf, type FriendFace, type MeetupSummary } from "@meetup/model";

// Pieces of a query over `meetups m`.

/** Meetups at one time keep the order in which they were logged. */
export const IN_ORDER = "ORDER BY m.startAt, m.createdAt, m.id";

export const PURPOSE_LABEL = "(SELECT label FROM purposes WHERE id = m.purposeId) AS purposeLabel";

/** Of `friends f`. */
export const FACE_JSON = `json_object(
  'id', f.id, 'name', f.name, 'colorIndex', f.colorIndex, 'faceIndex', f.faceIndex)`;

export const FRIENDS_JSON = `(
  SELECT json_group_array(${FACE_JSON})
  FROM meetupFriends link JOIN friends f ON f.id = link.friendId WHERE link.meetupId = m.id
) AS friends`;

export function parseFriends(json: string): FriendFace[] {
  const friends: FriendFace[] = JSON.parse(json);
  return friends.sort(byName);
}

// 200 characters are more than any screen fits on a line.
export const SUMMARY_COLUMNS = `m.id, m.startAt, m.createdAt, m.place, m.purposeId,
  ${PURPOSE_LABEL}, ${FRIENDS_JSON},
  substr(ltrim(m.memo, ' ' || char(9, 10)), 1, 200) AS memoLine,
  (SELECT fileUri FROM photos WHERE meetupId = m.id ORDER BY "order" LIMIT 1) AS coverUri`;

export type SummaryRow = Omit<MeetupSummary, "friends"> & { friends: string };

export function toSummary(row: SummaryRow): MeetupSummary {
  return { ...row, memoLine: firstLineOf(row.memoLine), friends: parseFriends(row.friends) };
}
