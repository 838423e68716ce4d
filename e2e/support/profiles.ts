// A new profile compiles the whole app anew, which would be half of what a test costs. So tests
// share one, each in a tab of its own, and whatever the site stored is deleted between them.
import type { BrowserContext, BrowserContextOptions, BrowserType, Page } from "@playwright/test";
import { phone } from "../../scripts/lib/chromium.ts";

const MOST_OPEN = 3;

/** What a profile fixes for all of its tabs. Tests that differ in it get different profiles. */
type Traits = Pick<
  BrowserContextOptions,
  "baseURL" | "hasTouch" | "isMobile" | "locale" | "serviceWorkers" | "timezoneId"
>;

/** A test sets these for itself. Left out, they would stay as the profile's first test had them. */
const PLAIN = {
  colorScheme: "light",
  permissions: undefined,
  reducedMotion: "no-preference",
  viewport: phone.viewport,
} satisfies BrowserContextOptions;

export interface Profiles {
  lend(traits: Traits, test: (profile: BrowserContext) => Promise<void>): Promise<void>;
  close(): Promise<void>;
}

/** Gives a blank tab of the site, which keeps its process alive and with it the compiled code. */
async function launch(chromium: BrowserType, traits: Traits): Promise<Page> {
  const profile = await chromium.launchPersistentContext("", { ...PLAIN, ...traits });
  const keeper = profile.pages()[0] ?? (await profile.newPage());
  await keeper.route("/blank", (route) => route.fulfill({ contentType: "text/html", body: "" }));
  await keeper.goto("/blank");
  return keeper;
}

async function wipe(keeper: Page): Promise<void> {
  const profile = keeper.context();
  for (const tab of profile.pages()) if (tab !== keeper) await tab.close();
  await profile.clearPermissions();
  await profile.setOffline(false);
  const session = await profile.newCDPSession(keeper);
  const { origin } = new URL(keeper.url());
  await session.send("Storage.clearDataForOrigin", { origin, storageTypes: "all" });
  await session.detach();
}

export function createProfiles(chromium: BrowserType): Profiles {
  /** By traits, with the one that was used last at the end. */
  const keepers = new Map<string, Page>();

  async function closeAllBut(count: number): Promise<void> {
    for (const [key, keeper] of keepers) {
      if (keepers.size <= count) return;
      keepers.delete(key);
      await keeper.context().close();
    }
  }

  return {
    async lend(traits, test) {
      const key = JSON.stringify(traits);
      const keeper = keepers.get(key) ?? (await launch(chromium, traits));
      keepers.delete(key);
      keepers.set(key, keeper);
      await test(keeper.context());
      await wipe(keeper);
      await closeAllBut(MOST_OPEN);
    },
    close: () => closeAllBut(0),
  };
}
