// Jest has no layout engine. Here each view reports one rough layout when it mounts: the size that
// its style gives, or else the window's width, and the window's height if it fills its parent.
// For an exact size, use `fireEvent(view, "layout", …)`.
import { Dimensions, ScrollView, StyleSheet, View } from "react-native";

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };
const ROW_HEIGHT = 56;

function reportLayout() {
  if (!this.props.onLayout) return;
  const style = StyleSheet.flatten(this.props.style) ?? {};
  const window = Dimensions.get("window");
  const fills =
    style.flex > 0 || style.height === "100%" || (style.top === 0 && style.bottom === 0);
  const width = typeof style.width === "number" ? style.width : window.width;
  const height =
    typeof style.height === "number" ? style.height : fills ? window.height : ROW_HEIGHT;
  this.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, width, height } }, persist() {} });
}

View.prototype.componentDidMount = reportLayout;
ScrollView.prototype.componentDidMount = reportLayout;

export const display = {
  /** The window's size and text scale. Set them before launching the app. */
  set(changes: Partial<typeof PHONE>) {
    const window = { ...PHONE, ...changes };
    Dimensions.set({ window, screen: window });
  },
};

beforeEach(() => display.set({}));
