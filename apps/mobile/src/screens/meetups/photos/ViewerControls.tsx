import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { BadgeButton } from "./BadgeButton";
import { Position } from "./Position";

interface Props {
  index: number;
  count: number;
  caption: ReactNode;
  onGoTo(index: number): void;
  onClose(): void;
}

const DISC = 38;

/** A button for everything that a swipe does. */
export function ViewerControls({ index, count, caption, onGoTo, onClose }: Props): ReactNode {
  const text = useText();
  const { top, bottom, left } = useSafeAreaInsets();
  return (
    <>
      <BadgeButton
        label={text.common.close}
        icon="close"
        size={DISC}
        onPress={onClose}
        style={[styles.floating, { top: top + SPACE.xs, left: left + SPACE.s }]}
      />
      <View style={[styles.floating, styles.foot, { bottom: bottom + SPACE.l }]}>
        {caption}
        {count > 1 && (
          <View style={styles.pager}>
            <BadgeButton
              label={text.photos.previous}
              icon="left"
              repeats
              size={DISC}
              isDisabled={index === 0}
              onPress={() => onGoTo(index - 1)}
            />
            <Position index={index} count={count} />
            <BadgeButton
              label={text.photos.next}
              icon="right"
              repeats
              size={DISC}
              isDisabled={index === count - 1}
              onPress={() => onGoTo(index + 1)}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", zIndex: 1 },
  foot: {
    left: SPACE.l,
    right: SPACE.l,
    alignItems: "center",
    gap: SPACE.s,
    pointerEvents: "box-none",
  },
  pager: { flexDirection: "row", alignItems: "center", gap: SPACE.l },
});
