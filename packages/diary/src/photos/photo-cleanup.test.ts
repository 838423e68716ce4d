import { connectToSqlite } from "@meetup/storage/testing";
import { expect, test } from "vitest";
import { openTestDiary } from "../../testing/index.ts";
import { openDiary } from "../index.ts";

async function withStray() {
  const world = await openTestDiary();
  await world.photoFiles.write("photos/stray.jpg", new Uint8Array(1));
  world.clock.advanceMinutes(1);
  return { ...world, names: () => [...world.photoFiles.files.keys()] };
}

test("the sweep takes a stray from an earlier launch, and spares a file from this one", async () => {
  const { device, photoFiles, names } = await withStray();
  const diary = await openDiary(device);
  await photoFiles.write("photos/new.jpg", new Uint8Array(1));
  await diary.sweep();
  expect(names()).toEqual(["photos/new.jpg"]);
});

test("a newly created database sweeps nothing, at its first launch or a later one", async () => {
  const { device, clock, names } = await withStray();
  const connection = connectToSqlite();
  for (let launch = 0; launch < 2; launch++) {
    await (await openDiary({ ...device, connect: async () => connection })).sweep();
    clock.advanceMinutes(1);
  }
  expect(names()).toEqual(["photos/stray.jpg"]);
});

test("a database that can't say who owns the files sweeps nothing", async () => {
  const { device, connection, names } = await withStray();
  const diary = await openDiary(device);
  connection.beforeStatement = (statement) => {
    if (statement.includes("FROM photos")) throw new Error("database disk image is malformed");
  };
  await diary.sweep();
  expect(names()).toEqual(["photos/stray.jpg"]);
});
