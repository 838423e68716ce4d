import { readFileSync, statSync, truncateSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { expect, test } from "vitest";
import { openDiary } from "../../src/index.ts";
import { LUNCH, MINA } from "../small-diary.ts";
import { LATEST, phoneWith, repairAndRead } from "./damaged-phone.ts";

const FRAME = 24 + 4096;

/** A phone whose app was killed after `work`, which so is in the log. */
async function killedAfter(work) {
  const running = phoneWith(LATEST);
  const connection = await running.device.connect();
  const diary = await openDiary({ ...running.device, connect: async () => connection });
  await work(diary, connection);
  const killed = phoneWith(dirname(running.path));
  await diary.close();
  return { ...killed, log: `${killed.path}-wal` };
}

const minaIn = ({ friends }) => friends.find(({ id }) => id === MINA.id).name;

test("a save whose checksum fails is left out, and the report says that the end is lost", async () => {
  const phone = await killedAfter(async ({ friends }) => {
    await friends.save({ ...MINA, name: "Earlier" });
    await friends.save({ ...MINA, name: "Later" });
  });
  const log = readFileSync(phone.log);
  log.write("H", log.indexOf("Later"));
  writeFileSync(phone.log, log);
  const repaired = await repairAndRead(phone);
  expect(minaIn(repaired)).toBe("Earlier");
  expect(repaired.losses.isCutShort).toBe(true);
});

test("a frame whose header was written over an old page brings no deleted meetup back", async () => {
  const phone = await killedAfter(async ({ friends, meetups }, connection) => {
    for (const name of ["A", "B", "C", "D"]) await friends.save({ ...MINA, name });
    await connection.exec("UPDATE meetups SET memo = 'Old page'");
    await meetups.delete(LUNCH.id);
    await connection.exec("PRAGMA wal_checkpoint(RESTART)");
    await friends.save({ ...MINA, name: "Latest" });
  });
  const log = readFileSync(phone.log);
  const frameAt = (at) => at - ((at - 32) % FRAME);
  const [old, end] = [frameAt(log.indexOf("Old page")), frameAt(log.indexOf("Latest")) + FRAME];
  log.copy(log, end, old, old + FRAME);
  log.copy(log, end + 4, end - FRAME + 4, end - FRAME + 24);
  writeFileSync(phone.log, log);
  const repaired = await repairAndRead(phone);
  expect(minaIn(repaired)).toBe("Latest");
  expect(repaired.meetups.map(({ id }) => id)).not.toContain(LUNCH.id);
});

test("the log of a database that was emptied is kept for the repair", async () => {
  const phone = await killedAfter(({ friends }) => friends.save({ ...MINA, name: "Logged" }));
  truncateSync(phone.path, 0);
  await expect(openDiary(phone.device)).rejects.toMatchObject({ reason: "damaged" });
  expect(statSync(phone.log).size).toBeGreaterThan(0);
  expect(minaIn(await repairAndRead(phone))).toBe("Logged");
});
