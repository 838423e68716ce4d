import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import type { Region } from "../../text/formats";
import { pickerOptions, type DateTimeInputProps } from "./wall-picker";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** Android only. */
export function openPickerDialog(props: DateTimeInputProps, locale: Region): void {
  DateTimePickerAndroid.open({
    ...pickerOptions(props),
    is24Hour: locale.uses24Hours,
    firstDayOfWeek: WEEKDAYS[locale.firstWeekday],
  });
}

/** iOS only. */
export function CompactPicker(props: DateTimeInputProps & { accent: string }): ReactNode {
  return (
    <DateTimePicker
      {...pickerOptions(props)}
      display="compact"
      accentColor={props.accent}
      accessibilityLabel={props.label}
    />
  );
}
