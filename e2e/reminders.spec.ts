import type { Page } from "@playwright/test";
import {
  addFriend,
  advanceClock,
  answer,
  control,
  expect,
  logMeetup,
  openApp,
  restartApp,
  tap,
  test,
} from "./support/index.ts";

declare global {
  /** The page's notifications that have not been closed. */
  var shown: Set<Notification>;
}

const showing = (page: Page) => page.evaluate(() => [...shown].map(({ body }) => body));

test.use({ permissions: ["notifications"] });

/** It is 10:00. The reminder is due at 11:05. */
test.beforeEach(async ({ page }) => {
  // The system draws a notification where no test can see it, so the real ones are noted.
  await page.addInitScript(() => {
    globalThis.shown = new Set();
    globalThis.Notification = class extends Notification {
      constructor(title: string, options?: NotificationOptions) {
        super(title, options);
        shown.add(this);
      }
      override close() {
        shown.delete(this);
        super.close();
      }
    };
  });
  await openApp(page);
  await tap(page, "Settings");
  await expect(page.getByText("reminders arrive only while this page is open")).toBeVisible();
  await tap(page, "1 hour", "radio");
  await tap(page, "Back");
  await addFriend(page, "Mina");
  await logMeetup(page, { friends: ["Mina"], time: "10:05", place: "Park" });
  await expect(control(page, /Park/)).toBeVisible();
});

test("acceptance 6: a reminder arrives 65 minutes after saving, and opens the editor", async ({
  page,
}) => {
  await restartApp(page);
  await advanceClock(page, 1);
  await tap(page, "Meetups", "tab");
  await expect(control(page, /Park/)).toBeVisible();
  await advanceClock(page, 60);
  expect(await showing(page)).toEqual([]);
  await advanceClock(page, 4);
  await expect.poll(() => showing(page)).toEqual(["How was your meetup at Park? Add a memo."]);

  await page.evaluate(() =>
    shown.forEach((notification) => notification.dispatchEvent(new Event("click"))),
  );
  await expect(control(page, "Place", "textbox")).toHaveValue("Park");
  await expect(control(page, "Memo", "textbox")).toBeFocused();
  await expect(control(page, "Memo", "textbox")).toBeInViewport();
  expect(await showing(page)).toEqual([]);
});

test("acceptance 7: deleting the meetup stops its reminder, and no other", async ({ page }) => {
  await logMeetup(page, { friends: ["Mina"], time: "10:30" });
  await tap(page, /Park/);
  await tap(page, "Delete");
  await answer(page, "Delete");
  await expect(control(page, /Place not set/)).toBeVisible();
  await expect(control(page, /Park/)).toBeHidden();
  await advanceClock(page, 120);
  await expect.poll(() => showing(page)).toEqual(["How was your meetup? Add a memo."]);
});
