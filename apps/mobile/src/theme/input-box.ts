import type { ViewStyle } from "react-native";
import { themedStyles } from "./theme";
import { RADIUS, SPACE, TOUCH } from "./tokens";

const BOX = {
  minHeight: TOUCH + 2,
  justifyContent: "center",
  paddingHorizontal: SPACE.m,
  paddingVertical: SPACE.s,
  borderWidth: 1,
  borderRadius: RADIUS.control,
} as const;

const useStyles = themedStyles((palette) => ({
  valid: { ...BOX, backgroundColor: palette.card, borderColor: palette.outline },
  invalid: { ...BOX, backgroundColor: palette.card, borderColor: palette.danger },
}));

/** The frame that every input wears. */
export function useInputBox(isInvalid: boolean): ViewStyle {
  const styles = useStyles();
  return isInvalid ? styles.invalid : styles.valid;
}
