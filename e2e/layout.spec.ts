import { control, expect, openApp, tap, test } from "./support/index.ts";

test.use({ edition: "demo" });

const meetups = Array.from({ length: 6 }, (_, at) => ({
  startAt: `2027-01-1${at}T10:00`,
  friends: ["Mina"],
  place: `Pier ${at}`,
}));

// public/index.html finds these screens by React Navigation's inline styles, which may change.
test("a tab behind another, and a covered screen, keep their size and aren't drawn", async ({
  page,
}) => {
  await openApp(page, { diary: { meetups } });
  for (const [name, leave] of [
    ["Settings", () => tap(page, "Meetups", "tab")],
    ["Newest first", () => tap(page, /Pier 5/)],
  ]) {
    const button = await control(page, name).elementHandle();
    const look = () =>
      button.evaluate((node) => ({ isDrawn: node.checkVisibility(), width: node.offsetWidth }));
    const { isDrawn, width } = await look();
    expect(isDrawn).toBe(true);
    await leave();
    await expect.poll(look, name).toEqual({ isDrawn: false, width });
  }
});

test("a search's last result can be scrolled above the keyboard", async ({ page }) => {
  await openApp(page, { diary: { meetups } });
  await tap(page, "Meetups", "tab");
  await control(page, "Search", "textbox").fill("pier");
  await expect(page.getByText("6 meetups match")).toBeVisible();
  // A browser makes room for its keyboard by shortening the page.
  await page.setViewportSize({ width: 390, height: 500 });
  await page.mouse.move(195, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(control(page, /Pier 0/)).toBeInViewport({ ratio: 1, timeout: 500 });
  }).toPass();
});
