import { answer, control, expect, openApp, tap, test } from "./support/index.ts";

const meetups = ["Café", "Park"].map((place) => ({
  startAt: "2026-12-12T18:00",
  friends: ["Mina"],
  place,
  photos: 2,
}));

test.use({ edition: "demo", viewport: { width: 320, height: 568 }, reducedMotion: "reduce" });

test("the Undo bar covers no screen's controls", async ({ page }) => {
  const bar = page.getByRole("status").filter({ hasText: "Meetup deleted" });
  async function expectClear(...names) {
    for (const name of names) {
      await expect(async () => {
        const [a, b] = [await bar.boundingBox(), await control(page, name).boundingBox()];
        const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
        const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
        expect(Math.min(across, down), String(name)).toBeLessThanOrEqual(0);
      }).toPass({ timeout: 5000 });
    }
  }

  await openApp(page, { diary: { meetups } });
  // However slow the machine, the offer's ten seconds never run out.
  await page.evaluate(() => {
    const { setTimeout: later } = window;
    Object.assign(window, { setTimeout: (run, ms) => (ms === 10_000 ? 0 : later(run, ms)) });
  });
  await tap(page, "Previous month");
  await tap(page, /December 12, 2026/);
  await tap(page, /Café/);
  await tap(page, "Delete");
  await answer(page, "Delete");
  await expectClear(/Park/, "Add meetup here", "Next day");
  await tap(page, "Close");
  await expectClear("Today", "Add meetup");
  await tap(page, "Today");
  await expectClear(/January 31, 2027/, "Add meetup", "Edit my character", "Next month");
  for (const step of ["Settings", "Import"]) await tap(page, step);
  await expectClear("Choose a file");
  for (const step of ["Cancel", "Back"]) await tap(page, step);

  await tap(page, "Friends", "tab");
  await expectClear("Add friend");
  await tap(page, "1 meetup with Mina");
  await expectClear("Add meetup");
  await tap(page, "Keepsake");
  await expectClear("Save picture");
  await tap(page, "Close");
  await tap(page, /^Open photo 1,/);
  await expectClear("Close", /2026, Park$/, "Next photo");
  await tap(page, "Undo");
  await expect(page.getByText("1 / 4")).toBeVisible();
});
