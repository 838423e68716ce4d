import { expect, test } from "vitest";
import { smallDiaryWithBackup, stateOf } from "../backup-helpers.ts";
import { restoreInto } from "../index.ts";
import { LUNCH, MINA } from "../small-diary.ts";

test("a deleted friend can return to an edited meetup, which keeps its edit, even at a second restore", async () => {
  const phone = await smallDiaryWithBackup();
  const { diary, backup } = phone;
  const { meetupFriends } = await stateOf(phone);
  const edit = { memo: "Edited", photos: [] };
  phone.clock.advanceMinutes(60);
  await diary.meetups.save({ ...LUNCH, ...edit });
  await diary.friends.delete(MINA.id);
  await restoreInto(diary, backup);

  const summary = await restoreInto(diary, backup, () => "combined");
  expect(summary).toMatchObject({ combined: 1, kept: 0, taken: 0 });
  expect((await stateOf(phone)).meetupFriends).toEqual(meetupFriends);
  expect(await diary.meetups.get(LUNCH.id)).toMatchObject(edit);
});

test("a friend who was merged into one who was then deleted returns, to her meetups too", async () => {
  const phone = await smallDiaryWithBackup();
  const whole = await stateOf(phone);
  const { id } = await phone.addFriend("M");
  await phone.diary.friends.merge({ friendId: MINA.id, intoId: id, note: "" });
  await phone.diary.friends.delete(id);

  const summary = await restoreInto(phone.diary, phone.backup);
  expect(summary).toMatchObject({ friends: 1, rejoinedMeetups: 2 });
  expect(await stateOf(phone)).toEqual(whole);
});
