import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import { Icon } from "./Icon";
import type { PressProps } from "./Press";
import { Touch } from "./Touch";

const SIZE = 56;
export const SMALL_ADD_BUTTON = 46;

/** The room that a list leaves at its end, so that its last row clears the button. */
export const ADD_BUTTON_CLEARANCE = SIZE + SPACE.l * 2;

/** The home bar's height, unless the tab bar already keeps the screen clear of it. */
export function useFootInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface Props extends Pick<PressProps, "onPressIn"> {
  label: string;
  onPress(): void;
  isSmall?: boolean;
}

/** The floating "+". */
export function AddButton({ isSmall, ...touch }: Props): ReactNode {
  const styles = useStyles();
  const marginBottom = useFootInset();
  return (
    <Touch {...touch} style={[styles.button, isSmall && styles.small, { marginBottom }]}>
      <Icon name="plus" tone="onAccent" size={30} />
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    position: "absolute",
    right: SPACE.l,
    bottom: SPACE.l,
    width: SIZE,
    height: SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
    boxShadow: "0 3px 8px rgba(0, 0, 0, 0.22)",
  },
  small: { bottom: SPACE.xs, width: SMALL_ADD_BUTTON, height: SMALL_ADD_BUTTON },
}));
