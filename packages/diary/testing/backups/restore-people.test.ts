import { describe, expect, test } from "vitest";
import { smallDiaryWithBackup, stateOf } from "../backup-helpers.ts";
import { backupOf, memorySource, openTestDiary, restoreInto } from "../index.ts";
import { CLIMB, CLIMBING, fixedId, JOON, LUNCH, MINA } from "../small-diary.ts";

const NEW_MINA = { ...MINA, id: fixedId(90) };

const friendsAt = async (diary, { id }) =>
  (await diary.meetups.get(id)).friends.map((friend) => friend.id).sort();
const everyone = async (phone) => (await stateOf(phone)).friends.map(({ id }) => id).sort();
const differencesOf = async ({ diary, backup }) =>
  (await diary.backups.check(memorySource(backup))).review().differences;

async function laterOn() {
  const phone = await smallDiaryWithBackup();
  phone.clock.advanceMinutes(60);
  return phone;
}

describe("a deleted friend or purpose", () => {
  test("does not come back on a meetup that was edited since", async () => {
    const { diary, backup } = await laterOn();
    await diary.meetups.save({ ...CLIMB, friendIds: [JOON.id] });
    await diary.friends.delete(MINA.id);

    expect(await restoreInto(diary, backup)).toMatchObject({
      friends: 1,
      rejoinedMeetups: 1,
      kept: 1,
    });
    expect(await friendsAt(diary, CLIMB)).toEqual([JOON.id]);
    expect(await friendsAt(diary, LUNCH)).toEqual([MINA.id, JOON.id]);
  });

  test("stays off a meetup that it was taken off before its deletion", async () => {
    const { diary, backup } = await laterOn();
    await diary.meetups.save({ ...LUNCH, friendIds: [JOON.id] });
    await diary.friends.delete(MINA.id);
    await diary.purposes.delete(CLIMBING.id);
    const { purposeId } = await diary.meetups.get(CLIMB.id);
    await diary.meetups.save({ ...CLIMB, purposeId, friendIds: [] });

    expect(await restoreInto(diary, backup)).toMatchObject({
      purposes: 1,
      rejoinedMeetups: 0,
      kept: 2,
    });
    expect(await friendsAt(diary, LUNCH)).toEqual([JOON.id]);
    expect(await diary.meetups.get(CLIMB.id)).toMatchObject({ purposeId, friends: [] });
  });
});

describe("a friend who was deleted and made again", () => {
  async function withNewMina(fields) {
    const phone = await laterOn();
    await phone.diary.friends.delete(MINA.id);
    await phone.diary.friends.save({ ...NEW_MINA, ...fields });
    await phone.diary.meetups.save({ ...CLIMB, friendIds: [NEW_MINA.id] });
    return phone;
  }

  test("is one person, who also returns to the meetups that lost her", async () => {
    const phone = await withNewMina();
    expect(await differencesOf(phone)).toMatchObject([{ kind: "namesake", byDefault: "diary" }]);
    expect(await restoreInto(phone.diary, phone.backup)).toMatchObject({ friends: 0 });
    expect(await everyone(phone)).toEqual([JOON.id, NEW_MINA.id]);
    expect(await friendsAt(phone.diary, CLIMB)).toEqual([NEW_MINA.id]);
    expect(await friendsAt(phone.diary, LUNCH)).toEqual([JOON.id, NEW_MINA.id]);
  });

  test("can be kept apart, and the review follows that pick", async () => {
    const phone = await withNewMina({ name: "MÍNA" });
    const { review, restore } = await phone.diary.backups.check(memorySource(phone.backup));
    const kinds = (picks) => review(picks).differences.map(({ kind }) => kind);
    const apart = new Map([[review().differences[0].key, "backup"]]);
    expect(kinds(apart)).toEqual(["namesake", "meetup"]);
    expect(kinds()).toEqual(["namesake", "friend"]);

    expect(await restore({}, apart)).toEqual(review(apart).summary);
    expect(await everyone(phone)).toEqual([MINA.id, JOON.id, NEW_MINA.id]);
    expect(await friendsAt(phone.diary, CLIMB)).toEqual([NEW_MINA.id]);
    expect(await friendsAt(phone.diary, LUNCH)).toEqual([MINA.id, JOON.id]);
  });

  test("is not guessed at among two namesakes, or if the backup has both", async () => {
    const phone = await withNewMina();
    await phone.addFriend("Mina");
    expect(await restoreInto(phone.diary, phone.backup)).toMatchObject({ friends: 1 });

    const twins = await laterOn();
    await twins.diary.friends.save(NEW_MINA);
    const backup = await backupOf(twins.diary);
    await twins.diary.friends.delete(MINA.id);
    expect(await restoreInto(twins.diary, backup)).toMatchObject({ friends: 1 });
  });
});

describe("a friend who was merged away", () => {
  const merge = ({ diary }, friendId, intoId) =>
    diary.friends.merge({ friendId, intoId, note: "" });

  test("stays away: their meetups go to whoever they became, once", async () => {
    const phone = await laterOn();
    await phone.diary.friends.save({ ...NEW_MINA, name: "M" });
    await merge(phone, MINA.id, NEW_MINA.id);
    await merge(phone, NEW_MINA.id, JOON.id);
    for (const { id } of [LUNCH, CLIMB]) await phone.diary.meetups.delete(id);

    await restoreInto(phone.diary, phone.backup, () => "backup");
    expect(await everyone(phone)).toEqual([JOON.id]);
    expect(await friendsAt(phone.diary, LUNCH)).toEqual([JOON.id]);
    expect(await friendsAt(phone.diary, CLIMB)).toEqual([JOON.id]);
  });

  test("returns with their details once whoever they became has been deleted", async () => {
    const phone = await laterOn();
    const details = { birthday: "02-29", note: "No nuts" };
    await phone.diary.friends.save({ ...MINA, ...details });
    const backup = await backupOf(phone.diary);
    await merge(phone, MINA.id, JOON.id);
    await phone.diary.friends.delete(JOON.id);

    await restoreInto(phone.diary, backup);
    expect(await everyone(phone)).toEqual([MINA.id, JOON.id]);
    expect(await phone.diary.friends.get(MINA.id)).toMatchObject(details);
    expect(await friendsAt(phone.diary, LUNCH)).toContain(MINA.id);
  });

  test("stays away on the next phone, but a backup's merge removes nobody here", async () => {
    const phone = await laterOn();
    await merge(phone, MINA.id, JOON.id);
    const merged = await backupOf(phone.diary);
    const next = await openTestDiary();
    await restoreInto(next.diary, merged);
    await restoreInto(next.diary, phone.backup);
    expect(await everyone(next)).toEqual([JOON.id]);

    const other = await laterOn();
    const before = await stateOf(other);
    await restoreInto(other.diary, merged);
    expect(await stateOf(other)).toEqual(before);
  });
});

describe("the character and the reminder settings are two things", () => {
  test("reminders that were turned back on stay on", async () => {
    const { diary } = await openTestDiary();
    await diary.profile.save({ reminderEnabled: false });
    const backup = await backupOf(diary);
    await diary.profile.save({ reminderEnabled: true });
    await restoreInto(diary, backup);
    expect(await diary.profile.get()).toMatchObject({ reminderEnabled: true });
  });

  test("after a first launch and one tap on a delay, the character still returns", async () => {
    const { backup } = await laterOn();
    const { diary } = await openTestDiary();
    await diary.profile.save({ reminderDelayHours: 6 });
    expect(await restoreInto(diary, backup)).toMatchObject({ taken: 1, kept: 1 });
    expect(await diary.profile.get()).toMatchObject({ name: "Sol", reminderDelayHours: 6 });
  });

  test("once restored, they are not taken again from an older backup", async () => {
    const { diary } = await openTestDiary();
    const older = await backupOf(diary);
    await restoreInto(diary, (await laterOn()).backup);
    await restoreInto(diary, older);
    expect(await diary.profile.get()).toMatchObject({ name: "Sol", reminderDelayHours: 1 });
  });
});
