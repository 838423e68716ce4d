// A long list uses its rows again in any order, and places each one itself.
import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { settle } from "./settle";

/** How far down its list an element is, or 0 outside one. */
export function depthOf(element): number {
  for (let view = element; view; view = view.parent) {
    const { position, left, right, top, transform } = StyleSheet.flatten(view.props.style) ?? {};
    if (position === "absolute" && left === 0 && right === 0 && top !== undefined)
      return transform?.[0].translateY ?? top;
  }
  return 0;
}

/** Scrolls the list in view to the end of what it has read. */
export async function scrollToEnd() {
  const [list] = screen.root.queryAll(({ props }) => props.maintainVisibleContentPosition);
  const heights = list.queryAll(({ props }) => StyleSheet.flatten(props.style)?.height > 0);
  const { height } = StyleSheet.flatten(heights[0].props.style);
  await fireEvent.scroll(list, {
    nativeEvent: {
      contentOffset: { x: 0, y: height - 844 },
      contentSize: { width: 390, height },
      layoutMeasurement: { width: 390, height: 844 },
    },
  });
  await settle();
}
