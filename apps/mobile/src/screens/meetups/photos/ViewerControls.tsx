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
  onGoTo(index: number): void;
  onClose(): void;
}

const DISC = 38;

/** A button for everything that a swipe does. */
export function ViewerControls({ index, count, onGoTo, onClose }: Props): ReactNode {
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
      {count > 1 && (
        <View style={[styles.floating, styles.pager, { bottom: bottom + SPACE.l }]}>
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
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: "absolute", zIndex: 1 },
  pager: { alignSelf: "center", flexDirection: "row", alignItems: "center", gap: SPACE.l },
});
