import { control, expect, openApp, tap, test } from "./support/index.ts";

test.use({ edition: "demo", viewport: { width: 360, height: 740 } });

/** Runs in the page. Each stop is a share of the list's length. */
async function scrollThrough(list, stops) {
  for (const stop of stops) {
    list.scrollTop = stop * list.scrollHeight;
    await new Promise((resolve) => setTimeout(resolve, 150));
  }
}

test("a list that moves under another screen draws only a screenful, and is whole afterwards", async ({
  page,
}) => {
  await openApp(page, { size: 500 });
  await tap(page, "Meetups", "tab");
  const rows = control(page, /^\w+ \d+, \d+:\d\d/);
  const list = await rows.first().evaluateHandle((row) => {
    while (getComputedStyle(row).overflowY !== "auto") row = row.parentElement;
    return row;
  });
  await list.evaluate(scrollThrough, [1, 1, 1, 1, 1, 1, 0]);
  await page.touchscreen.tap(200, 480);
  await control(page, "Edit").waitFor();

  // A taller window needs rows that have never been drawn.
  await page.setViewportSize({ width: 360, height: 1100 });
  await list.evaluate(scrollThrough, [0.1, 1, 0, 1, 0.3, 0.6, 0.2]);
  await expect(page.getByText("Something went wrong")).toHaveCount(0);
  expect(await list.evaluate((it) => it.querySelectorAll("button").length)).toBeLessThan(30);

  await tap(page, "Back");
  const topsOf = (all) =>
    all.map((row) => row.getBoundingClientRect().top).filter((top) => top > 0);
  await expect(async () => {
    const tops = await rows.evaluateAll(topsOf);
    expect(tops.length).toBeGreaterThan(5);
    expect(new Set(tops).size).toBe(tops.length);
  }).toPass();
});
