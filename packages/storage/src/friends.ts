import {
  byName,
  changeStoredFriend,
  compareKeys,
  NEW_FRIEND,
  type BirthdayFriend,
  type CharacterDraft,
  type Companion,
  type DateKey,
  type Friend,
  type FriendChanges,
  type FriendStory,
  type ListedFriend,
  type Merge,
  type OverdueFriend,
  type RecentFriend,
  type WallTime,
} from "@meetup/model";
import type { Database } from "./database.ts";
import { deleteDraft } from "./drafts.ts";
import { readFriendList, readOverdue, RECENT_COLUMNS } from "./friend-list.ts";
import { mergeFriend, previewMerge, type MergePreview } from "./friend-merges.ts";
import { readCompanions, readStory } from "./friend-story.ts";
import { takeOrigins } from "./origins.ts";
import { deleteReversibly, type PutBack, type Reversible } from "./reversible.ts";
import { onlyRow, type Sql } from "./sql.ts";
import { readCircle } from "./suggestions.ts";
import { friendTable, linkTable, putRecords } from "./tables.ts";

export interface FriendStore {
  /** By name, with the meetups up to `now`. */
  list(now: WallTime): Promise<ListedFriend[]>;
  /** "It's been a while". */
  overdue(now: WallTime): Promise<OverdueFriend[]>;
  /** Most recently met first. It counts nothing, so a long diary does not slow it. */
  listRecent(now: WallTime): Promise<RecentFriend[]>;
  /** Those who have one, by name. */
  birthdays(): Promise<BirthdayFriend[]>;
  get(id: string): Promise<Friend | null>;
  story(id: string, now: WallTime): Promise<FriendStory | null>;
  /** The few who were most often there too, and at least twice. */
  companions(id: string, now: WallTime): Promise<Companion[]>;
  /** The ids of the others who were at least twice with these friends, the likeliest first. */
  circle(ids: readonly string[], now: WallTime): Promise<string[]>;
  /** Every linked meetup, planned ones too, or only those later than `after`. */
  countLinks(id: string, after?: WallTime): Promise<number>;
  save(friend: FriendChanges, savedAt: string, base?: CharacterDraft | null): Promise<void>;
  rest(id: string, today: DateKey): Promise<Reversible>;
  delete(id: string): Promise<Reversible>;
  previewMerge(friendId: string, intoId: string, now: WallTime): Promise<MergePreview>;
  merge(merge: Merge, mergedAt: string): Promise<Reversible>;
}

async function readFriend(sql: Sql, id: string): Promise<Friend | null> {
  const [friend] = await friendTable.select(sql, "WHERE id = ?", [id]);
  return friend ?? null;
}

async function deleteFriend(sql: Sql, id: string): Promise<PutBack> {
  const records = {
    friends: await friendTable.select(sql, "WHERE id = ?", [id]),
    meetupFriends: await linkTable.select(sql, "WHERE friendId = ?", [id]),
    origins: await takeOrigins(sql, id),
  };
  await sql.run("DELETE FROM friends WHERE id = ?", [id]);
  return (later) => putRecords(later, records);
}

async function restFriend(db: Database, id: string, today: DateKey): Promise<Reversible> {
  const swapIn = (day: DateKey | null): Promise<DateKey | null> =>
    db.write(async (sql) => {
      const friend = await readFriend(sql, id);
      await sql.run("UPDATE friends SET restedOn = ? WHERE id = ?", [day, id]);
      return friend?.restedOn ?? null;
    });
  const before = await swapIn(today);
  return { released: [], reverse: () => swapIn(before).then(() => []) };
}

export function createFriendStore(db: Database): FriendStore {
  return {
    list: (now) => db.read((sql) => readFriendList(sql, now)),
    overdue: (now) => db.read((sql) => readOverdue(sql, now)),
    listRecent: async (now) => {
      const query = `SELECT ${RECENT_COLUMNS} FROM friends`;
      const friends = await db.read((sql) => sql.all<RecentFriend>(query, [now]));
      return friends.sort(
        (a, b) => compareKeys(b.lastMetAt ?? "", a.lastMetAt ?? "") || byName(a, b),
      );
    },
    birthdays: async () => {
      const query = `SELECT id, name, colorIndex, faceIndex, birthday, archivedAt
        FROM friends WHERE birthday IS NOT NULL`;
      return (await db.read((sql) => sql.all<BirthdayFriend>(query))).sort(byName);
    },
    get: (id) => db.read((sql) => readFriend(sql, id)),
    story: (id, now) => db.read((sql) => readStory(sql, id, now)),
    companions: (id, now) => db.read((sql) => readCompanions(sql, id, now)),
    circle: (ids, now) => db.read((sql) => readCircle(sql, ids, now)),
    countLinks: async (id, after = "") => {
      const query =
        "SELECT count(*) AS links FROM meetupFriends WHERE friendId = ? AND startAt > ?";
      return (await db.read((sql) => onlyRow<{ links: number }>(sql, query, [id, after]))).links;
    },
    save: (form, savedAt, base) =>
      db.write(async (sql) => {
        const stored = await readFriend(sql, form.id);
        const changes = base ? changeStoredFriend(form, base, stored) : form;
        if (!changes) throw new Error("The friend has changed in a way that the edit doesn't fit");
        const before = stored ?? { ...NEW_FRIEND, createdAt: savedAt };
        await friendTable.put(sql, [{ ...before, ...changes, updatedAt: savedAt }]);
        await deleteDraft(sql, changes.id);
      }),
    rest: (id, today) => restFriend(db, id, today),
    delete: (id) => deleteReversibly(db, id, (sql) => deleteFriend(sql, id)),
    previewMerge: (friendId, intoId, now) =>
      db.read((sql) => previewMerge(sql, friendId, intoId, now)),
    merge: (merge, mergedAt) =>
      deleteReversibly(db, merge.friendId, (sql) => mergeFriend(sql, merge, mergedAt)),
  };
}
