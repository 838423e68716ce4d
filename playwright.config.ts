import { defineConfig } from "@playwright/test";
import { chromiumOptions, phone } from "./scripts/lib/chromium.ts";

const { args = [], ...launch } = await chromiumOptions();

// No test lasts long enough for the optimising compilers to earn back what they cost.
const V8_FLAGS = "--liftoff-only --no-maglev --no-turbofan --no-flush-bytecode";

export default defineConfig({
  testDir: "e2e",
  outputDir: ".cache/playwright",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Generous, so that a busy machine fails nothing.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  use: {
    ...phone,
    // A quarter of the pixels to paint, with the same layout.
    deviceScaleFactor: 1,
    // With one process for each site, a new tab finds the app already compiled.
    launchOptions: { ...launch, args: [...args, "--process-per-site", `--js-flags=${V8_FLAGS}`] },
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
