import type { Locator } from "@playwright/test";
import {
  addFriend,
  choosePhotos,
  control,
  expect,
  fillMeetup,
  openApp,
  paint,
  swipe,
  tap,
  test,
} from "./support/index.ts";

/**
 * Two touches on one spot, 250 ms apart by the page's clock, which stands still so that a busy
 * machine can't stretch the gap. The second waits for `next`, which the first brings.
 */
async function doubleTap(target: Locator, next?: Locator) {
  const page = target.page();
  await target.tap({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.runFor(125);
  await next?.waitFor({ state: "attached" });
  await page.clock.runFor(125);
  await page.touchscreen.tap(x + width / 2 + 5, y + height / 2 - 5);
  await page.clock.runFor(500);
  await page.clock.resume();
}

test("a double tap on Save or on a photo's × acts once", async ({ page }) => {
  await openApp(page);
  await addFriend(page, "Mina");
  await tap(page, "Calendar", "tab");
  await tap(page, "Add meetup");
  await fillMeetup(page, { friends: ["Mina"], purpose: "Coffee" });
  await tap(page, "New friend");
  await control(page, "Name", "textbox").fill("Joon");
  await doubleTap(control(page, "Save"), control(page, "Joon", "checkbox"));
  await expect(control(page, "Joon", "checkbox")).toBeChecked();

  const size = { width: 300, height: 300 };
  await choosePhotos(page, await Promise.all([1, 2, 3].map((n) => paint(page, `${n}.jpg`, size))));
  await expect(control(page, /^Arrange photo/).locator("img")).toHaveCount(3);
  await doubleTap(control(page, /^Remove photo 1/));
  await expect(control(page, /^Remove photo/)).toHaveCount(2);

  await doubleTap(control(page, "Save"), control(page, "Settings"));
  await expect(control(page, /January 20, 2027, with Joon, Mina/)).toBeVisible();
});

test("a double tap opens a day, and pages two months", async ({ page }) => {
  await openApp(page);
  await doubleTap(control(page, /January 5, 2027/), page.getByRole("dialog"));
  await tap(page, "Close");
  await doubleTap(control(page, "Next month"));
  await expect(control(page, /^March 2027/)).toBeVisible();
});

test.describe("with a diary", () => {
  test.use({ edition: "demo" });

  test("a double tap neither falls through a dialog nor answers the next", async ({ page }) => {
    await openApp(page, { size: 30 });
    const dialog = page.getByRole("alertdialog");
    await tap(page, "Meetups", "tab");
    await swipe(control(page, /^\w{3} \d+, /).first(), "left");
    await tap(page, "Delete");
    await doubleTap(dialog.getByRole("button", { name: "Delete" }));
    await tap(page, "Calendar", "tab");

    await tap(page, "Settings");
    await tap(page, "Delete all data");
    await doubleTap(dialog.getByRole("button", { name: "Continue" }));
    await expect(dialog.getByRole("button", { name: "Delete everything" })).toBeVisible();
  });

  test("a double tap on a found friend ticks nobody else, and New friend takes the search", async ({
    page,
  }) => {
    await openApp(page, { size: 20, friendCount: 200 });
    await tap(page, "Add meetup");
    await control(page, "Search", "textbox").fill("tomas");
    const found = page.getByRole("checkbox").first();
    await expect(found).toHaveAccessibleName(/^Tomás/);
    await doubleTap(found);
    await expect(page.getByRole("checkbox", { checked: true })).toHaveAccessibleName(/^Tomás/);
    await expect(control(page, "Search", "textbox")).toHaveValue("");

    await control(page, "Search", "textbox").fill("Tom");
    await tap(page, "New friend");
    await expect(control(page, "Name", "textbox")).toHaveValue("Tom");
  });
});
