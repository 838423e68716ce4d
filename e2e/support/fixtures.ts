import { existsSync } from "node:fs";
import { test as base, expect } from "@playwright/test";
import { webBuildDirs } from "../../scripts/lib/expo.ts";
import type { Edition } from "../../scripts/lib/expo.ts";
import { serveFolder } from "../../scripts/lib/serve.ts";

interface Fixtures {
  /** The build under test: `test.use({ edition: "demo" })`. */
  edition: Edition;
  /** Outside requests and uncaught errors so far. Any that are left fail the test. */
  faults: string[];
}

export const test = base.extend<Fixtures>({
  edition: ["release", { option: true }],

  baseURL: async ({ edition }, provide) => {
    const dir = webBuildDirs[edition];
    if (!existsSync(dir)) throw new Error(`Build first: npm run build:web -- ${edition}`);
    const site = await serveFolder(dir);
    await provide(site.url);
    await site.close();
  },

  faults: [
    async ({ context, baseURL }, provide) => {
      const faults: string[] = [];
      const noteIfOutside = (url: string): void => {
        const inside = url.startsWith(`${baseURL}`) || /^(blob|data):/.test(url);
        if (!inside) faults.push(`Outside request: ${url}`);
      };
      context.on("request", (request) => noteIfOutside(request.url()));
      context.on("page", (page) => page.on("websocket", (socket) => noteIfOutside(socket.url())));
      context.on("weberror", (error) => faults.push(`Uncaught: ${error.error().stack}`));
      // A request that the page's own policy stopped was still attempted.
      context.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) faults.push(message.text());
      });

      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});
