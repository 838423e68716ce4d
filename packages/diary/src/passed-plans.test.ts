import { dateKeyOf, isPassedPlan, wallTimeAt } from "@meetup/model";
import { strToU8 } from "fflate";
import { expect, test } from "vitest";
import { importInto } from "../testing/imports.ts";
import { backupOf, openTestDiary, restoreInto } from "../testing/index.ts";

const DAY = 24 * 60;

async function asking({ diary, clock }) {
  const now = wallTimeAt(clock.now(), clock.zone());
  const plans = await diary.meetups.possiblePlans(dateKeyOf(now));
  return plans.filter((plan) => isPassedPlan(plan, now)).map(({ startAt }) => startAt);
}

/** At noon, one meetup is logged and another is planned. Then a week goes by. */
async function weekAfterPlan() {
  const phone = await openTestDiary();
  const mina = await phone.addFriend("Mina");
  await phone.addMeetup("2027-01-21T12:00", [mina]);
  const plan = await phone.addMeetup("2027-01-21T16:00", [mina]);
  phone.clock.advanceMinutes(7 * DAY);
  return { ...phone, mina, plan };
}

test("Yes settles a plan, and changes nothing else in it", async () => {
  const phone = await weekAfterPlan();
  const before = await phone.diary.meetups.get(phone.plan.id);
  expect(await asking(phone)).toEqual(["2027-01-21T16:00"]);
  await phone.diary.meetups.confirm(phone.plan.id);
  expect(await asking(phone)).toEqual([]);
  expect(await phone.diary.meetups.get(phone.plan.id)).toEqual({
    ...before,
    updatedAt: expect.any(String),
  });
});

test("a plan that was moved asks again after its new time, until it is edited", async () => {
  const phone = await weekAfterPlan();
  const moved = { ...phone.plan, startAt: "2027-01-29T16:00" };
  await phone.diary.meetups.save(moved);
  expect(await asking(phone)).toEqual([]);
  phone.clock.advanceMinutes(31 * DAY);
  expect(await asking(phone)).toEqual([moved.startAt]);
  await phone.diary.meetups.save({ ...moved, memo: "Lovely" });
  expect(await asking(phone)).toEqual([]);
});

test("a merge and a restore are no answer", async () => {
  const phone = await weekAfterPlan();
  const { id: intoId } = await phone.addFriend("Mina Park");
  await phone.diary.friends.merge({ friendId: phone.mina.id, intoId, note: "" });
  const other = await openTestDiary({ now: "2027-01-30T12:00" });
  await restoreInto(other.diary, await backupOf(phone.diary));
  expect(await asking(other)).toEqual(["2027-01-21T16:00"]);
});

test("of an import, only what was still ahead asks", async () => {
  const phone = await openTestDiary();
  await importInto(
    phone.diary,
    strToU8("Date,Time,Friends\n2027-01-21,11:00,Mina\n2027-01-22,11:00,Mina\n"),
  );
  phone.clock.advanceMinutes(7 * DAY);
  expect(await asking(phone)).toEqual(["2027-01-22T11:00"]);
});

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
  "a flight from Seoul to %s neither makes a plan nor settles one",
  async (zone) => {
    const phone = await openTestDiary();
    phone.clock.flyTo("Asia/Seoul");
    const inHours = (hours) => wallTimeAt(phone.clock.now() + hours * 3_600_000, "Asia/Seoul");
    const mina = await phone.addFriend("Mina");
    const plannedAt = inHours(1);
    for (const startAt of [inHours(-1), plannedAt]) await phone.addMeetup(startAt, [mina]);
    phone.clock.advanceMinutes(2 * DAY);
    phone.clock.flyTo(zone);
    expect(await asking(phone)).toEqual([plannedAt]);
  },
);
