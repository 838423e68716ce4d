import { control, expect, openApp, tap, test } from "./support/index.ts";

test.use({ edition: "demo", viewport: { width: 320, height: 568 } });

test("the keyboard's focus shifts no screen", async ({ page }) => {
  await openApp(page, { size: 20 });
  await tap(page, "Stats", "tab");
  // The other tabs and the Day sheet are now waiting out of sight.
  await page.getByLabel("Add friend").waitFor({ state: "attached" });
  await page.getByLabel("Next day").waitFor({ state: "attached" });
  const tab = control(page, "Friends", "tab");
  const before = await tab.boundingBox();
  await page.keyboard.press("Tab");
  await tab.evaluate((element) => element.scrollIntoView());
  await expect.poll(() => tab.boundingBox(), { timeout: 5000 }).toEqual(before);
});
