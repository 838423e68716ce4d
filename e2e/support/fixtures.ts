import { existsSync } from "node:fs";
import { test as base, expect } from "@playwright/test";
import type { ConsoleMessage, Page, Request, WebError } from "@playwright/test";
import { webBuildDirs } from "../../scripts/lib/expo.ts";
import type { Edition } from "../../scripts/lib/expo.ts";
import { serveFolder, type Site } from "../../scripts/lib/serve.ts";
import { createProfiles, type Profiles } from "./profiles.ts";

interface Fixtures {
  /** The build under test: `test.use({ edition: "demo" })`. */
  edition: Edition;
  /** Outside requests and uncaught errors so far. Any that are left fail the test. */
  faults: string[];
}

interface WorkerFixtures {
  sites: Map<Edition, Site>;
  profiles: Profiles;
}

export const test = base.extend<Fixtures, WorkerFixtures>({
  edition: ["release", { option: true }],

  sites: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it.
    async ({}, provide) => {
      const sites = new Map<Edition, Site>();
      await provide(sites);
      for (const site of sites.values()) await site.close();
    },
    { scope: "worker" },
  ],

  profiles: [
    async ({ playwright }, provide) => {
      const profiles = createProfiles(playwright.chromium);
      await provide(profiles);
      await profiles.close();
    },
    { scope: "worker" },
  ],

  baseURL: async ({ edition, sites }, provide) => {
    const dir = webBuildDirs[edition];
    if (!existsSync(dir)) throw new Error(`Build first: npm run build:web -- ${edition}`);
    const site = sites.get(edition) ?? (await serveFolder(dir, 0, { maxAge: 3600 }));
    sites.set(edition, site);
    await provide(site.url);
  },

  context: (
    { profiles, baseURL, hasTouch, isMobile, locale, serviceWorkers, timezoneId },
    provide,
  ) => profiles.lend({ baseURL, hasTouch, isMobile, locale, serviceWorkers, timezoneId }, provide),

  page: async ({ context, colorScheme, permissions, reducedMotion, viewport }, provide) => {
    if (permissions) await context.grantPermissions(permissions);
    const page = await context.newPage();
    if (viewport) await page.setViewportSize(viewport);
    await page.emulateMedia({ colorScheme, reducedMotion });
    await provide(page);
  },

  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      const noteIfOutside = (url: string): void => {
        const inside = url.startsWith(`${baseURL}`) || /^(blob|data):/.test(url);
        if (!inside) faults.push(`Outside request: ${url}`);
      };
      const onRequest = (request: Request): void => noteIfOutside(request.url());
      const onPage = (page: Page): Page => page.on("websocket", (it) => noteIfOutside(it.url()));
      const onError = (error: WebError): number => faults.push(`Uncaught: ${error.error().stack}`);
      // A request that the page's own policy stopped was still attempted.
      const onMessage = (message: ConsoleMessage): void => {
        if (message.text().includes("Content Security Policy")) faults.push(message.text());
      };

      context.on("request", onRequest).on("page", onPage);
      context.on("weberror", onError).on("console", onMessage);
      await provide(faults);
      context.off("request", onRequest).off("page", onPage);
      context.off("weberror", onError).off("console", onMessage);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
