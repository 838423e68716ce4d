// Expo's environment, with an ordinary global object. Jest's own is a proxy, which makes every use
// of `Object`, `Math` or `undefined` a call out of V8's compiled code.
const vm = require("node:vm");
const ExpoEnvironment = require(require("jest-expo/jest-preset").testEnvironment);

// Each file loads its code anew, so the best compiler never earns back what it costs.
require("node:v8").setFlagsFromString("--no-turbofan");

module.exports = class extends ExpoEnvironment {
  constructor(config, context) {
    const { createContext } = vm;
    vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
    super(config, context);
    vm.createContext = createContext;
  }
};
