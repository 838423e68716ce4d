import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { openTestDiary, purposeId } from "../testing/index.ts";
import { WriteError } from "./index.ts";

test("a renamed purpose keeps its place, and a deleted one's meetups move to Other", async () => {
  const { diary, addMeetup } = await openTestDiary();
  const id = randomUUID();
  await diary.purposes.save({ id, label: "Climbing" });
  await diary.purposes.save({ id: randomUUID(), label: "Choir" });
  const meetup = await addMeetup("2027-01-02T10:00", [], { purposeId: id });

  await diary.purposes.save({ id, label: "Walks" });
  const labels = (await diary.purposes.list()).map(({ label }) => label);
  expect(labels.slice(-3)).toEqual(["Other", "Walks", "Choir"]);

  await diary.purposes.delete(id);
  expect(await diary.meetups.get(meetup.id)).toMatchObject({ purposeLabel: "Other" });
});

test("built-in purposes can't be changed, and no label is stored twice", async () => {
  const { purposes } = (await openTestDiary()).diary;
  const before = await purposes.list();
  await expect(purposes.delete(purposeId("Meal"))).rejects.toThrow(WriteError);
  await expect(purposes.save({ id: purposeId("Meal"), label: "Food" })).rejects.toThrow(WriteError);
  await expect(purposes.save({ id: randomUUID(), label: "MEAL" })).rejects.toThrow(WriteError);
  expect(await purposes.list()).toEqual(before);
});
