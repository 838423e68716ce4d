import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { dirname } from "node:path";
import { pathToFileURL } from "node:url";
import { unzipSync } from "fflate";
import { daylioBackup } from "../packages/diary/testing/imports.ts";
import { chooseBackup, expect, openApp, paint, tap, test } from "./support/index.ts";

const PEOPLE = ["Mina", "Joon", "Ava"];
const ATTACK = "<img src=x onerror=alert(1)>";

function sixYears(photo: Buffer) {
  const days = Array.from({ length: 2190 }, (_, n) => ({
    at: new Date(Date.UTC(2026, 11, 31 - n, 19)).toISOString().slice(0, 16),
    activities: n % 5 === 0 ? [PEOPLE[n % 3], "coffee"] : ["work"],
    ...(n === 0 && { note: ATTACK.replace("<", "&lt;"), photos: ["a"] }),
  }));
  return Buffer.from(daylioBackup(days, { People: PEOPLE }, { a: photo }));
}

test.use({ viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });

test("six years of Daylio come in with three taps, and leave again as a book that opens offline", async ({
  page,
  browser,
}, testInfo) => {
  await openApp(page);
  const { buffer } = await paint(page, "a.jpg", { width: 2000, height: 1000 });
  await tap(page, "Settings");
  await tap(page, "Import");
  await chooseBackup(page, sixYears(buffer), "Choose a file");
  await tap(page, "All of People");
  await tap(page, "Next");
  await tap(page, "Import 438 meetups");
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();

  await tap(page, "Calendar", "tab");
  await tap(page, /^Settings/);
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Back up diary")]);
  for (const [name, bytes] of Object.entries(unzipSync(readFileSync(await download.path())))) {
    mkdirSync(dirname(testInfo.outputPath(name)), { recursive: true });
    writeFileSync(testInfo.outputPath(name), bytes);
  }
  const book = await browser.newPage({ offline: true });
  await book.goto(pathToFileURL(testInfo.outputPath("index.html")).href);
  await expect(book.locator("h2")).toHaveText(["2021", "2022", "2023", "2024", "2025", "2026"]);
  await expect(book.locator("blockquote")).toHaveText(ATTACK);
  await book.locator("img").scrollIntoViewIfNeeded();
  await expect(book.locator("img")).toHaveJSProperty("naturalWidth", 1600);
  await book.close();
});
