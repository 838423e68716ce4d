import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/**/*.test.ts", "scripts/**/*.test.ts"],
    // A process for each file would load and warm up the same packages again.
    isolate: false,
    restoreMocks: true,
    // Generous, so that a busy machine fails nothing.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
