import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";
import type { Page } from "@playwright/test";

const WCAG_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];

async function expectNoViolation(page: Page, runOnly: string[]): Promise<void> {
  // Retried, because text that is still fading in has too little contrast.
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ runOnly, resultTypes: ["violations"] })
      .analyze();
    const findings = violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
    expect(findings).toEqual([]);
  }).toPass({ timeout: 20_000 });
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
