import type { CastMember } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Character } from "../../components/Character";
import { Text } from "../../components/Text";
import { Touch } from "../../components/Touch";
import { toggleSpotlight } from "../../state/calendar";
import { useAppDispatch } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";

export const CHIP_TEXT_SCALE = 1.6;

/** A friend and their count. It turns their spotlight on and off. */
export function CastChip({ member, isOn }: { member: CastMember; isOn: boolean }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const { friend, count, hasPlanned } = member;
  const isOnlyPlanned = count === 0 && hasPlanned;
  return (
    <Touch
      label={text.calendar.castMember(member)}
      accessibilityHint={text.calendar.spotlightHint}
      aria-pressed={isOn}
      accessibilityState={{ selected: isOn }}
      onPress={() => dispatch(toggleSpotlight(friend.id))}
      style={styles.target}
    >
      <View style={[styles.chip, isOnlyPlanned && styles.planned, isOn && styles.on]}>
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
        <Text
          kind={isOnlyPlanned ? "small" : "caption"}
          tone="secondary"
          maxFontSizeMultiplier={CHIP_TEXT_SCALE}
        >
          {isOnlyPlanned ? text.calendar.planned : count}
        </Text>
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
  planned: { borderStyle: "dashed", borderColor: palette.secondary },
  on: { borderColor: palette.accent, backgroundColor: palette.selection },
  name: { maxWidth: 160 },
}));
