import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CompactPicker } from "../../../device/date-time/system-picker";
import type { DateTimeInputProps } from "../../../device/date-time/wall-picker";
import { usePalette } from "../../../theme/theme";
import { TOUCH } from "../../../theme/tokens";

/** iOS draws its own compact control in place, and opens a popover from it. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { accent } = usePalette();
  return (
    <View style={styles.slot}>
      <CompactPicker {...props} accent={accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: TOUCH, alignItems: "flex-start", justifyContent: "center" },
});
