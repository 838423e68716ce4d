import { cp } from "node:fs/promises";
import { join } from "node:path";
import { webBuildDirs } from "../scripts/lib/expo.ts";
import { serveFolder } from "../scripts/lib/serve.ts";
import { expect, openApp, test as base } from "./support/index.ts";

const test = base.extend({
  baseURL: async ({ edition }, provide, { outputDir }) => {
    await cp(webBuildDirs[edition], join(outputDir, "my", "diary"), { recursive: true });
    const site = await serveFolder(outputDir);
    await provide(`${site.url}my/diary/`);
    await site.close();
  },
});

test("the site runs when it is copied into a sub-folder of a server", async ({ page }) => {
  const missing: string[] = [];
  page.on("response", (response) => response.ok() || missing.push(response.url()));

  await openApp(page);
  await expect(page.getByRole("tab", { name: "Calendar" })).toBeVisible();

  expect(missing).toEqual([]);
});
