// What the UI libraries need in order to render without their native halves.

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock("react-native-worklets", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-worklets"),
  getUIRuntimeHolder: () => ({}),
}));

// Reanimated reads every getter of a plain object that a worklet captures, and some of React
// Native's throw here.
Object.setPrototypeOf(require("react-native"), {});

// React Native's preset makes this a mock, which would remember each of React's calls.
performance.now = Date.now;

// The bottom sheet gives these harmless warnings at every opening.
const SHEET_NOISE = /Dependencies should only be used on the web|find the scrollable node handle/;
// So does the list, as nothing here has its true height.
const LIST_NOISE = /No unused container available|initial scroll aborted/;
const { warn } = console;
console.warn = (...args) => {
  if (![SHEET_NOISE, LIST_NOISE].some((noise) => noise.test(String(args[0])))) warn(...args);
};
