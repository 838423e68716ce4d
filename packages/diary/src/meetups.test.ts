import { blankMeetupDraft, greetingFor, spanOfMonths } from "@meetup/model";
import { describe, expect, test } from "vitest";
import { openTestDiary, purposeId } from "../testing/index.ts";
import { reopenDraft } from "../testing/reopen-draft.ts";
import { WriteError } from "./index.ts";

const NOW = "2027-01-21T12:00";
const photo = () => {
  const id = crypto.randomUUID();
  return { id, fileUri: `photos/${id}.jpg`, width: 4, height: 3 };
};
const draftFor = (id, fields) => ({ ...blankMeetupDraft(id, "2027-01-12", NOW), ...fields });

test("a moved meetup moves on the calendar and in its friend's history", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const meetup = await addMeetup("2027-01-12T18:00", [await addFriend("Mina")]);
  await diary.meetups.save({ ...meetup, startAt: "2026-12-31T23:45" });

  expect(await diary.meetups.marks(spanOfMonths("2027-01", "2027-01"))).toEqual([]);
  expect(await diary.meetups.onDay("2026-12-31")).toMatchObject([{ id: meetup.id }]);
  expect(await diary.friends.list(NOW)).toMatchObject([
    { meetupCount: 1, lastMetAt: "2026-12-31T23:45" },
  ]);
});

test("a deleted meetup leaves no link, photo or draft row", async () => {
  const { diary, connection, addFriend, addMeetup } = await openTestDiary();
  const { id } = await addMeetup("2027-01-12T18:00", [await addFriend("Mina")], {
    photos: [photo()],
  });
  await diary.drafts.save(draftFor(id));
  await diary.meetups.delete(id);
  for (const table of ["meetups", "meetupFriends", "photos", "drafts"]) {
    expect(await connection.all(`SELECT * FROM ${table}`)).toEqual([]);
  }
});

test("a failed save changes nothing, keeps the draft, and can be tried again", async () => {
  const { diary, connection, addFriend, addMeetup } = await openTestDiary();
  const meetup = await addMeetup("2027-01-12T18:00", [await addFriend("Mina")], { memo: "before" });
  const edited = { ...meetup, memo: "after", friendIds: [(await addFriend("Joon")).id] };
  await diary.drafts.save(draftFor(meetup.id, { memo: "after" }));
  const stored = await diary.meetups.get(meetup.id);

  connection.failNextWrite();
  await expect(diary.meetups.save(edited)).rejects.toBeInstanceOf(WriteError);
  expect(await diary.meetups.get(meetup.id)).toEqual(stored);
  expect(await diary.drafts.latestId()).toBe(meetup.id);

  await diary.meetups.save(edited);
  expect(await diary.meetups.get(meetup.id)).toMatchObject({
    memo: "after",
    friends: [{ name: "Joon" }],
  });
  expect(await diary.drafts.latestId()).toBeNull();
});

test("a write that fails takes no other write down with it", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const stranger = { id: crypto.randomUUID() };
  const outcomes = await Promise.allSettled([addMeetup(NOW, [stranger]), addFriend("Mina")]);
  expect(outcomes.map(({ status }) => status)).toEqual(["rejected", "fulfilled"]);
  expect(await diary.meetups.onDay("2027-01-21")).toEqual([]);
  expect(await diary.friends.list(NOW)).toHaveLength(1);
});

test.each([
  ["nothing", [], "first"],
  ["only a planned meetup", ["2027-01-21T12:01"], "first"],
  ["one 30 days ago", ["2026-12-22T23:59"], "quiet"],
  ["one 29 days ago", ["2026-12-23T00:00"], "nice"],
  ["three", Array(3).fill(NOW), "nice"],
  ["four", Array(4).fill(NOW), "social"],
  ["seven", Array(7).fill(NOW), "social"],
  ["eight", Array(8).fill(NOW), "busy"],
])("the greeting for %s", async (_kind, times, greeting) => {
  const { diary, addMeetup } = await openTestDiary();
  for (const time of times) await addMeetup(time, []);
  expect(greetingFor(await diary.meetups.activity(NOW))).toBe(greeting);
});

test("places are suggested once each: those that start with the text, then the latest", async () => {
  const { diary, addMeetup } = await openTestDiary();
  const places = ["cafe lumiere", "Castle", "Café Lumière", "Corner café", "", "Park"];
  for (const [day, place] of places.entries())
    await addMeetup(`2027-01-0${day + 1}T10:00`, [], { place });
  expect(await diary.meetups.places("CA")).toEqual(["Café Lumière", "Castle", "Corner café"]);
  expect(await diary.meetups.places("")).toEqual(["Park", "Corner café", "Café Lumière", "Castle"]);
});

describe("drafts", () => {
  test("each meetup keeps its own, and the last one changed is the latest", async () => {
    const { diary } = await openTestDiary();
    for (const [id, memo] of [
      ["a", "one"],
      ["b", "two"],
      ["a", "three"],
    ])
      await diary.drafts.save(draftFor(id, { memo }));
    expect(await diary.drafts.latestId()).toBe("a");
    await diary.drafts.discard("a");
    expect(await diary.drafts.get(await diary.drafts.latestId())).toMatchObject({
      id: "b",
      memo: "two",
    });
  });

  test("a friend's goes when they are saved or deleted", async () => {
    const { diary } = await openTestDiary();
    const draft = { id: diary.newId(), form: { name: "Mi", colorIndex: 3, faceIndex: 5 } };
    for (const end of [
      () => diary.friends.save({ id: draft.id, ...draft.form }),
      () => diary.friends.delete(draft.id),
    ]) {
      await diary.drafts.saveFriend(draft);
      expect([await diary.drafts.latestFriend(), await diary.drafts.latestId()]).toEqual([
        draft,
        null,
      ]);
      await end();
      expect(await diary.drafts.latestFriend()).toBeNull();
    }
  });

  test("one drops the friends and the purpose that no longer exist", async () => {
    const { diary, addFriend } = await openTestDiary();
    const [mina, joon] = [await addFriend("Mina"), await addFriend("Joon")];
    const karaoke = { id: diary.newId(), label: "Karaoke" };
    await diary.purposes.save(karaoke);
    await diary.drafts.save(
      draftFor("a", { friendIds: [mina.id, joon.id], purposeId: karaoke.id }),
    );
    await diary.drafts.save(draftFor("b", { purposeId: purposeId("Meal") }));
    await diary.friends.delete(mina.id);
    await diary.purposes.delete(karaoke.id);
    expect(await reopenDraft(diary, "a")).toMatchObject({ friendIds: [joon.id], purposeId: "" });
    expect(await reopenDraft(diary, "b")).toMatchObject({
      friendIds: [],
      purposeId: purposeId("Meal"),
    });
  });
});
