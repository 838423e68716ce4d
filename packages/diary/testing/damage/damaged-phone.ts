import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { DatabaseSync } from "node:sqlite";
import type { DiaryContents } from "@meetup/model";
import { openRepository } from "@meetup/storage";
import { MIGRATIONS } from "@meetup/storage/testing";
import { onTestFinished } from "vitest";
import {
  openDiary,
  setDiaryAside,
  type Device,
  type Diary,
  type RepairReport,
} from "../../src/index.ts";
import { databaseIn, diskDevice } from "../disk-diary.ts";

export const PAGE = 4096;

export const fixture = (format: number): string =>
  join(import.meta.dirname, "../upgrades/fixtures", `format-${format}`);
export const LATEST = fixture(MIGRATIONS.length);

export interface Phone {
  device: Device;
  path: string;
  /** Changes the bytes of the closed database. */
  spoil(change: (bytes: Buffer) => Buffer): void;
  zeroPage(number: number): void;
  /** The first page of a table or an index. */
  rootOf(name: string): number;
  /** What "Set it aside and repair" does. */
  repair(): Promise<Diary>;
  /** Throws unless the database is sound. */
  contents(): Promise<DiaryContents>;
}

/** A copy of the diary in `source`, for the length of a test. */
export function phoneWith(source: string): Phone {
  const folder = mkdtempSync(join(tmpdir(), "diary-damage-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  cpSync(source, folder, { recursive: true });
  const path = databaseIn(folder);
  const device = { ...diskDevice(folder), clock: () => Date.now() + 1000 };
  const spoil: Phone["spoil"] = (change) => writeFileSync(path, change(readFileSync(path)));

  function valueOf(query: string): unknown {
    using database = new DatabaseSync(path);
    return Object.values(database.prepare(query).get() ?? {})[0];
  }

  return {
    device,
    path,
    spoil,
    zeroPage: (number) => spoil((bytes) => bytes.fill(0, (number - 1) * PAGE, number * PAGE)),
    rootOf: (name) => Number(valueOf(`SELECT rootpage FROM sqlite_schema WHERE name = '${name}'`)),
    repair: () => setDiaryAside(device).then(() => openDiary(device)),
    contents: async () => {
      const verdict = valueOf("PRAGMA integrity_check");
      if (verdict !== "ok") throw new Error(String(verdict));
      const repository = await openRepository(await device.connect(), new Date().toISOString());
      return repository.contents.read().finally(repository.close);
    },
  };
}

export async function repairAndRead(
  phone: Phone,
): Promise<DiaryContents & Partial<Pick<RepairReport, "losses" | "flaws">>> {
  const { repair, close } = await phone.repair();
  await close();
  return { ...(await phone.contents()), losses: repair?.losses, flaws: repair?.flaws };
}
