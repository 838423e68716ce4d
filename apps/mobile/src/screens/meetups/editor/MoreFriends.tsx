import type { RecentFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Text } from "../../../components/controls/Text";
import { FriendChip } from "../../../components/diary/FriendChip";
import { Strip } from "../../../components/lists/Strip";
import { useText } from "../../../text/catalogue";
import { CHIP_TEXT_SCALE, SPACE, TOUCH } from "../../../theme/tokens";

interface Props {
  count: number;
  circle: readonly RecentFriend[];
  chosenIds: readonly string[];
  onToggle(id: string): void;
  onShowAll(): void;
}

/** "Show more", and the circle beside it. The line is as tall without one, so a tick moves nothing. */
export function MoreFriends({ count, circle, chosenIds, onToggle, onShowAll }: Props): ReactNode {
  const { common, editor } = useText();
  return (
    <View style={styles.line}>
      <Strip>
        <View style={styles.more}>
          <Button
            label={common.showMore(count)}
            maxTextScale={CHIP_TEXT_SCALE}
            onPress={onShowAll}
          />
        </View>
        <View role="group" aria-label={editor.circle} aria-hidden={circle.length === 0}>
          <Text kind="tab" tone="secondary" maxFontSizeMultiplier={CHIP_TEXT_SCALE}>
            {circle.length > 0 ? editor.circle : "\u00a0"}
          </Text>
          <View style={styles.chips}>
            {circle.map((friend) => (
              <FriendChip
                key={friend.id}
                role="checkbox"
                friend={friend}
                label={friend.name}
                isOn={chosenIds.includes(friend.id)}
                onPress={() => onToggle(friend.id)}
              />
            ))}
          </View>
        </View>
      </Strip>
    </View>
  );
}

const styles = StyleSheet.create({
  // The caption's height comes out of the gaps, so that the purposes stay on a small screen.
  line: { marginTop: -SPACE.xs, marginBottom: -SPACE.s },
  more: { justifyContent: "flex-end", paddingRight: SPACE.xs },
  chips: { flexDirection: "row", gap: SPACE.s - 2, minHeight: TOUCH, marginTop: -2 },
});
