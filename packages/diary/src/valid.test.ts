import { randomUUID } from "node:crypto";
import { sampleDiary } from "@meetup/sample";
import { expect, test } from "vitest";
import { stateOf } from "../testing/backup-helpers.ts";
import { openTestDiary } from "../testing/index.ts";
import { fillSmallDiary, LUNCH, MINA, photoFile } from "../testing/small-diary.ts";
import { WriteError } from "./index.ts";

function sampleWith(kind, fields) {
  const records = sampleDiary({ seed: 1, size: 40, today: "2027-01-21" });
  return { ...records, [kind]: records[kind].map((record) => ({ ...record, ...fields })) };
}

const elevenPhotos = Array.from({ length: 11 }, (_, n) => photoFile(100 + n));

test.each([
  ["a name of 26 characters", (d) => d.friends.save({ ...MINA, name: "a".repeat(26) })],
  ["a note of 501", (d) => d.friends.save({ ...MINA, note: "a".repeat(501) })],
  ["a thirteenth colour", (d) => d.profile.save({ colorIndex: 12 })],
  ["a blank label", (d) => d.purposes.save({ id: randomUUID(), label: " " })],
  ["the 30th of February", (d) => d.meetups.save({ ...LUNCH, startAt: "2027-02-30T10:00" })],
  ["eleven photos", (d) => d.meetups.save({ ...LUNCH, photos: elevenPhotos })],
  ["a long place, in bulk", (d) => d.addRecords(sampleWith("meetups", { place: "a".repeat(51) }))],
  [
    "a link to nobody, in bulk",
    (d) => d.addRecords(sampleWith("meetupFriends", { friendId: "x" })),
  ],
  ["a photo's odd path, in bulk", (d) => d.addRecords(sampleWith("photos", { fileUri: "x.jpg" }))],
])("%s is refused, and nothing changes", async (_, write) => {
  const phone = await openTestDiary();
  await fillSmallDiary(phone);
  const before = await stateOf(phone);
  await expect(write(phone.diary)).rejects.toThrow(WriteError);
  expect(await stateOf(phone)).toEqual(before);
});

test("a save stores clean text, and keeps the fields that it leaves out", async () => {
  const { diary } = await openTestDiary();
  await diary.friends.save({ ...MINA, note: "No coriander" });
  await diary.friends.save({ ...MINA, name: " Minah\n" });
  expect(await diary.friends.get(MINA.id)).toMatchObject({ name: "Minah", note: "No coriander" });
});
