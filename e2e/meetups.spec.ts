import {
  addFriend,
  control,
  expect,
  logMeetup,
  openApp,
  swipe,
  tap,
  test,
} from "./support/index.ts";

test("what the user wrote stays text", async ({ page }) => {
  const markup = "<img src=x onerror=alert(1)> '; DROP TABLE--";
  await openApp(page);
  await addFriend(page, "<b>%_</b>");
  await logMeetup(page, { friends: ["<b>%_</b>"], place: markup });
  await control(page, "Search", "textbox").fill("%_ drop");
  await tap(page, /DROP TABLE/);
  await expect(control(page, markup, "heading")).toBeVisible();
});

test("a second tab says so, and opens once the first has closed", async ({ page, context }) => {
  await openApp(page);
  await addFriend(page, "Mina");
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText("Your diary is open in another tab")).toBeVisible();
  await page.close();
  await tap(second, "Try again");
  await tap(second, "Friends", "tab");
  await expect(control(second, /^Mina/)).toBeVisible();
});

test.describe("a long list", () => {
  test.use({ edition: "demo" });
  test("a finger scrolls it, page after page, to its oldest meetup", async ({ page }) => {
    await openApp(page, { size: 70 });
    await tap(page, "Meetups", "tab");
    const rows = control(page, /^\w+ \d+, \d+:\d\d/);
    const newest = await rows.first().getAttribute("aria-label");
    await tap(page, "Oldest first");
    await expect(rows.first()).not.toHaveAttribute("aria-label", newest);
    const oldest = await rows.first().getAttribute("aria-label");
    await tap(page, "Newest first");
    await expect(rows.first()).toHaveAttribute("aria-label", newest);

    await swipe(rows.nth(3), "up", 300);
    await expect(control(page, newest)).not.toBeInViewport();
    await page.mouse.move(150, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(control(page, oldest)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });
});
