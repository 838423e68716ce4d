import { cleanLine, cleanMemo, countCharacters } from "@meetup/model";
import type { ReactNode } from "react";
import type { TextInputProps } from "react-native";
import { useText } from "../../text/catalogue";
import { useInputBox } from "../../theme/input-box";
import { themedStyles, usePalette } from "../../theme/theme";
import { TYPE } from "../../theme/tokens";
import { useType } from "../../theme/type";
import { Text } from "../controls/Text";
import { Field } from "./Field";
import { LimitedInput } from "./LimitedInput";

// `maxLength` would cut text, and break a syllable that an input method is still composing.
interface Props extends Omit<TextInputProps, "maxLength" | "style"> {
  label: string;
  value: string;
  limit: number;
  error?: string;
  /** The part of the value that the limit is for, if not all. */
  counted?: string;
}

const COUNTER_FROM = 0.8;

export function TextField({ label, limit, error, counted, ...input }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { fontFamily } = useType().body;
  const box = useInputBox(error !== undefined);
  const { secondary } = usePalette();
  const { multiline, rows } = input;
  const value = counted ?? input.value;
  // What would be stored is counted, as the form's rule does. A short text needs no counting.
  const clean = multiline ? cleanMemo : cleanLine;
  const count = value.length < limit * COUNTER_FROM ? 0 : countCharacters(clean(value));
  const counter = count >= limit * COUNTER_FROM && (
    <Text kind="caption" tone={count > limit ? "danger" : "secondary"}>
      {text.common.counter(count, limit)}
    </Text>
  );
  return (
    <Field label={label} error={error} counter={counter}>
      <LimitedInput
        autoComplete="off"
        placeholderTextColor={secondary}
        {...input}
        limit={limit}
        aria-label={label}
        // The page scrolls instead, which is how the caret is kept above the keyboard.
        scrollEnabled={!multiline}
        style={[
          box,
          styles.input,
          { fontFamily },
          multiline && styles.lines,
          multiline && !rows && styles.tall,
        ]}
      />
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  input: { fontSize: TYPE.body.fontSize, color: palette.text },
  tall: { minHeight: 104 },
  lines: { lineHeight: TYPE.body.lineHeight, textAlignVertical: "top" },
}));
