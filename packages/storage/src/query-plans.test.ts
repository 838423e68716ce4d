// A long diary stays quick only while these go through indexes, in a fixed number of statements.

import { cursorAtMonth, OTHER_PURPOSE_ID, spanOfMonths } from "@meetup/model";
import { sampleDiary } from "@meetup/sample";
import { expect, test } from "vitest";
import { openMemoryRepository } from "../testing/index.ts";

const NOW = "2027-01-21T12:00";
const GROWING = "m|meetups|meetupFriends|link|own|photos|p";

async function observe(action, size) {
  const repository = await openMemoryRepository();
  const records = sampleDiary({ seed: 1, size, today: "2027-01-21" });
  await repository.addRecords(records);
  const { log, all } = repository.connection;
  log.length = 0;
  await action(repository, {
    meetup: records.meetups[20],
    friendId: records.friends[0].id,
    otherId: records.friends[1].id,
  });

  const statements = log.filter(({ statement }) => !/^(BEGIN|COMMIT)/.test(statement));
  const steps = [];
  for (const { statement, params } of statements)
    steps.push(...(await all(`EXPLAIN QUERY PLAN ${statement}`, params)));
  return { count: statements.length, plan: steps.map((step) => step.detail).join("\n") };
}

const seeks = {
  "a month": (r) => r.meetups.marks(spanOfMonths("2027-01", "2027-01")),
  "a day": (r) => r.meetups.onDay("2027-01-12"),
  "a meetup": (r, { meetup }) => r.meetups.get(meetup.id),
  "the greeting": (r) => r.meetups.activity(NOW),
  "a later page, newest first": (r, { meetup }) => r.meetups.list({ order: "newest" }, meetup),
  "a later page, oldest first": (r, { meetup }) => r.meetups.list({ order: "oldest" }, meetup),
  "a jump past folded plans": (r) =>
    r.meetups.list({ order: "newest", foldsPlansAt: NOW }, cursorAtMonth("2026-03", "newest")),
  "on this day": (r) => r.meetups.memory("2027-01-21"),
  "a friend's meetups": (r, { friendId }) => r.meetups.list({ order: "newest", friendId }, null),
  "a friend's story": (r, { friendId }) => r.friends.story(friendId, NOW),
  "a friend's companions": (r, { friendId }) => r.friends.companions(friendId, NOW),
  "a friend's photos": (r, { friendId }) => r.albums.photos({ friendId }, 60, 60, NOW),
  "a year's photos": (r) => r.albums.photos({ year: 2026 }, 60, 60, NOW),
  "a keepsake": (r) => r.keepsakes.get({ year: 2026 }, NOW),
  "a friend's keepsake": (r, { friendId }) => r.keepsakes.get({ year: 2026, friendId }, NOW),
  "the keepsakes' years": (r) => r.keepsakes.years(undefined, NOW),
  "a friend's years": (r, { friendId }) => r.keepsakes.years(friendId, NOW),
  "the months to jump to": (r) => r.meetups.months(""),
  "the friends list": (r) => r.friends.list(NOW),
  "the overdue friends": (r) => r.friends.overdue(NOW),
  "the editor's friends": (r) => r.friends.listRecent(NOW),
  "the editor's circle": (r, { friendId, otherId }) => r.friends.circle([friendId, otherId], NOW),
  "the editor's habits": (r) => r.meetups.latest(NOW),
  "the editor's places": (r) => r.meetups.places("a"),
  "a save": (r, { meetup, friendId }) =>
    r.meetups.save(
      { ...meetup, startAt: NOW, purposeId: OTHER_PURPOSE_ID, friendIds: [friendId], photos: [] },
      NOW,
    ),
  "deleting a meetup": (r, { meetup }) => r.meetups.deleteAll([meetup.id]),
  "deleting a friend": (r, { friendId }) => r.friends.delete(friendId),
  "merging friends": (r, { friendId, otherId }) =>
    r.friends.merge({ friendId, intoId: otherId, note: "" }, NOW),
  "deleting a purpose": (r) => r.purposes.delete("custom"),
};

test.each(Object.entries(seeks))(
  "%s scans no growing table, whatever the size",
  async (_name, action) => {
    const [small, large] = [await observe(action, 50), await observe(action, 1500)];
    expect(large.plan).toMatch(/SEARCH/);
    expect(large.plan).not.toMatch(new RegExp(`SCAN (${GROWING})\\b`));
    expect(large.count).toBe(small.count);
  },
);

test.each(["", "corner mina"])(
  "the first page for %j walks the time index, and sorts nothing",
  async (search) => {
    const { count, plan } = await observe(
      (r) => r.meetups.list({ order: "newest", search }, null),
      50,
    );
    expect(count).toBe(1);
    expect(plan).toMatch(/SCAN m USING INDEX meetupsInOrder/);
    expect(plan).not.toMatch(/TEMP B-TREE/);
  },
);

test.each(["a friend's photos", "a year's photos"])(
  "%s are walked in order, and only a page is sorted",
  async (name) => {
    const { plan } = await observe(seeks[name], 50);
    expect(plan.match(/TEMP B-TREE FOR ORDER BY/g)).toHaveLength(1);
  },
);

test("friends' counts and place suggestions come from their indexes alone", async () => {
  expect((await observe(seeks["the friends list"], 50)).plan).toMatch(
    /COVERING INDEX meetupFriendsByFriend/,
  );
  expect((await observe((r) => r.meetups.places("a"), 50)).plan).toMatch(
    /COVERING INDEX meetupsByPlace/,
  );
});
