import { fromUtcDate } from "@meetup/model";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { useFormats } from "../../text/formats";
import { useInputBox } from "../../theme/input-box";
import { pickerOptions, type DateTimeInputProps } from "./wall-picker";

const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6] as const;

/** Android's picker is a dialog that a tap opens. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { locale, fieldDate, time } = useFormats();
  const box = useInputBox(props.isInvalid);
  const options = pickerOptions(props);
  const shown = (props.mode === "date" ? fieldDate : time)(fromUtcDate(options.value));

  function open(): void {
    const firstDayOfWeek = WEEKDAYS[locale.firstWeekday];
    DateTimePickerAndroid.open({ ...options, is24Hour: locale.uses24Hours, firstDayOfWeek });
  }

  return (
    <Touch label={props.label} aria-valuetext={shown} onPress={open} style={box}>
      <Text kind="body">{shown}</Text>
    </Touch>
  );
}
