import type { ComponentProps, ReactNode } from "react";
import { TextInput } from "react-native";
import { noteActivity } from "../lifecycle/idle";

export interface PlatformInputProps extends ComponentProps<typeof TextInput> {
  value: string;
  /** Asked about the text that an edit would leave. If it says no, the input keeps `value`. */
  accepts(text: string): boolean;
}

export function PlatformInput({ accepts, onChangeText, ...input }: PlatformInputProps): ReactNode {
  function change(text: string): void {
    noteActivity();
    if (accepts(text)) onChangeText?.(text);
  }
  // A browser starts at `rows` lines. iOS would stop there, and hide the rest.
  return <TextInput {...input} rows={undefined} onChangeText={change} />;
}
