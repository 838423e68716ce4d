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
  "immer",
  "react-redux",
  "react-error-boundary",
  "d3-",
  "@zip\\.js",
];

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = preset.transform[SCRIPTS];
  // Components go through React Compiler here as they do in a build.
  const caller = { ...babelOptions.caller, supportsReactCompiler: true };
  const transformer = [babelJest, { ...babelOptions, caller }];

  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ["<rootDir>/tests"],
    testMatch: ["<rootDir>/tests/*.test.{ts,tsx}"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: { [SCRIPTS]: transformer, "\\.mjs$": transformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${NEED_BABEL.join("|")})`,
      ...preset.transformIgnorePatterns.slice(1),
    ],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/tests/support/libraries.ts"],
    setupFilesAfterEnv: ["<rootDir>/tests/doubles/index.ts"],
  };
}

module.exports = {
  projects: [project("ios"), project("android")],
  maxWorkers: 2,
  // The first test of a cold run also waits for Babel.
  testTimeout: 180_000,
  watchman: false,
};
