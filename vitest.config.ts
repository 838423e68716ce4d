import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["packages/*/**/*.test.ts", "scripts/**/*.test.ts"],
    // Generous, so that a busy machine fails nothing.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
