// A browser keeps the caret in view by itself.
export { Fragment as KeyboardProvider } from "react";
export { ScrollView as KeyboardScroll } from "react-native";

/** A list scrolls in its own element. */
export const renderListScroll = undefined;
