import { control, expect, openApp, swipe, tap, test } from "./support/index.ts";

test.use({ edition: "demo" });

test("the grid keeps only the photos near the screen, and the viewer swipes from one page of them to the next", async ({
  page,
}) => {
  const meetups = Array.from({ length: 20 }, (_, at) => ({
    startAt: `2026-12-${31 - at}T18:00`,
    friends: ["Mina"],
    place: `Place ${at + 1}`,
    photos: 10,
  }));
  await openApp(page, { diary: { meetups } });
  await tap(page, "Friends", "tab");
  await tap(page, "20 meetups with Mina");
  await tap(page, "All 200 photos");

  await control(page, /^Open photo 20,/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(control(page, /^Open photo 60,/)).toBeInViewport({ timeout: 300 });
  }).toPass();
  expect(await control(page, /^Open photo/).count()).toBeLessThan(100);

  await tap(page, /^Open photo 60,/);
  await swipe(control(page, "Photo 60 of 200", "img"), "left");
  await expect(control(page, "Photo 61 of 200", "img").locator("img")).toBeVisible();
  await tap(page, "Friday, December 25, 2026, Place 7");
  await expect(control(page, "Place 7", "heading")).toBeVisible();
  await page.goBack();
  await expect(control(page, "Photo 61 of 200", "img")).toBeInViewport();
});

test("the page draws few meetups below its story, until it is scrolled", async ({ page }) => {
  const meetups = Array.from({ length: 40 }, (_, at) => ({
    startAt: `2026-${at < 20 ? 12 : 11}-${30 - (at % 20)}T18:00`,
    friends: ["Mina"],
    place: `Place ${at + 1}`,
    memo: at === 0 ? "A line\n".repeat(50) : "",
  }));
  await openApp(page, { diary: { meetups } });
  await tap(page, "Friends", "tab");
  await tap(page, "40 meetups with Mina");
  await control(page, "Mina", "heading").hover();
  // Longer than the list waits before it draws ahead.
  await page.waitForTimeout(400);
  expect(await control(page, /PM.*Place \d/).count()).toBeLessThan(4);

  for (const place of [1, 40]) {
    await expect(async () => {
      await page.mouse.wheel(0, 400);
      await expect(control(page, new RegExp(`PM.*Place ${place}\\b`))).toBeInViewport({
        timeout: 100,
      });
    }).toPass({ intervals: [0] });
  }
});
