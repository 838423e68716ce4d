import { defineConfig } from "@playwright/test";
import { chromiumOptions, phone } from "./scripts/lib/chromium.ts";

export default defineConfig({
  testDir: "e2e",
  outputDir: ".cache/playwright",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Generous, so that a busy machine fails nothing.
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...phone,
    // A quarter of the pixels to paint, with the same layout.
    deviceScaleFactor: 1,
    launchOptions: await chromiumOptions(),
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
  },
});
