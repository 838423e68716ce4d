import { blankMeetupDraft, draftOfFriend, openEdit } from "@meetup/model";
import { WriteError } from "@meetup/storage";
import { describe, expect, test } from "vitest";
import { openTestDiary } from "../testing/index.ts";
import { reopenDraft } from "../testing/reopen-draft.ts";

const photo = () => {
  const id = crypto.randomUUID();
  return { id, fileUri: `photos/${id}.jpg`, width: 4, height: 3 };
};

describe("a save that comes before the form has seen a change", () => {
  test("writes a meetup's friends and photos as additions and removals", async () => {
    const { diary, addFriend, addMeetup } = await openTestDiary();
    const [ava, joon, mina] = await Promise.all(
      ["Ava", "Joon", "Mina"].map((name) => addFriend(name)),
    );
    const [removed, added, restored] = [photo(), photo(), photo()];
    const meetup = await addMeetup("2027-01-12T18:00", [joon], { photos: [removed] });
    const { stored: base } = await diary.meetups.forEditor(meetup.id);
    await diary.meetups.save({
      ...meetup,
      place: "Pier",
      friendIds: [joon.id, mina.id],
      photos: [removed, restored],
    });

    await diary.meetups.save(
      { ...meetup, memo: "Rain", friendIds: [ava.id], photos: [added] },
      base,
    );
    expect(await diary.meetups.get(meetup.id)).toMatchObject({
      place: "Pier",
      memo: "Rain",
      friends: [{ name: "Ava" }, { name: "Mina" }],
      photos: [added, restored],
    });
  });

  test("does not put back the note of a merge that was undone", async () => {
    const { diary, addFriend } = await openTestDiary();
    const [{ id }, min] = [await addFriend("Mina", { note: "Old" }), await addFriend("Min")];
    const offer = await diary.friends.merge({ friendId: min.id, intoId: id, note: "Old\n\nOther" });
    const base = draftOfFriend(await diary.friends.get(id));
    await offer.undo();
    await diary.friends.save({ ...base, id, note: "Old, typed\n\nOther" }, base);
    expect((await diary.friends.get(id)).note).toBe("Old, typed");
  });

  test("brings no deleted record back", async () => {
    const { diary, addFriend, addMeetup } = await openTestDiary();
    const mina = await addFriend("Mina");
    const meetup = await addMeetup("2027-01-12T18:00", []);
    const { stored: base } = await diary.meetups.forEditor(meetup.id);
    await diary.meetups.delete(meetup.id);
    await diary.friends.delete(mina.id);
    await expect(diary.meetups.save(meetup, base)).rejects.toThrow(WriteError);
    await expect(diary.friends.save(mina, mina)).rejects.toThrow(WriteError);
  });
});

test("a stored draft's friends follow a merge, whether they were ticked or unticked", async () => {
  const { diary, addFriend, addMeetup } = await openTestDiary();
  const [a, b, c, d] = await Promise.all([..."ABCD"].map((name) => addFriend(name)));
  const { id } = await addMeetup("2027-01-12T18:00", [a]);
  const { stored: base } = await diary.meetups.forEditor(id);
  await diary.drafts.save({ ...base, friendIds: [c.id], base });
  await diary.friends.merge({ friendId: a.id, intoId: b.id, note: "" });
  await diary.friends.merge({ friendId: c.id, intoId: d.id, note: "" });
  expect((await reopenDraft(diary, id)).friendIds).toEqual([d.id]);
});

// As released versions stored them. These never gain a field.
describe("a draft reopens whole, with any field that it lacks from the blank form", () => {
  const first = {
    id: "a",
    friendIds: ["b"],
    purposeId: "c",
    date: "2027-01-12",
    time: "",
    place: "Half a pla",
    photos: [photo()],
    memo: "Rain",
  };
  const { place: _place, ...lacking } = first;
  const blank = { ...blankMeetupDraft("a", "2027-01-20", "2027-01-20T10:00"), place: "Home" };

  async function draftsWith(kind, form) {
    const { diary, connection } = await openTestDiary();
    const values = [form.id, kind, JSON.stringify(form)];
    await connection.run("INSERT INTO drafts (id, kind, form) VALUES (?, ?, ?)", values);
    return diary.drafts;
  }

  test.each([
    ["from version 1", first],
    ["from version 2", { ...first, awaitsPhotos: true }],
    ["without a required field", lacking],
  ])("a meetup's %s", async (_kind, stored) => {
    const form = await (await draftsWith("meetup", stored)).get("a");
    expect(openEdit(blank, false, { form })).toEqual({ form: { ...blank, ...stored }, base: null });
  });

  test.each([
    ["from version 2", { name: "Mi", colorIndex: 3, faceIndex: 5, note: "Alto" }],
    ["without a required field", { name: "Mi", colorIndex: 3 }],
  ])("a friend's %s", async (_kind, form) => {
    const meetup = { meetupId: "b", newOn: "2027-01-12", preset: { friendIds: ["c"] } };
    const draft = await (await draftsWith("friend", { id: "a", form, meetup })).latestFriend();
    expect(draft.meetup).toEqual(meetup);
    expect(openEdit({ faceIndex: 1 }, false, draft).form).toEqual({ faceIndex: 1, ...form });
  });
});
