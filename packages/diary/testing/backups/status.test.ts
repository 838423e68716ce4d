import { strToU8 } from "fflate";
import { expect, test } from "vitest";
import { smallDiaryWithBackup } from "../backup-helpers.ts";
import { importInto } from "../imports.ts";
import { backupOf, openTestDiary, restoreInto } from "../index.ts";
import { LUNCH } from "../small-diary.ts";

async function backedUpAnHourAgo() {
  const phone = await smallDiaryWithBackup();
  phone.clock.advanceMinutes(60);
  return { ...phone, status: phone.diary.backups.status };
}

test("somebody's older meetups count as not backed up, once each, until the next backup", async () => {
  const other = await openTestDiary({ now: "2020-01-01T10:00" });
  const friend = await other.addFriend("Leo");
  const addMeetup = () => other.addMeetup("2019-01-01T10:00", [friend]);
  const { id } = await addMeetup();
  const { diary, status } = await backedUpAnHourAgo();
  await restoreInto(diary, await backupOf(other.diary));
  expect(await status()).toMatchObject({ newerMeetups: 1, isDue: false });

  await diary.meetups.save({ ...LUNCH, id, photos: [] });
  for (let n = 0; n < 19; n += 1) await addMeetup();
  await restoreInto(diary, await backupOf(other.diary));
  expect(await status()).toMatchObject({ newerMeetups: 20, isDue: true });
  await backupOf(diary);
  expect(await status()).toMatchObject({ newerMeetups: 0, isDue: false });
});

test("a meetup that returns from the last backup is still backed up", async () => {
  const { diary, backup, status } = await backedUpAnHourAgo();
  await diary.meetups.delete(LUNCH.id);
  expect(await restoreInto(diary, backup)).toMatchObject({ meetups: 1 });
  expect(await status()).toMatchObject({ newerMeetups: 0 });
});

test("imported meetups count as not backed up, however old they are", async () => {
  const { diary, status } = await backedUpAnHourAgo();
  await importInto(diary, strToU8("Date,Who\n2015-01-01,Leo\n2015-02-01,Leo"));
  expect(await status()).toMatchObject({ newerMeetups: 2 });
});
