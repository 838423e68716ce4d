import type { Locator, Page } from "@playwright/test";
import {
  addFriend,
  advanceClock,
  answer,
  control,
  drag,
  expect,
  expectAccessible,
  fillMeetup,
  logMeetup,
  longPress,
  openApp,
  save,
  swipe,
  tap,
  test,
} from "./support/index.ts";

const day = (page: Page, date: string) => control(page, new RegExp(`^\\w+day, ${date}, 20\\d\\d`));
const title = (page: Page) => control(page, /show the year$/);
const pager = (page: Page) => page.getByTestId("month-pager");
const month = (page: Page, key = "2027-01") => page.getByTestId(`page-${key}`);
const sheet = (page: Page) => page.getByRole("dialog");
const cards = (page: Page) => sheet(page).getByRole("button", { name: /^\d+:\d\d/ });
const leftEdge = async (element: Locator) => (await element.boundingBox()).x;

async function expectWithin(inner: Locator, outer: Locator) {
  const [a, b] = [await inner.boundingBox(), await outer.boundingBox()];
  const [x, y] = [a.x + a.width / 2 - b.x, a.y + a.height / 2 - b.y];
  expect([x > 0, x < b.width, y > 0, y < b.height]).toEqual([true, true, true, true]);
}

/** Gives a function that lists the elements of the grid that have changed since. */
async function watchGrid(page: Page) {
  const changed = await pager(page).evaluateHandle((grid) => {
    const names = new Set();
    new MutationObserver((records) => {
      for (const { target } of records)
        names.add(target.ariaLabel ?? target.dataset?.testid ?? target.nodeName);
    }).observe(grid, { subtree: true, attributes: true, childList: true, characterData: true });
    return names;
  });
  return () => changed.evaluate((names) => [...names].sort());
}

test("acceptance 4: Mina's face shows in the 12th's cell, and tapping it lists the meetup", async ({
  page,
}) => {
  await openApp(page);
  await addFriend(page, "Mina", ["Lime", "Flower"]);
  await logMeetup(page, { friends: ["Mina"], date: "2027-01-12", place: "The pier" });
  await tap(page, "Calendar", "tab");
  const face = month(page).locator('> svg path[fill="#B9D65C"]');
  await expect(face).toBeVisible();
  await expectWithin(face, day(page, "January 12"));

  await tap(page, "Tuesday, January 12, 2027, with Mina");
  await expect(cards(page)).toHaveAccessibleName(/Coffee, The pier, Mina$/);
});

test.describe("on a crowded day", () => {
  test.use({ edition: "demo" });

  test("acceptance 5: four friends on one day show three faces and +1", async ({ page }) => {
    const meetups = [{ startAt: "2027-01-12T10:00", friends: ["Ava", "Joon", "Mina", "Theo"] }];
    await openApp(page, { diary: { meetups } });

    const cell = control(page, "Tuesday, January 12, 2027, with Ava, Joon, Mina, Theo");
    for (const hex of ["#F4796B", "#F8A055", "#F6CF4F"])
      await expectWithin(month(page).locator(`> svg path[fill="${hex}"]`), cell);
    await expect(month(page).locator('path[fill="#B9D65C"]')).toHaveCount(0);
    await expectWithin(month(page).getByText("+1", { exact: true }), cell);
  });
});

test.describe("in London, where weeks start on Monday", () => {
  test.use({ locale: "en-GB", timezoneId: "Europe/London" });

  test("every date appears once across the clock changes, and November takes six rows", async ({
    page,
  }) => {
    await openApp(page, { now: "2026-10-25T00:30" });
    const days = control(page, /^\w+day,? \d/);
    for (const length of [31, 30, 31, 31, 28, 31]) {
      await expect(days).toHaveCount(length);
      const numbers = await days.evaluateAll((all) =>
        all.map((one) => Number(/\d+/.exec(one.ariaLabel))),
      );
      expect(numbers).toEqual(Array.from({ length }, (_, index) => index + 1));
      if (length === 30) {
        const [first, last] = [await days.first().boundingBox(), await days.last().boundingBox()];
        expect((last.y - first.y) / first.height).toBeCloseTo(5);
        expect((first.x - last.x) / first.width).toBeCloseTo(6);
        await expect(days.last()).toBeInViewport({ ratio: 1 });
      }
      await tap(page, "Next month");
    }
  });
});

test.describe("on the sample diary", () => {
  test.use({ edition: "demo" });

  test("the months follow a finger, already drawn, and spring back from a short drag", async ({
    page,
  }) => {
    await openApp(page, { size: 60 });
    await expect(month(page, "2026-12").locator("svg")).toBeAttached();
    const touch = await page.context().newCDPSession(page);
    const send = (type, ...xs) =>
      touch.send("Input.dispatchTouchEvent", { type, touchPoints: xs.map((x) => ({ x, y: 400 })) });
    await send("touchStart", 100);
    for (const x of [115, 130, 150]) await send("touchMove", x);
    await expect.poll(() => leftEdge(month(page))).toBeGreaterThan(0);
    const [before, held] = [await leftEdge(month(page)), 150];
    await send("touchMove", held + 100);
    await expect.poll(() => leftEdge(month(page))).toBeGreaterThan(before + 99);
    expect(await leftEdge(month(page, "2026-12"))).toBeCloseTo((await leftEdge(month(page))) - 390);

    for (const x of [200, 160, 130, 125]) await send("touchMove", x);
    await send("touchEnd");
    await expect.poll(() => leftEdge(month(page))).toBe(0);
    await expect(title(page)).toHaveText("January 2027");
    await expect(sheet(page)).toBeHidden();
  });

  test("swipes and taps in quick succession lose no step, and the grid keeps its size", async ({
    page,
  }) => {
    await openApp(page, { size: 60 });
    const size = await pager(page).boundingBox();
    for (let n = 0; n < 4; n += 1) await swipe(pager(page), "left");
    await expect(title(page)).toHaveText("May 2027");
    expect(await pager(page).boundingBox()).toEqual(size);

    await control(page, "Previous month").evaluate((button) => {
      for (let n = 0; n < 7; n += 1) button.click();
    });
    await swipe(pager(page), "right");
    await expect(title(page)).toHaveText("September 2026");
    await expect.poll(() => leftEdge(month(page, "2026-09"))).toBe(0);
    await tap(page, "Today");
    await expect.poll(() => leftEdge(month(page))).toBe(0);
  });

  test("selecting a day changes two cells, and the minute's tick changes none", async ({
    page,
  }) => {
    await openApp(page, { size: 60 });
    await day(page, "January 6").tap();
    await tap(page, "Close");
    await expect(sheet(page)).toBeHidden();
    const changes = await watchGrid(page);
    await advanceClock(page, 1);
    await day(page, "January 7").tap();
    await expect(sheet(page)).toBeVisible();
    expect(await changes()).toEqual([
      expect.stringMatching(/^Thursday, January 7/),
      expect.stringMatching(/^Wednesday, January 6/),
      "selected-mark",
    ]);
  });

  test("behind another tab or screen it keeps its size, and can't take the focus", async ({
    page,
  }) => {
    await openApp(page, { size: 60 });
    const arrow = await control(page, "Next month").elementHandle();
    const state = () =>
      arrow.evaluate((button) => {
        button.focus();
        return { width: button.offsetWidth, hasFocus: document.activeElement === button };
      });
    await tap(page, "Settings");
    await expect.poll(state).toEqual({ width: 44, hasFocus: false });
    await tap(page, "Back");
    await expect.poll(state).toEqual({ width: 44, hasFocus: true });
    await control(page, "Stats", "tab").tap();
    await expect.poll(state).toEqual({ width: 44, hasFocus: false });
  });

  test("the sheet fits its cards, follows changes, and closes by drag, scrim or Escape", async ({
    page,
  }) => {
    await openApp(page, { size: 0 });
    const heading = sheet(page).getByRole("heading");
    const add = control(page, "Add meetup here");
    await day(page, "January 12").tap();
    await expect(sheet(page).getByText("No meetups this day")).toBeInViewport();
    for (const time of ["19:00", "12:30"]) {
      await add.tap();
      await fillMeetup(page, { friends: ["Mina"], purpose: "Meal", time });
      await save(page);
    }
    await expect(cards(page)).toHaveText([/^12:30/, /^7:00/]);
    await expect(cards(page).last()).toBeInViewport({ ratio: 1 });
    await cards(page).first().tap();
    await tap(page, "Delete");
    await answer(page, "Delete");
    await expect(cards(page)).toHaveText([/^7:00/]);
    // One card, and room for the Undo bar.
    await expect.poll(async () => (await heading.boundingBox()).y).toBeGreaterThan(530);
    await expect(add).toBeInViewport({ ratio: 1 });

    // A finger aimed at a sheet that is still moving can land beside it.
    async function comeToRest() {
      await expect(async () => {
        const before = await heading.boundingBox();
        await page.waitForTimeout(300);
        expect(await heading.boundingBox()).toEqual(before);
      }).toPass();
    }
    for (const close of [
      () => drag(heading, { dx: 0, dy: 190 }),
      () => page.touchscreen.tap(100, 25),
      () => page.keyboard.press("Escape"),
    ]) {
      await comeToRest();
      await close();
      await expect(sheet(page), String(close)).toBeHidden();
      await day(page, "January 12").tap();
      await expect(add).toBeInViewport({ ratio: 1 });
    }
  });

  test("the sheet scrolls through 20 meetups, with its title and button in place", async ({
    page,
  }) => {
    await openApp(page, { size: 20, crowdedDay: 20 });
    await day(page, "January 19").tap();
    await expect(cards(page)).toHaveCount(20);
    await expect(sheet(page).getByText("20 meetups")).toBeInViewport();
    await expect(cards(page).nth(2)).toBeInViewport();
    // With no fling, which the next tap would only stop.
    await swipe(cards(page).nth(2), "up", 300, { restMs: 150 });
    await expect(cards(page).first()).not.toBeInViewport();
    await expect(sheet(page).getByRole("heading")).toBeInViewport();
    await expect(control(page, "Add meetup here")).toBeInViewport();

    const arrowTop = async () => (await control(page, "Next day").boundingBox()).y;
    const before = await arrowTop();
    // While the sheet changes height, a finger over an arrow finds that arrow in every frame.
    const found = await control(page, "Next day").evaluateHandle((arrow) => {
      const { x, y, width, height } = arrow.getBoundingClientRect();
      const names = new Set();
      (function look() {
        const under = document.elementFromPoint(x + width / 2, y + height / 2);
        names.add(under.closest("[aria-label]")?.ariaLabel);
        requestAnimationFrame(look);
      })();
      return names;
    });
    await tap(page, "Next day");
    await expect(sheet(page).getByText("No meetups this day")).toBeInViewport();
    await expect(sheet(page).getByRole("heading")).toHaveText("Wednesday, January 20");
    await expect.poll(arrowTop).toBeCloseTo(before, 0);
    await tap(page, "Previous day");
    await expect(cards(page).first()).toBeInViewport({ ratio: 1 });
    expect(await found.evaluate((names) => [...names])).toEqual(["Next day"]);
    await cards(page).last().tap();
    await expect(control(page, "Edit")).toBeVisible();
  });

  test("the photo count follows a spotlight, and moves no chip", async ({ page }) => {
    const meetups = [
      { startAt: "2027-01-05T10:00", friends: ["Mina"], photos: 5 },
      { startAt: "2027-01-12T10:00", friends: ["Joon"], photos: 5 },
    ];
    await openApp(page, { diary: { meetups } });
    await expect(control(page, "10 photos")).toBeVisible();
    const mina = control(page, "Mina, 1 meetup");
    const before = await mina.boundingBox();
    await mina.tap();
    await expect(control(page, "5 photos")).toBeVisible();
    expect((await mina.boundingBox()).x).toBe(before.x);
  });

  test("on the shortest phone, in the dark, no day, chip or planned face is lost", async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 548 });
    await page.emulateMedia({ colorScheme: "dark" });
    const friends = Array.from({ length: 20 }, (_, n) => `Friend ${String.fromCharCode(65 + n)}`);
    const meetups = [
      { startAt: "2027-01-12T10:00", friends },
      { startAt: "2027-01-30T10:00", friends: ["Planned"] },
    ];
    await openApp(page, { diary: { friends: ["Planned"], meetups } });
    await expect(month(page).locator('path[fill="#F4796B"]')).toHaveAttribute(
      "fill-opacity",
      "0.6",
    );
    const last = await day(page, "January 30").boundingBox();
    expect((await control(page, "Add meetup").boundingBox()).y).toBeGreaterThan(
      last.y + last.height,
    );

    const scrollTo = (left) =>
      page.getByTestId("cast").evaluate((strip, x) => (strip.scrollLeft = x), left);
    const spotlit = page.getByRole("button", { name: /^Friend/, pressed: true });
    await tap(page, /^Friend D/);
    for (const left of [2000, 0]) {
      await scrollTo(left);
      await expect.poll(async () => (await leftEdge(spotlit)) < 10).toBe(left > 0);
      await expect(spotlit).toBeInViewport({ ratio: 1 });
    }
    await expectAccessible(page);
    await spotlit.tap();
    await expect(spotlit).toHaveCount(0);
  });

  test("a long press opens the editor on that day, and touches nothing in it", async ({ page }) => {
    await openApp(page, { size: 60 });
    await longPress(day(page, "January 8"));
    await expect(control(page, "Date", "textbox")).toHaveValue("2027-01-08");
    await tap(page, "Cancel");
    await expect(title(page)).toBeVisible();
  });

  test("my character hops and a face lands, unless motion is reduced", async ({ page }) => {
    for (const [reducedMotion, seed, moves] of [
      ["no-preference", 1, true],
      ["reduce", 2, false],
    ]) {
      await page.emulateMedia({ reducedMotion });
      await openApp(page, { size: 0, seed });
      await tap(page, "Add meetup");
      await fillMeetup(page, { friends: ["Mina"], purpose: "Meal" });
      const poses = await page.evaluateHandle(() => {
        const seen = { "my-character": new Set(), "arriving-face": new Set() };
        new MutationObserver((records) => {
          for (const { target } of records)
            seen[target.dataset.testid]?.add(target.style.transform);
        }).observe(document.body, { subtree: true, attributeFilter: ["style"] });
        return seen;
      });
      await save(page);
      await expect(page.getByTestId("arriving-face")).toHaveCount(1);
      await expect(page.getByTestId("arriving-face")).toHaveCount(0);
      const counts = await poses.evaluate((seen) => Object.values(seen).map(({ size }) => size));
      expect(counts.map((count) => count > 2)).toEqual([moves, moves]);
    }
  });

  for (const [colorScheme, viewport] of [
    ["light", { width: 320, height: 568 }],
    ["dark", { width: 820, height: 1180 }],
  ]) {
    test(`it fits ${viewport.width} points and passes axe in ${colorScheme} mode`, async ({
      page,
    }) => {
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await openApp(page, { size: 200 });
      await tap(page, /^Mina, /);
      await expect(day(page, "January 31")).toBeInViewport({ ratio: 0.99 });
      const { width, height } = await day(page, "January 31").boundingBox();
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
      await expectAccessible(page);
    });
  }

  test.describe("with a mouse", () => {
    test.use({ hasTouch: false, isMobile: false });

    test("a drag turns the page without opening the day that it began on", async ({ page }) => {
      await openApp(page, { size: 60 });
      await day(page, "January 15").hover();
      await page.mouse.down();
      await page.mouse.move(40, 480, { steps: 10 });
      await page.mouse.up();
      await expect.poll(() => leftEdge(month(page, "2027-02"))).toBe(0);
      await expect(sheet(page)).toBeHidden();

      await day(page, "February 12").click();
      await expect(sheet(page)).toBeVisible();
    });
  });
});
