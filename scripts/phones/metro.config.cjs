// The app's own bundler settings, for bundling iOS and Android in one process.
const config = require("../../apps/mobile/metro.config.js");

module.exports = { ...config, transformerPath: require.resolve("./transformer.cjs") };
