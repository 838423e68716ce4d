const { runInContext } = require("node:vm");
const { testEnvironment } = require("jest-expo/ios/jest-preset");

// Nothing may replace these, unlike `Date` and `Promise`.
const BUILT_INS =
  "Array, Boolean, Error, Function, JSON, Map, Math, Number, Object, Reflect, Set, String, Symbol, WeakMap";

module.exports = class extends require(testEnvironment) {
  async setup() {
    await super.setup();
    // In Jest's sandbox each use of a global goes through a proxy. A constant doesn't.
    runInContext(`const { ${BUILT_INS} } = globalThis;`, this.getVmContext());
  }
};
