import {
  addFriend,
  control,
  expect,
  fillMeetup,
  logMeetup,
  longPress,
  openApp,
  save,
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
  await logMeetup(page, { friends: ["<b>%_</b>"] });
  await expect(page.getByText("Meetup saved. Your search hides it.")).toBeVisible();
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

const topOf = async (target) => Math.round((await target.boundingBox()).y);

function nameOfTopRow(rows) {
  const inView = rows
    .map((row) => [row.getBoundingClientRect().top, row.ariaLabel])
    .filter(([top]) => top > 100);
  return inView.sort(([a], [b]) => a - b)[0][1];
}

test.describe("a long list", () => {
  test.use({ edition: "demo" });
  test("a finger scrolls it, page after page, to its oldest meetup", async ({ page }) => {
    await openApp(page, { size: 70 });
    await tap(page, "Meetups", "tab");
    const rows = control(page, /^\w+ \d+, \d+:\d\d/);
    const newest = await rows.first().getAttribute("aria-label");
    await tap(page, "Newest first");
    await expect(rows.first()).not.toHaveAttribute("aria-label", newest);
    const oldest = await rows.first().getAttribute("aria-label");
    await tap(page, "Oldest first");
    await expect(rows.first()).toHaveAttribute("aria-label", newest);

    await swipe(rows.nth(3), "up", 300);
    await expect(control(page, newest)).not.toBeInViewport();
    await page.mouse.move(150, 400);
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(control(page, oldest)).toBeInViewport({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });

  test("its heading sticks and jumps, and from there it scrolls both ways without a lurch", async ({
    page,
  }) => {
    await openApp(page, { size: 1500, meetupsPerYear: 300 });
    await tap(page, "Meetups", "tab");
    const heading = (month) => control(page, `${month}, choose a month`);
    const rows = control(page, /^\w+ \d+, \d+:\d\d/);
    const top = await topOf(control(page, /^Coming up/));
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 1200);
    await expect.poll(() => topOf(heading("January 2027"))).toBe(top);

    for (const button of ["January 2027, choose a month", "2023", "June 2023"])
      await tap(page, button);
    await expect.poll(() => topOf(heading("June 2023"))).toBe(top);

    // Two more pages arrive above, while the rows follow the wheel to within half a row.
    await page.mouse.move(150, 400);
    for (let turn = 0; turn < 36; turn += 1) {
      const row = control(page, await rows.evaluateAll(nameOfTopRow));
      const before = await topOf(row);
      await page.mouse.wheel(0, -240);
      await expect.poll(() => topOf(row), { intervals: [20] }).toBeCloseTo(before + 240, -2);
    }
    await expect(async () => {
      await page.mouse.wheel(0, 1500);
      await expect(heading("March 2023")).toBeInViewport({ timeout: 100 });
    }).toPass({ intervals: [0] });
  });

  test("a saved plan unfolds without moving it, and after a jump Coming up unfolds in view", async ({
    page,
  }) => {
    const meetups = Array.from({ length: 120 }, (_, at) => ({
      startAt: new Date(Date.UTC(2026, 11, 12 + at, 18)).toISOString().slice(0, 16),
      friends: ["Mina"],
      place: `Place ${at}`,
    }));
    await openApp(page, { diary: { meetups } });
    await tap(page, "Meetups", "tab");
    const [fold, row, nearest] = [/^Coming up/, /Place 25,/, /Place 39,/].map((name) =>
      control(page, name),
    );
    await fold.hover();
    await page.mouse.wheel(0, 1100);
    await expect(row).toBeInViewport();
    await tap(page, "Add meetup");
    const before = await topOf(page.locator('[aria-label*="Place 25,"]'));
    await fillMeetup(page, { friends: ["Mina"], purpose: "Coffee", date: "2027-02-02" });
    await save(page);
    await expect.poll(() => topOf(row)).toBeCloseTo(before, -1);

    await tap(page, "Meetups", "tab");
    await expect(nearest).toBeInViewport();
    await fold.tap();
    for (const button of ["January 2027, choose a month", "2026", "December 2026"])
      await tap(page, button);
    await expect(control(page, /Place 19,/)).toBeInViewport();
    await page.mouse.move(150, 400);
    await expect(async () => {
      await page.mouse.wheel(0, -1500);
      await expect(fold).toBeInViewport({ ratio: 1, timeout: 200 });
    }).toPass({ intervals: [0] });
    await page.mouse.wheel(0, 10);
    await fold.tap();
    await expect(nearest).toBeInViewport();
    await expect(fold).toBeInViewport();
  });

  test("a long press ticks its row and lets go of it, and Back leaves Select", async ({ page }) => {
    await openApp(page, { size: 70 });
    await tap(page, "Meetups", "tab");
    await longPress(control(page, /^\w+ \d+, \d+:\d\d/).nth(1));
    await expect(page.getByRole("checkbox", { checked: true })).toHaveCSS("opacity", "1");
    await page.getByRole("checkbox", { checked: false }).first().tap();
    await expect(control(page, "2 selected", "heading")).toBeVisible();
    await page.goBack();
    await expect(control(page, "Newest first")).toBeVisible();
  });

  test("one row at a time is swiped open, and none that scrolls into view", async ({ page }) => {
    await openApp(page, { size: 70 });
    const revealed = control(page, "Delete");
    for (const [tab, name] of [
      ["Friends", /, Last met/],
      ["Meetups", /^\w+ \d+, \d+:\d\d/],
    ]) {
      await tap(page, tab, "tab");
      const [first, second] = [control(page, name).nth(0), control(page, name).nth(1)];
      await swipe(first, "left", 120);
      await expect(revealed).toHaveCount(1);
      await swipe(second, "left", 120);
      await expect.poll(async () => (await first.boundingBox()).x).toBeGreaterThan(0);
      await expect(revealed).toHaveCount(1);
      expect((await second.boundingBox()).x).toBeLessThan(0);
    }
    await page.mouse.move(150, 400);
    await page.mouse.wheel(0, 2500);
    await expect(revealed).toHaveCount(0);
  });
});
