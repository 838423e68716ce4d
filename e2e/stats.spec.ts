import type { Page } from "@playwright/test";
import {
  control,
  expect,
  expectAccessibleInBothThemes,
  openApp,
  tap,
  test,
} from "./support/index.ts";

const card = (page: Page, title: string) => control(page, title, "region");
const widthOf = async (page: Page, name: string) =>
  (await control(page, name, "img").boundingBox())?.width ?? 0;
const measure = (node) => ({
  left: node.getBoundingClientRect().left,
  right: node.getBoundingClientRect().right,
  isCut: node.scrollWidth > node.clientWidth,
  isOnDisc: getComputedStyle(node).backgroundColor !== "rgba(0, 0, 0, 0)",
});

test.use({ edition: "demo" });

test("acceptance 9: the friend met most has the first and larger bubble", async ({ page }) => {
  const meetups = [
    { startAt: "2026-12-21T10:00", friends: ["Joon"] },
    ...["05", "09", "19"].map((day) => ({ startAt: `2027-01-${day}T10:00`, friends: ["Mina"] })),
  ];
  await openApp(page, { diary: { meetups } });
  await tap(page, "Stats", "tab");
  await tap(page, "All time", "radio");

  await expect
    .poll(
      async () =>
        ((await widthOf(page, "1. Mina, 3 meetups")) /
          (await widthOf(page, "2. Joon, 1 meetup"))) **
        2,
    )
    .toBeCloseTo(3, 1);
  await card(page, "Longest unseen")
    .getByRole("button", { name: /Joon.*30 days/ })
    .tap();
  await expect(control(page, "Joon", "heading")).toBeVisible();
});

test("acceptance 10: purposes are ranked, with their percentages", async ({ page }) => {
  const meetup = { startAt: "2027-01-12T10:00", friends: ["Mina"] };
  const meetups = ["Meal", "Coffee", "Coffee"].map((purpose) => ({ ...meetup, purpose }));
  await openApp(page, { diary: { meetups } });
  await tap(page, "Stats", "tab");
  await expect(card(page, "Purposes").getByRole("button")).toHaveText([
    "Coffee2 meetups67%",
    "Meal1 meetup33%",
  ]);
});

test.describe("a diary of years", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test("Stats fits a small phone, and is accessible in light and dark", async ({ page }) => {
    await openApp(page);
    await tap(page, "Stats", "tab");
    await tap(page, "All time", "radio");
    await expect(control(page, /^Meetups by year/, "img")).toBeVisible();

    const bubbles = card(page, "Met most often").getByRole("img");
    await expect(bubbles).toHaveCount(10);
    await expect.poll(async () => (await bubbles.last().boundingBox())?.width).toBeGreaterThan(20);
    for (const bubble of await bubbles.all()) {
      const { x, width } = (await bubble.boundingBox()) ?? { x: 0, width: 0 };
      expect(Math.min(x, 320 - x - width)).toBeGreaterThan(16);
    }

    // Find and a screen reader meet the lower cards without a scroll.
    await expect(card(page, "Longest unseen")).toBeAttached();
    await control(page, /^No. 10,/).focus();
    await page.keyboard.press("Tab");
    await expect(control(page, /^1\. .*%$/)).toBeFocused();
    await expectAccessibleInBothThemes(page);

    for (const name of [/choose a period/, "2026", /^1\. .*%$/]) await tap(page, name);
    await expect(control(page, "December 2026", "heading")).toBeVisible();
    await expectAccessibleInBothThemes(page);
  });
});

test.describe("in Vietnamese, with long names", () => {
  test.use({ locale: "vi-VN", viewport: { width: 320, height: 568 } });

  test("counts stand apart from months and ranks, and faces keep their size", async ({ page }) => {
    const friends = ["W".repeat(20), "Bartholomew Kingsley", "Jo"];
    const meetups = Array.from({ length: 11 }, (_, n) => ({
      startAt: `2026-10-${10 + n}T10:00`,
      friends: [...friends.slice(0, 1 + (n % 3)), `Pal ${n}`],
    }));
    meetups.push({ startAt: "2025-01-01T10:00", friends: ["Jo"] });
    await openApp(page, { diary: { meetups } });
    await tap(page, /show the year/);
    await tap(page, "Previous year");
    const [name, count] = await Promise.all(
      [0, 1].map((at) =>
        control(page, /11 meetups in 2026/)
          .locator("[dir=auto]")
          .nth(at)
          .evaluate(measure),
      ),
    );
    expect(name.isCut).toBe(false);
    expect(count.left - name.right).toBeGreaterThanOrEqual(4);
    expect([name.isOnDisc, count.isOnDisc]).toEqual([false, true]);

    await control(page, /^Pal 1, /).scrollIntoViewIfNeeded();
    await tap(page, "Pal 9, 1 meetup");
    await expect(control(page, /10, 1 meetup in 2026/)).toBeVisible();

    await tap(page, "Close");
    await tap(page, "Stats", "tab");
    await tap(page, "All time", "radio");
    const first = control(page, /^No. 1,/);
    await expect(first).toHaveText(`1.${friends[0]}11`);
    expect((await first.getByText("11").evaluate(measure)).isOnDisc).toBe(true);
    await expect(card(page, "Longest unseen")).toBeAttached();
    for (const line of await page.getByRole("region").getByRole("button", { name: /WWW/ }).all()) {
      const face = await line.locator("svg").boundingBox();
      expect(face.width).toBeCloseTo(face.height);
      expect(await line.evaluate((node) => node.scrollWidth - node.clientWidth)).toBe(0);
    }
  });
});
