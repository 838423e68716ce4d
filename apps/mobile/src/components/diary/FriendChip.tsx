import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { CHIP_TEXT_SCALE } from "../../theme/tokens";
import { CountChip, type CountChipProps } from "../controls/CountChip";
import { Text } from "../controls/Text";
import { Character } from "./Character";

/** A face, a name and a count, in a pill. */
export function FriendChip({
  friend,
  ...chip
}: CountChipProps & { friend: FriendFace }): ReactNode {
  return (
    <CountChip {...chip}>
      <Character look={friend} size={22} />
      <Text
        kind="caption"
        tone={chip.isOn ? "accent" : "text"}
        numberOfLines={1}
        maxFontSizeMultiplier={CHIP_TEXT_SCALE}
        style={styles.name}
      >
        {friend.name}
      </Text>
    </CountChip>
  );
}

const styles = StyleSheet.create({ name: { maxWidth: 160 } });
