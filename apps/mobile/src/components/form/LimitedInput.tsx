import { isFarTooLong } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { PlatformInput, type PlatformInputProps } from "../../device/text-input/PlatformInput";
import { useAppDispatch } from "../../state/hooks";
import { showNotice } from "../../state/slices/notice";
import { useText } from "../../text/catalogue";
import { Button } from "../controls/Button";

interface Props extends Omit<PlatformInputProps, "accepts"> {
  limit: number;
}

/** The app's one text input. It refuses a paste that is far past the limit, and keeps what it had. */
export function LimitedInput({ limit, value, style, ...input }: Props): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  // A draft from version 1 can hold such a paste. Laying it out takes seconds, so it waits for a tap.
  const isOverfull = isFarTooLong(value, limit);
  const [isUnfolded, setIsUnfolded] = useState(false);
  const isFolded = isOverfull && !isUnfolded;

  function accepts(edited: string): boolean {
    const isRefused = edited.length > value.length && isFarTooLong(edited, limit);
    if (isRefused) dispatch(showNotice("farTooLong"));
    return !isRefused && !isFolded;
  }

  return (
    <>
      <PlatformInput
        {...input}
        {...(isOverfull && { scrollEnabled: true, readOnly: isFolded })}
        value={isFolded ? `${value.slice(0, limit)}…` : value}
        accepts={accepts}
        style={[style, isOverfull && styles.overfull]}
      />
      {isFolded && <Button label={text.common.editWholeText} onPress={() => setIsUnfolded(true)} />}
    </>
  );
}

const styles = StyleSheet.create({ overfull: { maxHeight: 200 } });
