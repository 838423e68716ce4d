const { globSync, readFileSync } = require("node:fs");
const { join } = require("node:path");

// Far from UTC, so that a wall-clock time read as UTC shows.
process.env.TZ = "America/Los_Angeles";

const SCRIPTS = "\\.[jt]sx?$";

// Packages that ship code which Node can't require as it is.
const NEED_BABEL = [
  "\\.pnpm",
  "@?expo",
  "@?react-native",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@shopify",
  "@reduxjs",
  "@noble",
  "immer",
  "react-redux",
  "react-error-boundary",
  "d3-",
  "htmlparser2|entities|dom(handler|utils|elementtype|-serializer)",
  "@zip\\.js",
];

// Every file runs as iOS. One that says so, or that asks which platform it is on, runs as Android too.
const ON_BOTH = /^\/\/ On iOS and Android\b|\bPlatform\.OS\b/m;
const files = globSync(join(__dirname, "tests/*.test.{ts,tsx}"));
const androidFiles = files.filter((file) => ON_BOTH.test(readFileSync(file, "utf8")));

function project(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const transformer = ["<rootDir>/tests/jest/transformer.cjs", { platform }];

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    // By default it holds the clone's path, and it names the folder of the cache.
    id: `meetup-${platform}`,
    roots: ["<rootDir>/tests"],
    testMatch,
    // Each use of a global goes through a proxy, unless it is listed here.
    sandboxInjectedGlobals: ["Array", "Error", "Math", "Object"],
    resolver: "react-native-reanimated/jest/resolver",
    // jest-expo would follow the path in tsconfig.json, which leads only to types.
    moduleNameMapper: {
      "^react-native-view-shot$": "<rootDir>/node_modules/react-native-view-shot/src/index.tsx",
    },
    transform: { [SCRIPTS]: transformer, "\\.mjs$": transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEED_BABEL.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/tests/support/libraries.ts",
      "<rootDir>/tests/support/no-spare-time.ts",
    ],
    setupFilesAfterEnv: ["<rootDir>/tests/doubles/index.ts"],
  };
}

module.exports = {
  projects: [project("ios", files), project("android", androidFiles)],
  // On a cold cache each worker compiles the same files, and another step has the other cores.
  maxWorkers: "50%",
  // The first test of a cold run also waits for Babel.
  testTimeout: 180_000,
  // A busy machine needs more than the usual half second to end a worker that has nothing left open.
  workerGracefulExitTimeout: 10_000,
  watchman: false,
};
