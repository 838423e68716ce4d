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
  await expect(card(page, "Purposes").getByRole("listitem")).toHaveText(["Coffee267%", "Meal133%"]);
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
    await expectAccessibleInBothThemes(page);
  });
});
