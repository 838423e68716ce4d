import { useNavigation } from "@react-navigation/native";
import type { ComponentProps, ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, SPACE, TOUCH } from "../../theme/tokens";
import { Button } from "../controls/Button";
import { IconButton } from "../controls/IconButton";
import { Text } from "../controls/Text";

interface Props {
  /** Text, or a control that stands in for it. */
  title: ReactNode;
  /** With a leading control the title is small and centred; without, large and at the edge. */
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The one header, for tabs and pushed screens alike. */
export function Header({ title, leading, trailing }: Props): ReactNode {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isCentred = leading !== undefined;
  return (
    <View role="banner" style={[styles.bar, { paddingTop: top + SPACE.xs }]}>
      {isCentred && <View style={styles.side}>{leading}</View>}
      <View style={[styles.title, !isCentred && styles.edgeTitle]}>
        {typeof title === "string" ? (
          <Text
            role="heading"
            kind={isCentred ? "section" : "title"}
            numberOfLines={1}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {title}
          </Text>
        ) : (
          title
        )}
      </View>
      <View style={[styles.side, styles.end, isCentred ? !trailing && styles.spare : styles.snug]}>
        {trailing}
      </View>
    </View>
  );
}

interface ActionProps extends Pick<
  ComponentProps<typeof Button>,
  "label" | "onPress" | "onPressIn" | "icon" | "repeats"
> {
  isMain?: boolean;
}

export function HeaderAction({ isMain = false, ...button }: ActionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.action}>
      <Button {...button} look={isMain ? "strong" : "plain"} maxTextScale={BAR_TEXT_SCALE} />
    </View>
  );
}

export function BackButton(): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  return <IconButton label={text.common.back} icon="left" onPress={() => navigation.goBack()} />;
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.outline,
    backgroundColor: palette.bar,
  },
  side: {
    flexDirection: "row",
    alignItems: "center",
    flexGrow: 1,
    flexBasis: 84,
    minHeight: TOUCH,
  },
  end: { justifyContent: "flex-end" },
  snug: { flexGrow: 0, flexBasis: "auto" },
  // An empty side only centres the title, so it gives way long before the title does.
  spare: { flexShrink: 100_000, minWidth: SPACE.m },
  title: { flexShrink: 1 },
  edgeTitle: { flexGrow: 1, paddingLeft: SPACE.m },
  action: { paddingHorizontal: SPACE.m },
}));
