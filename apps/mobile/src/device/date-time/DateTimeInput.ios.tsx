import DateTimePicker from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { usePalette } from "../../theme/theme";
import { TOUCH } from "../../theme/tokens";
import { pickerOptions, type DateTimeInputProps } from "./wall-picker";

/** iOS draws its own compact control in place, and opens a popover from it. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { accent } = usePalette();
  return (
    <View style={styles.slot}>
      <DateTimePicker
        {...pickerOptions(props)}
        display="compact"
        accentColor={accent}
        accessibilityLabel={props.label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { minHeight: TOUCH, alignItems: "flex-start", justifyContent: "center" },
});
