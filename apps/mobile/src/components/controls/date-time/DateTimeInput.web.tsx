import type { ReactNode } from "react";
import { View } from "react-native";
import {
  FIRST_DAY,
  LAST_DAY,
  type DateTimeInputProps,
} from "../../../device/date-time/wall-picker";
import { useText } from "../../../text/catalogue";
import { useInputBox } from "../../../theme/input-box";
import { usePalette, useScheme } from "../../../theme/theme";
import { SPACE, TOUCH, TYPE } from "../../../theme/tokens";
import { useType } from "../../../theme/type";

/** The browser's own inputs already speak wall-clock text. */
export function DateTimeInput({
  mode,
  label,
  value,
  isInvalid,
  onChange,
}: DateTimeInputProps): ReactNode {
  const box = useInputBox(isInvalid);
  const { text } = usePalette();
  const { fontFamily } = useType().body;
  // Other scripts are wider, and half of a small phone must hold the whole date.
  const { fontSize } = useText().writing.fitsLora ? TYPE.body : TYPE.control;
  const colorScheme = useScheme();
  return (
    <View style={[box, { paddingHorizontal: 0, paddingVertical: 0 }]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={isInvalid}
        value={value}
        {...(mode === "date" && { min: FIRST_DAY, max: LAST_DAY })}
        onChange={(event) => onChange(event.target.value)}
        style={{
          boxSizing: "border-box",
          width: "100%",
          minHeight: TOUCH,
          padding: `0 ${SPACE.s}px 0 ${SPACE.m}px`,
          border: 0,
          borderRadius: "inherit",
          background: "none",
          color: text,
          colorScheme,
          font: `${fontSize}px ${fontFamily}, serif`,
        }}
      />
    </View>
  );
}
