// npm run screenshots: the pictures in the docs, taken from the demo edition.
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { openApp } from "../../e2e/support/app.ts";
import { fillMeetup, tap } from "../../e2e/support/flows.ts";
import { launchChromium, phone } from "../lib/chromium.ts";
import { exportWeb } from "../lib/expo.ts";
import { rootDir } from "../lib/paths.ts";
import { serveFolder } from "../lib/serve.ts";

interface Scene {
  isDark?: boolean;
  reach?(page: Page): Promise<void>;
}

const DIARY = { now: "2027-01-20T21:00" };

const PICTURES: Record<string, Scene[]> = {
  overview: [
    {},
    {
      isDark: true,
      reach: async (page) => {
        await tap(page, /January 3,/);
        await tap(page, /^\d+:\d\d/);
      },
    },
    {
      reach: async (page) => {
        await tap(page, /show the year/);
        await tap(page, "Previous year");
        await tap(page, "Keepsake");
      },
    },
  ],
  using: [
    {
      reach: async (page) => {
        await tap(page, "Add meetup");
        await fillMeetup(page, { friends: ["Joon", "Ava"], purpose: "Celebration" });
      },
    },
    {
      reach: async (page) => {
        await tap(page, "Friends", "tab");
        await tap(page, /meetups with Mina$/);
      },
    },
    {
      isDark: true,
      reach: async (page) => {
        await tap(page, "Stats", "tab");
        await tap(page, "Last 3 months", "radio");
      },
    },
  ],
};

const site = await serveFolder(await exportWeb("demo"));
const browser = await launchChromium();

async function shoot({ isDark, reach }: Scene): Promise<string> {
  const colorScheme = isDark ? "dark" : "light";
  const page = await browser.newPage({ ...phone, colorScheme, baseURL: site.url });
  await openApp(page, DIARY);
  await reach?.(page);
  // For motion to end and photos to load.
  await page.waitForTimeout(1500);
  const image = await page.screenshot();
  await page.close();
  return `<img src="data:image/png;base64,${image.toString("base64")}">`;
}

for (const [name, scenes] of Object.entries(PICTURES)) {
  const images: string[] = [];
  for (const scene of scenes) images.push(await shoot(scene));
  const page = await browser.newPage({ deviceScaleFactor: 1.5 });
  await page.setContent(
    `<style>
       main { display: inline-flex; gap: 20px }
       img { width: 320px; border: 1px solid #8886; border-radius: 24px }
     </style>
     <main>${images.join("")}</main>`,
  );
  const path = join(rootDir, "docs/images", `${name}.png`);
  await page.locator("main").screenshot({ path, omitBackground: true });
}
await browser.close();
await site.close();
