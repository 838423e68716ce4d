import { isFarTooLong } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PlatformInput, type PlatformInputProps } from "../device/text-input/PlatformInput";
import { useAppDispatch } from "../state/hooks";
import { showNotice } from "../state/notice";

interface Props extends Omit<PlatformInputProps, "accepts"> {
  limit: number;
}

/** The app's one text input. It refuses a paste that is far past the limit, and keeps what it had. */
export function LimitedInput({ limit, style, scrollEnabled, ...input }: Props): ReactNode {
  const dispatch = useAppDispatch();
  // A draft from version 1 can hold such a paste. It is shown whole, and may only get shorter.
  const isOverfull = isFarTooLong(input.value, limit);

  function accepts(text: string): boolean {
    const isRefused = text.length > input.value.length && isFarTooLong(text, limit);
    if (isRefused) dispatch(showNotice("farTooLong"));
    return !isRefused;
  }

  return (
    <PlatformInput
      {...input}
      accepts={accepts}
      scrollEnabled={isOverfull || scrollEnabled}
      style={[style, isOverfull && styles.overfull]}
    />
  );
}

const styles = StyleSheet.create({ overfull: { maxHeight: 240 } });
