import type { ReactNode } from "react";
import { PixelRatio, View, type PressableProps } from "react-native";
import { Icon } from "../../components/controls/Icon";
import { Text, type Tone } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { chosenStyle } from "../../theme/surfaces";
import { roughWidth } from "../../theme/text-width";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE, TYPE } from "../../theme/tokens";

interface Props extends Pick<PressableProps, "onPress"> {
  name: string;
  tone?: Tone;
  width: number;
  /** Makes it a checkbox. */
  isChecked?: boolean;
  children: ReactNode;
}

/** Smaller type, where the usual would break a word in two. */
function kindFor(name: string, width: number): "small" | "tab" {
  const size = TYPE.small.fontSize * PixelRatio.getFontScale();
  return name.split(" ").every((word) => roughWidth(word, size) <= width) ? "small" : "tab";
}

/** A picture over a name. */
export function FriendTile({ name, tone, width, isChecked, onPress, children }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Touch
      label={name}
      role={isChecked === undefined ? "button" : "checkbox"}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.tile, isChecked && styles.checked, { width }]}
    >
      {children}
      <Text kind={kindFor(name, width)} tone={tone} numberOfLines={2} style={styles.name}>
        {name}
      </Text>
      {isChecked && (
        <View style={styles.tick}>
          <Icon name="check" tone="onAccent" size={13} />
        </View>
      )}
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: {
    alignItems: "center",
    gap: 2,
    paddingTop: SPACE.s - 2,
    paddingBottom: SPACE.xs,
    borderWidth: 1,
    borderColor: "transparent",
    borderRadius: RADIUS.control + 4,
  },
  checked: chosenStyle(palette),
  name: { maxWidth: "100%", textAlign: "center" },
  tick: {
    position: "absolute",
    top: 2,
    right: 2,
    padding: 2,
    borderRadius: RADIUS.round,
    backgroundColor: palette.accent,
  },
}));
