import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CountChip } from "../../components/controls/CountChip";
import { Icon } from "../../components/controls/Icon";
import { Text } from "../../components/controls/Text";
import { useAppDispatch } from "../../state/hooks";
import { togglePhotos } from "../../state/slices/calendar";
import { useText } from "../../text/catalogue";
import { CHIP_TEXT_SCALE } from "../../theme/tokens";

interface Props {
  count: number;
  /** The count with no spotlight. It sets the width, so that a tap on a friend moves no chip. */
  total: number;
  isOn: boolean;
}

const FIGURE = {
  kind: "caption",
  tone: "secondary",
  maxFontSizeMultiplier: CHIP_TEXT_SCALE,
} as const;

/** The month's photo count. It turns the days into their covers, and back. */
export function PhotosChip({ count, total, isOn }: Props): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  return (
    <CountChip
      label={text.calendar.photos(count)}
      accessibilityHint={text.calendar.photosHint}
      isOn={isOn}
      onPress={() => dispatch(togglePhotos())}
    >
      <Icon name="photo" size={22} tone={isOn ? "accent" : "text"} />
      <View>
        <Text {...FIGURE} aria-hidden style={styles.total}>
          {text.writing.figure(total)}
        </Text>
        <Text {...FIGURE} style={[StyleSheet.absoluteFill, styles.count]}>
          {text.writing.figure(count)}
        </Text>
      </View>
    </CountChip>
  );
}

const styles = StyleSheet.create({
  total: { fontVariant: ["tabular-nums"], opacity: 0 },
  count: { fontVariant: ["tabular-nums"], textAlign: "center" },
});
