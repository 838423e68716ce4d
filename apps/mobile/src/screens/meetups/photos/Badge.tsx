import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { SchemeContext } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";

interface Props {
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A dark pill that keeps light text or an icon readable over any photo, in either theme. */
export function Badge({ style, children }: Props): ReactNode {
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <SchemeContext value="dark">{children}</SchemeContext>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: "rgba(20, 17, 15, 0.72)",
    pointerEvents: "none",
  },
});
