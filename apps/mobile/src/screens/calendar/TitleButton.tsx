import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Icon } from "../../components/controls/Icon";
import type { PressProps } from "../../components/controls/Press";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { BAR_TEXT_SCALE, SPACE, TOUCH } from "../../theme/tokens";

interface Props extends Pick<PressProps, "onPressIn"> {
  title: string;
  label: string;
  fontSize: number;
  /** The size past which large text would no longer fit the bar. */
  mostSize: number;
  onPress(): void;
}

/** A header's title that opens a wider view of time. */
export function TitleButton({ title, fontSize, mostSize, ...touch }: Props): ReactNode {
  const scale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  const size = Math.min(fontSize * scale, mostSize);
  const spoken = useAnnouncement(title, "changes");
  return (
    <View role="heading" {...spoken} style={styles.heading}>
      <Touch {...touch} style={styles.button}>
        <Text
          kind="title"
          numberOfLines={1}
          allowFontScaling={false}
          style={[styles.title, { fontSize: size, lineHeight: TOUCH }]}
        >
          {title}
        </Text>
        <Icon name="down" size={18} />
      </Touch>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", flexShrink: 1 },
  button: { flexDirection: "row", flexShrink: 1, alignItems: "center", gap: SPACE.xs },
  title: { flexShrink: 1 },
});
