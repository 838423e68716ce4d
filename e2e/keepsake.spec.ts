import { readFile } from "node:fs/promises";
import { pngWithoutMetadata } from "@meetup/files";
import { expect, expectAccessible, openApp, tap, test } from "./support/index.ts";

test.use({ edition: "demo" });

const SAVE = /^Save picture|^Picture saved/;

test("a keepsake is saved 1,080 pixels wide, the same in both themes and on any screen", async ({
  page,
}) => {
  async function save() {
    const [download] = await Promise.all([page.waitForEvent("download"), tap(page, SAVE)]);
    expect(download.suggestedFilename()).toBe("2026-with-Mina.png");
    return readFile(await download.path());
  }

  const meetups = [{ startAt: "2026-08-01T18:00", friends: ["Mina"], photos: 5 }];
  await openApp(page, { diary: { meetups } });
  await tap(page, "Friends", "tab");
  await tap(page, "1 meetup with Mina");
  await tap(page, "Keepsake");
  await expectAccessible(page);
  // Chromium smooths round corners a little differently once a theme has been emulated.
  await page.emulateMedia({ colorScheme: "dark" });
  await page.emulateMedia({ colorScheme: "light" });
  const light = await save();
  expect(light.readUInt32BE(16)).toBe(1080);
  expect(pngWithoutMetadata(light)).toHaveLength(light.length);

  await page.emulateMedia({ colorScheme: "dark" });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole("button", { name: SAVE })).toBeInViewport({ ratio: 1 });
  expect(light.equals(await save())).toBe(true);

  await tap(page, "Change photo 1");
  await tap(page, /^Use photo 2,/);
  await expectAccessible(page);
  expect(light.equals(await save())).toBe(false);
});
