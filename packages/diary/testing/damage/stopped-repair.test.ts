import { readFileSync, truncateSync } from "node:fs";
import { expect, test, vi } from "vitest";
import { faultOf, openDiary, setDiaryAside } from "../../src/index.ts";
import { LATEST, phoneWith } from "./damaged-phone.ts";

test.each([0, 1, 100, 4095, 4096])(
  "a database cut to %i bytes is no first launch",
  async (size) => {
    const phone = phoneWith(LATEST);
    const photos = await phone.device.photoFiles.list();
    truncateSync(phone.path, size);
    await expect(openDiary(phone.device)).rejects.toMatchObject({ reason: "damaged" });
    await expect(openDiary(phone.device)).rejects.toMatchObject({ reason: "damaged" });
    await (await phone.repair()).close();
    const diary = await openDiary(phone.device);
    await diary.sweep().finally(diary.close);
    expect(await phone.device.photoFiles.list()).toEqual(photos);
  },
);

test("a database that is gone is no first launch while its photos are there", async () => {
  const { device } = phoneWith(LATEST);
  await device.databaseFiles.remove();
  await expect(openDiary(device)).rejects.toMatchObject({ reason: "damaged" });
});

test("a copy that is cut short without an error leaves the database as it was", async () => {
  const { device, path } = phoneWith(LATEST);
  const before = readFileSync(path);
  async function create(name) {
    const sink = await device.setAsideFiles.create(name);
    return { ...sink, write: (bytes) => sink.write(bytes.subarray(0, 9000)) };
  }
  const cutting = { ...device, setAsideFiles: { ...device.setAsideFiles, create } };
  expect(await setDiaryAside(cutting).catch(faultOf)).toBe("full");
  expect(readFileSync(path).equals(before)).toBe(true);
  expect(await device.setAsideFiles.list()).toEqual([]);
});

test("a damaged database that a kill left in place is not written to", async () => {
  const phone = phoneWith(LATEST);
  phone.zeroPage(phone.rootOf("meetupsScheduled"));
  const before = readFileSync(phone.path);
  const databaseFiles = { ...phone.device.databaseFiles, remove: async () => undefined };
  await setDiaryAside({ ...phone.device, databaseFiles });
  await expect(openDiary(phone.device)).rejects.toMatchObject({ reason: "damaged" });
  expect(readFileSync(phone.path).equals(before)).toBe(true);
});

/** Two launches die in the repair, with no chance to note it, and the next ones don't start it. */
async function dieTwice({ device }) {
  await setDiaryAside(device);
  for (let launch = 0; launch < 2; launch++) {
    const connection = await device.connect();
    const list = vi.fn(() => new Promise(() => undefined));
    const photoFiles = { ...device.photoFiles, list };
    void openDiary({ ...device, photoFiles, connect: async () => connection });
    await vi.waitFor(() => expect(list).toHaveBeenCalled());
    await connection.close();
  }
  await expect(openDiary(device)).rejects.toMatchObject({ reason: "unrepaired" });
  await expect(openDiary(device)).rejects.toMatchObject({ reason: "unrepaired" });
}

test("a repair that has died twice waits to be asked again, and then loses nothing", async () => {
  const phone = phoneWith(LATEST);
  const sound = await phone.contents();
  await dieTwice(phone);
  await (await openDiary(phone.device, "retry")).close();
  expect(await phone.contents()).toEqual(sound);
});

test("a repair that is skipped leaves a diary that opens, and the damaged one set aside", async () => {
  const phone = phoneWith(LATEST);
  await dieTwice(phone);
  await (await openDiary(phone.device, "skip")).close();
  const diary = await openDiary(phone.device);
  await diary.sweep().finally(diary.close);
  expect(await phone.device.setAsideFiles.list()).toEqual(["1/diary.db"]);
  expect(await phone.device.photoFiles.list()).toHaveLength(4);
});
