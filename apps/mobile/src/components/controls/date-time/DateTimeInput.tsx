import { fromUtcDate } from "@meetup/model";
import type { ReactNode } from "react";
import { openPickerDialog } from "../../../device/date-time/system-picker";
import { pickerOptions, type DateTimeInputProps } from "../../../device/date-time/wall-picker";
import { useFormats } from "../../../text/formats";
import { useInputBox } from "../../../theme/input-box";
import { Text } from "../Text";
import { Touch } from "../Touch";

/** Android's picker is a dialog that a tap opens. */
export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  const { locale, fieldDate, time } = useFormats();
  const box = useInputBox(props.isInvalid);
  const shown = (props.mode === "date" ? fieldDate : time)(fromUtcDate(pickerOptions(props).value));

  return (
    <Touch
      label={props.label}
      aria-valuetext={shown}
      onPress={() => openPickerDialog(props, locale)}
      style={box}
    >
      <Text kind="body">{shown}</Text>
    </Touch>
  );
}
