import type { Page } from "@playwright/test";
import {
  addFriend,
  answer,
  control,
  expect,
  expectAccessible,
  leaveApp,
  logMeetup,
  openApp,
  restartApp,
  save,
  tap,
  test,
} from "./support/index.ts";

/** Leaves the app, so that its files are free, and reads every byte that the site has stored. */
async function storedText(page: Page): Promise<string> {
  await leaveApp(() => page.goto("./metadata.json"));
  return page.evaluate(async () => {
    async function read(entry: FileSystemHandle): Promise<string> {
      if (entry instanceof FileSystemFileHandle) return (await entry.getFile()).text();
      let text = "";
      if (entry instanceof FileSystemDirectoryHandle)
        for await (const child of entry.values()) text += await read(child);
      return text;
    }
    return read(await navigator.storage.getDirectory());
  });
}

test("Settings keeps a new purpose and the reminder toggle, and is accessible", async ({
  page,
}) => {
  await openApp(page);
  await tap(page, "Settings");
  await control(page, "Memo reminders", "switch").press("Space");
  await tap(page, "Add purpose");
  await control(page, "Label", "textbox").fill("MEAL");
  await tap(page, "Save");
  await expect(page.getByRole("alert")).toHaveText("Label is already in use");
  await expectAccessible(page);
  await control(page, "Label", "textbox").fill("Choir");
  await save(page);

  await restartApp(page);
  await tap(page, "Settings");
  await expect(control(page, "Choir")).toBeVisible();
  await expect(control(page, "Memo reminders", "switch")).not.toBeChecked();
  await tap(page, "Memo reminders", "switch");
  await expect(control(page, "3 hours", "radio")).toBeChecked();
  await expectAccessible(page);
});

test("a phone's browser, which can't show reminders, says so and never asks to", async ({
  page,
}) => {
  await page.addInitScript(() => {
    Object.defineProperty(navigator, "userAgent", { value: "Mozilla/5.0 (Linux; Android 10; K)" });
    Notification.requestPermission = () => (globalThis.wasAsked = Promise.resolve("granted"));
  });
  await openApp(page);
  await addFriend(page, "Mina");
  await logMeetup(page, { friends: ["Mina"], time: "18:00" });
  await tap(page, "Calendar", "tab");
  await tap(page, "Settings");
  await expect(page.getByText("only while this page is open on a computer")).toBeVisible();
  await expect(page.getByText("Photo library")).toBeVisible();
  await expect(page.getByText(/notifications/i)).toHaveCount(0);
  expect(await page.evaluate(() => "wasAsked" in globalThis)).toBe(false);
});

test("deleting all data leaves no deleted text in the browser's files", async ({ page }) => {
  await openApp(page);
  await addFriend(page, "Secret friend");
  await logMeetup(page, { friends: ["Secret friend"], memo: "Secret memo. ".repeat(150) });
  expect(await storedText(page)).toContain("Secret memo");

  await page.goBack();
  await logMeetup(page, { friends: ["Secret friend"], place: "Secret place" });
  await tap(page, "Calendar", "tab");
  await tap(page, "Settings");
  await tap(page, "Delete all data");
  await answer(page, "Continue");
  await answer(page, "Delete everything");
  await expect(page.getByText("Log your first meetup!")).toBeVisible();
  await expect(page.locator("body")).not.toContainText("Secret");

  const stored = await storedText(page);
  expect(stored).toContain("Celebration");
  expect(stored.match(/secret/gi)).toBeNull();

  await page.goBack();
  await addFriend(page, "Secret friend");
  // A tab that is closed right after the confirmation leaves this file.
  await page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    await root.getFileHandle("diary.db-erase", { create: true });
  });
  await restartApp(page);
  expect((await storedText(page)).match(/secret/gi)).toBeNull();
});
