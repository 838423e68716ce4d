// Babel for Jest, with a cache that depends on no absolute path: every clone on a machine shares
// it, and so do iOS and Android wherever a file doesn't ask which of them it is on.
const { createHash } = require("node:crypto");
const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { join, relative } = require("node:path");
const { transform } = require("jest-expo/ios/jest-preset");

const [babelJestPath, expoOptions] = transform["\\.[jt]sx?$"];
const LAZY_PRESETS = expoOptions.presets.map((preset) => [preset, { lazyImports: () => true }]);
const TESTS = join(__dirname, "..");
const ASKS_PLATFORM = /EXPO_OS|\bPlatform\b/;

// The presets' paths hold their versions.
const toolchain = [
  readFileSync(__filename, "utf8"),
  ...[babelJestPath, ...expoOptions.presets].map((path) => relative(__dirname, path)),
  ...["babel-plugin-react-compiler", "react-native-worklets"].map(
    (name) => require(`${name}/package.json`).version,
  ),
].join();

function cacheKey(source, path, { config, instrument, transformerConfig: { platform } }) {
  const parts = [
    relative(config.rootDir, path),
    instrument,
    ASKS_PLATFORM.test(source) && platform,
  ];
  return createHash("sha1").update(toolchain).update(parts.join()).update(source).digest("hex");
}

function compile(source, path, options) {
  const isNodeModule = path.includes("node_modules");
  const { platform } = options.transformerConfig;
  // Components go through React Compiler here as they do in a build.
  const caller = {
    ...expoOptions.caller,
    platform,
    isNodeModule,
    engine: "hermes",
    supportsReactCompiler: true,
  };
  // As in a build, a module is evaluated at its first use. Tests and doubles rely on their order.
  const presets = path.startsWith(TESTS) ? expoOptions.presets : LAZY_PRESETS;
  const babel = require(babelJestPath).createTransformer({ ...expoOptions, presets, caller });
  const { code, map } = babel.process(source, path, options);
  return { code: code.replace(/\n\/\/# sourceMappingURL=data:.*$/, ""), map };
}

module.exports = {
  canInstrument: true,
  getCacheKey: cacheKey,
  // Jest keeps a cache for each project, and asks here only for what that one lacks.
  process(source, path, options) {
    const dir = join(options.config.cacheDirectory, "babel");
    const file = join(dir, cacheKey(source, path, options));
    if (existsSync(file)) return JSON.parse(readFileSync(file, "utf8"));

    const compiled = compile(source, path, options);
    mkdirSync(dir, { recursive: true });
    writeFileSync(`${file}.${process.pid}`, JSON.stringify(compiled));
    renameSync(`${file}.${process.pid}`, file);
    return compiled;
  },
};
