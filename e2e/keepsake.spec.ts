import { readFile } from "node:fs/promises";
import { pngWithoutMetadata } from "@meetup/files";
import type { Page } from "@playwright/test";
import { expect, expectAccessible, openApp, tap, test } from "./support/index.ts";

test.use({ edition: "demo" });

const SAVE = /^Save picture|^Picture saved/;

/** Of 255 levels. Chromium smooths a photo's round corners a little differently each time. */
const SMOOTHING = 24;

function largestDifference(page: Page, ...files: Buffer[]): Promise<number> {
  return page.evaluate(
    async (pngs) => {
      const [first, second] = await Promise.all(
        pngs.map(async (png) => {
          const bytes = Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0));
          const image = await createImageBitmap(new Blob([bytes]));
          const canvas = new OffscreenCanvas(image.width, image.height).getContext("2d");
          canvas.drawImage(image, 0, 0);
          return canvas.getImageData(0, 0, image.width, image.height).data;
        }),
      );
      if (first.length !== second.length) return Infinity;
      return first.reduce((most, level, at) => Math.max(most, Math.abs(level - second[at])), 0);
    },
    files.map((file) => file.toString("base64")),
  );
}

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
  const light = await save();
  expect(light.readUInt32BE(16)).toBe(1080);
  expect(pngWithoutMetadata(light)).toHaveLength(light.length);

  await page.emulateMedia({ colorScheme: "dark" });
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByRole("button", { name: SAVE })).toBeInViewport({ ratio: 1 });
  expect(await largestDifference(page, light, await save())).toBeLessThan(SMOOTHING);

  await tap(page, "Change photo 1");
  await expectAccessible(page);
  await tap(page, /^Use photo 2,/);
  expect(await largestDifference(page, light, await save())).toBeGreaterThan(SMOOTHING);
});
