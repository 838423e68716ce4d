import {
  byName,
  compareKeys,
  type Friend,
  type FriendOverview,
  type RecentFriend,
  type WallTime,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { putFriends } from "./insert.ts";
import { onlyRow } from "./sql.ts";

export interface FriendStore {
  /** By name, with the meetups up to `now`. */
  list(now: WallTime): Promise<FriendOverview[]>;
  /** Most recently met first. It counts nothing, so a long diary does not slow it. */
  listRecent(now: WallTime): Promise<RecentFriend[]>;
  get(id: string): Promise<Friend | null>;
  /** Every linked meetup, planned ones too. */
  countLinks(id: string): Promise<number>;
  save(friend: Friend): Promise<void>;
  delete(id: string): Promise<void>;
}

export const FRIEND_COLUMNS = "id, name, colorIndex, faceIndex, createdAt, updatedAt";

const PAST_LINKS = "FROM meetupFriends WHERE friendId = friends.id AND startAt <= ?1";
const RECENT_COLUMNS = `id, name, colorIndex, faceIndex, (SELECT max(startAt) ${PAST_LINKS}) AS lastMetAt`;

export function createFriendStore(db: Database): FriendStore {
  return {
    list: async (now) => {
      const query = `SELECT ${RECENT_COLUMNS}, (SELECT count(*) ${PAST_LINKS}) AS meetupCount
                     FROM friends ORDER BY foldedName`;
      return (await db.read((sql) => sql.all<FriendOverview>(query, [now]))).sort(byName);
    },
    listRecent: async (now) => {
      const query = `SELECT ${RECENT_COLUMNS} FROM friends`;
      const friends = await db.read((sql) => sql.all<RecentFriend>(query, [now]));
      return friends.sort(
        (a, b) => compareKeys(b.lastMetAt ?? "", a.lastMetAt ?? "") || byName(a, b),
      );
    },
    get: async (id) => {
      const query = `SELECT ${FRIEND_COLUMNS} FROM friends WHERE id = ?`;
      const [friend] = await db.read((sql) => sql.all<Friend>(query, [id]));
      return friend ?? null;
    },
    countLinks: async (id) => {
      const query = "SELECT count(*) AS links FROM meetupFriends WHERE friendId = ?";
      return (await db.read((sql) => onlyRow<{ links: number }>(sql, query, [id]))).links;
    },
    save: (friend) => db.write((sql) => putFriends(sql, [friend])),
    delete: (id) => db.write((sql) => sql.run("DELETE FROM friends WHERE id = ?", [id])),
  };
}
