// Expo's transformer, run once for both phones on a file that doesn't ask which of them it is on.
const expo = require(require("../../apps/mobile/metro.config.js").transformerPath);

const ASKS_PLATFORM = /EXPO_OS|\bPlatform\b/;
const results = new Map();

function transform(config, root, filename, source, options, ...rest) {
  const isShared = options.type === "module" && !ASKS_PLATFORM.test(source);
  const key = JSON.stringify([filename, isShared ? { ...options, platform: null } : options]);
  if (!results.has(key))
    results.set(key, expo.transform(config, root, filename, source, options, ...rest));
  return results.get(key);
}

module.exports = { ...expo, transform };
