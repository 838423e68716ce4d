import { TEXT_LIMITS } from "@meetup/model";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../text/catalogue";
import { useInputBox } from "../../theme/input-box";
import { themedStyles, usePalette } from "../../theme/theme";
import { SPACE, TOUCH, TYPE } from "../../theme/tokens";
import { Icon } from "../controls/Icon";
import { IconButton } from "../controls/IconButton";
import { LimitedInput } from "./LimitedInput";

interface Props extends Pick<ComponentProps<typeof LimitedInput>, "ref"> {
  hint: string;
  value: string;
  onChange(value: string): void;
  /** With this, Return keeps the keyboard. */
  onReturn?(): void;
}

export function SearchBox({ hint, value, onChange, onReturn, ref }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const box = useInputBox(false);
  const { secondary } = usePalette();
  return (
    <View>
      <LimitedInput
        ref={ref}
        aria-label={text.common.search}
        placeholder={hint}
        placeholderTextColor={secondary}
        value={value}
        limit={TEXT_LIMITS.search}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        onSubmitEditing={onReturn}
        submitBehavior={onReturn && "submit"}
        style={[box, styles.input, value !== "" && styles.besideClear]}
      />
      <View style={[styles.inset, styles.lens]}>
        <Icon name="search" tone="secondary" size={18} />
      </View>
      {value !== "" && (
        <View style={[styles.inset, styles.clear]}>
          <IconButton
            label={text.list.clearSearch}
            icon="close"
            tone="secondary"
            onPress={() => onChange("")}
          />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  input: { paddingLeft: 38, fontSize: TYPE.control.fontSize, color: palette.text },
  besideClear: { paddingRight: TOUCH },
  inset: { position: "absolute", top: 0, bottom: 0, justifyContent: "center" },
  lens: { left: SPACE.m, pointerEvents: "none" },
  clear: { right: 0 },
}));
