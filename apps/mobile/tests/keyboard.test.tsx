// The keyboard library's real scroll view, which other tests replace with a plain one.

import { screen } from "@testing-library/react-native";
import { fillIn, launchWith, press, settle } from "./support";

jest.unmock("../src/device/lifecycle/spare-time");

const mockListeners = new Set();
jest.mock("react-native-keyboard-controller/src/bindings", () => ({
  ClippingScrollView: require("react-native").View,
}));
jest.mock("react-native-keyboard-controller/src/internal", () => ({
  useEventHandlerRegistration: () => () => () => {},
}));
jest.mock("react-native-keyboard-controller/src/hooks", () => ({
  ...require("react-native-keyboard-controller/jest"),
  useReanimatedFocusedInput: () => ({ input: { value: null }, update() {} }),
  useKeyboardHandler: (listener) => mockListeners.add(listener),
}));
jest.mock("react-native-keyboard-controller", () => ({
  ...require("react-native-keyboard-controller/jest"),
  KeyboardAwareScrollView:
    require("react-native-keyboard-controller/src/components/KeyboardAwareScrollView").default,
}));

const openKeyboard = (height) =>
  settle(() => mockListeners.forEach(({ onStart }) => onStart({ height, target: 1 })));

/** How far past its end the page of an element can be scrolled. */
function roomBelow(element) {
  const inset = element.props.jestAnimatedProps?.value.contentInset;
  return inset?.bottom ?? (element.parent ? roomBelow(element.parent) : 0);
}

test("a search's results make room for the keyboard when it opens", async () => {
  await launchWith({
    meetups: [{ startAt: "2027-01-12T10:00", friends: ["Mina"], place: "Pier" }],
  });
  await press("Meetups", "tab");
  await fillIn("Search", "pier");
  const row = screen.getByRole("button", { name: /Pier/ });
  expect(roomBelow(row)).toBe(0);
  await openKeyboard(336);
  expect(roomBelow(row)).toBe(336);
});
