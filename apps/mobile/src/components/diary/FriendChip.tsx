import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useText } from "../../text/catalogue";
import { chosenStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { CHIP_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";
import type { PressProps } from "../controls/Press";
import { Text } from "../controls/Text";
import { Touch } from "../controls/Touch";
import { Character } from "./Character";

interface Props extends Pick<PressProps, "onPress" | "accessibilityHint"> {
  friend: FriendFace;
  label: string;
  /** After the name. A word in its place is drawn smaller. */
  count?: number | string;
  /** Makes it a toggle. */
  isOn?: boolean;
  isDashed?: boolean;
}

/** A face, a name and a count, in a pill. */
export function FriendChip({ friend, count, isOn, isDashed, ...touch }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  return (
    <Touch
      {...touch}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      style={styles.target}
    >
      <View style={[styles.chip, isDashed && styles.dashed, isOn && styles.on]}>
        <Character look={friend} size={22} />
        <Text
          kind="caption"
          tone={isOn ? "accent" : "text"}
          numberOfLines={1}
          maxFontSizeMultiplier={CHIP_TEXT_SCALE}
          style={styles.name}
        >
          {friend.name}
        </Text>
        {count !== undefined && (
          <Text
            kind={typeof count === "string" ? "small" : "caption"}
            tone="secondary"
            maxFontSizeMultiplier={CHIP_TEXT_SCALE}
          >
            {typeof count === "string" ? count : text.writing.figure(count)}
          </Text>
        )}
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  target: { justifyContent: "center" },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s - 2,
    minHeight: 34,
    paddingLeft: SPACE.s - 1,
    paddingRight: SPACE.m,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  dashed: { borderStyle: "dashed", borderColor: palette.secondary },
  on: chosenStyle(palette),
  name: { maxWidth: 160 },
}));
