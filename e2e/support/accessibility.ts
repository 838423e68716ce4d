import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";
import type Axe from "axe-core";

const WCAG_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

const AXE_PATH = createRequire(import.meta.url).resolve("axe-core/axe.min.js");

/** Runs in the page. Null if axe has not been put there yet. */
async function runAxe(runOnly: string[]): Promise<string[] | null> {
  const { axe }: Window & { axe?: typeof Axe } = window;
  if (!axe) return null;
  const { violations } = await axe.run({ runOnly, resultTypes: ["violations"], selectors: false });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
  );
}

/** `runOnly` names rules or their tags. Axe is put into each page once, as that costs most. */
export async function findViolations(page: Page, runOnly: string[]): Promise<string[]> {
  const found = await page.evaluate(runAxe, runOnly);
  if (found) return found;
  await page.evaluate(readFileSync(AXE_PATH, "utf8"));
  return findViolations(page, runOnly);
}

async function expectNoViolation(page: Page, runOnly: string[]): Promise<void> {
  // Retried, because text that is still fading in has too little contrast.
  await expect.poll(() => findViolations(page, runOnly), { timeout: 30_000 }).toEqual([]);
}

/** Fails if axe finds a WCAG 2.2 AA violation in what the page shows. */
export function expectAccessible(page: Page): Promise<void> {
  return expectNoViolation(page, WCAG_AA);
}

/** Then turns light to dark or dark to light, and checks the rules that colour bears on again. */
export async function expectAccessibleInBothThemes(page: Page): Promise<void> {
  await expectAccessible(page);
  const wasDark = await page.evaluate(() => matchMedia("(prefers-color-scheme: dark)").matches);
  const inks = (): Promise<string> =>
    page
      .locator("[dir=auto]")
      .evaluateAll((texts) => texts.map((text) => getComputedStyle(text).color).join());
  const before = await inks();
  await page.emulateMedia({ colorScheme: wasDark ? "light" : "dark" });
  await expect.poll(inks).not.toBe(before);
  await expectNoViolation(page, ["color-contrast", "link-in-text-block"]);
}
