import { readFile } from "node:fs/promises";
import type { Page } from "@playwright/test";
import { strFromU8, unzipSync } from "fflate";
import { withJson } from "../packages/diary/testing/backup-helpers.ts";
import {
  chooseBackup,
  OLD_BACKUP,
  expect,
  expectAccessible,
  leaveApp,
  openApp,
  restartApp,
  tap,
  test,
} from "./support/index.ts";

async function backUp(page: Page) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(page, "Back up diary")]);
  await expect(page.getByText("Backup saved")).toBeVisible();
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

async function restore(page: Page, buffer: Buffer) {
  await chooseBackup(page, buffer);
  await tap(page, "Restore");
  await expect(page.getByText("Diary restored")).toBeVisible();
}

/** What a backup holds, apart from when it was made and what its restores remember. */
function contentsOf(buffer: Buffer) {
  const { "diary.json": json, "index.html": _book, ...photos } = unzipSync(buffer);
  const hex = Object.entries(photos).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString("hex"),
  ]);
  return {
    ...JSON.parse(strFromU8(json)),
    exportedAt: null,
    origins: null,
    files: Object.fromEntries(hex),
  };
}

test.describe("with a diary", () => {
  test.use({ edition: "demo" });

  test("a diary with photos moves whole to another browser", async ({ page, browser, baseURL }) => {
    await openApp(page, { size: 30 });
    await tap(page, "Settings");
    const backup = await backUp(page);
    expect(backup.name).toMatch(/^friend-meetup-log-2027-01-20-10\d\d\.zip$/);
    await expect(page.getByText(/^Jan 20, 2027, 10:/)).toBeVisible();
    const before = contentsOf(backup.buffer);
    expect(before.meetups).toHaveLength(30);
    expect(Object.keys(before.files).length).toBeGreaterThan(3);

    const other = await (await browser.newContext({ baseURL })).newPage();
    await openApp(other, { diary: {} });
    await tap(other, "Settings");
    await chooseBackup(other, backup.buffer);
    await expect(other.getByText(/^Adds 30 meetups.* photos/)).toBeVisible();
    await tap(other, "Restore");
    await expect(other.getByText("Diary restored")).toBeVisible();
    expect(contentsOf((await backUp(other)).buffer)).toEqual(before);

    await restore(other, backup.buffer);
    await expect(other.getByText(/nothing to add/)).toBeVisible();
    await other.context().close();
  });

  test("a review of many differences draws few, and keeps its picks and its button", async ({
    page,
  }) => {
    await openApp(page, { size: 150 });
    await tap(page, "Settings");
    const edited = withJson((await backUp(page)).buffer, ({ meetups }) => {
      for (const meetup of meetups) meetup.memo = "As the backup has it";
    });
    await chooseBackup(page, Buffer.from(edited));
    const review = page.getByRole("dialog");
    await expect(review.getByText("150 differences")).toBeVisible();
    // The browser's Back closes the review, and leaves Settings open.
    await page.evaluate(() => history.back());
    await expect(review).toBeHidden();
    await chooseBackup(page, Buffer.from(edited));
    await expect(review.getByText("150 differences")).toBeVisible();
    expect(await review.getByRole("radio").count()).toBeLessThan(60);

    await tap(page, "Take all from the backup");
    await review
      .getByRole("radio", { name: /^In your diary/ })
      .nth(3)
      .tap();
    await expect(review.getByText("1 kept · 149 taken from the backup")).toBeInViewport();
    await tap(page, "Restore");
    await expect(page.getByText("Kept your version for 1 difference.")).toBeVisible();
  });
});

test("offline, a bad file is explained and a good one restores for good", async ({
  page,
  context,
}) => {
  const backup = await readFile(OLD_BACKUP);
  await openApp(page);
  await context.setOffline(true);
  await tap(page, "Settings");

  await chooseBackup(page, backup.subarray(0, 2000));
  await expect(page.getByText(/cut short/)).toBeVisible();
  await restore(page, backup);

  await context.setOffline(false);
  await restartApp(page);
  await tap(page, "Meetups", "tab");
  await expect(page.getByRole("button", { name: /Café Ünye/ })).toBeVisible();
});

test("a render error offers a backup, and Try again", async ({ page }) => {
  await openApp(page);
  await tap(page, "Settings");
  await restore(page, await readFile(OLD_BACKUP));
  await tap(page, "Back");
  const format = await page.evaluateHandle(() => {
    const { prototype } = Intl.DateTimeFormat;
    const original = Object.getOwnPropertyDescriptor(prototype, "format");
    Object.defineProperty(prototype, "format", { get: () => undefined });
    return { mend: () => void Object.defineProperty(prototype, "format", original) };
  });
  await tap(page, "Meetups", "tab");
  await expect(page.getByText("Something went wrong")).toBeVisible();
  await format.evaluate(({ mend }) => mend());
  await expectAccessible(page);

  expect(contentsOf((await backUp(page)).buffer).meetups).toHaveLength(2);
  await tap(page, "Try again");
  await expect(page.getByRole("tab", { name: "Calendar" })).toBeVisible();
});

/** Overwrites SQLite's header, from a page of the same site that has no database open. */
async function damageDatabase(page: Page) {
  await page.route("**/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await leaveApp(() => page.goto("./blank"));
  await expect(() =>
    page.evaluate(async () => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
      for await (const handle of pool.values()) {
        const position = (await (await handle.getFile()).slice(0, 4112).text()).indexOf(
          "SQLite format",
        );
        if (position < 0) continue;
        const file = await handle.createWritable({ keepExistingData: true });
        // The browser build's own header comes first, and then SQLite's.
        await file.write({ type: "write", position: 3, data: "?" });
        await file.write({ type: "write", position: 4096, data: "Damaged".repeat(9) });
        await file.close();
      }
    }),
  ).toPass();
}

test("a diary whose headers are overwritten is repaired, and the damaged file can be exported", async ({
  page,
}) => {
  await openApp(page);
  await tap(page, "Settings");
  await restore(page, await readFile(OLD_BACKUP));
  const before = contentsOf((await backUp(page)).buffer);
  await damageDatabase(page);

  await page.goto("./");
  await expect(page.getByText("Your diary is damaged")).toBeVisible();
  await tap(page, "Show details");
  await expect(page.getByText(/file is not a database/)).toHaveCSS("user-select", "text");
  await expectAccessible(page);
  await tap(page, "Set it aside and repair");
  await expect(page.getByText("It holds 2 meetups, 2 friends and 3 photos.")).toBeVisible();
  await expectAccessible(page);
  expect(contentsOf((await backUp(page)).buffer)).toEqual(before);

  await tap(page, "Open diary");
  await tap(page, "Settings");
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, /^Export the diary set aside/),
  ]);
  const files = unzipSync(await readFile(await download.path()));
  expect(strFromU8(files["1/diary.db"])).toMatch(/^Damaged.*Café Ünye/s);
  await tap(page, "Delete the diary set aside");
  await tap(page, "Delete");
  await expect(page.getByText("Delete the diary set aside")).toBeHidden();
});
