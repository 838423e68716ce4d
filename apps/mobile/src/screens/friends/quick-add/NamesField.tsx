import { countCharacters, readNames, splitNames, TEXT_LIMITS } from "@meetup/model";
import type { ReactNode } from "react";
import { TextField } from "../../../components/form/TextField";
import { useText } from "../../../text/catalogue";

interface Props {
  value: string;
  error?: string;
  autoFocus?: boolean;
  onChange(value: string): void;
  /** On Return, and at once when a list is pasted. */
  onEnter(typed: string): void;
}

const MOST_ROWS = 4;

const countLines = (text: string): number => text.split("\n").length;

/** It looks like one line, but a one-line input would drop a pasted list's line breaks. */
export function NamesField({ value, error, autoFocus, onChange, onEnter }: Props): ReactNode {
  const text = useText();
  const [longest = ""] = splitNames(value).sort((a, b) => countCharacters(b) - countCharacters(a));

  function edit(typed: string): void {
    if (countLines(typed) <= countLines(value)) return onChange(typed);
    // A browser's Return arrives as a line break, wherever the caret is.
    const isReturn = typed.replaceAll("\n", "") === value.replaceAll("\n", "");
    onEnter(isReturn ? value : typed);
  }

  return (
    <TextField
      label={text.friends.name}
      value={value}
      counted={longest}
      limit={TEXT_LIMITS.name}
      error={readNames(value).rest === "" ? error : text.problems.name.tooLong}
      multiline
      rows={Math.min(countLines(value), MOST_ROWS)}
      onChangeText={edit}
      onSubmitEditing={() => onEnter(value)}
      submitBehavior="submit"
      autoFocus={autoFocus}
      autoCapitalize="words"
      autoCorrect={false}
      enterKeyHint="next"
    />
  );
}
