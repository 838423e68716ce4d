import { use, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../../components/controls/IconButton";
import { Text } from "../../../components/controls/Text";
import { useAnnouncement } from "../../../components/hooks/use-announcement";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../../theme/tokens";
import { ShownMeetupsContext } from "./shown-meetups";

export function Grip(): ReactNode {
  return <View style={useStyles().grip} />;
}

interface Props {
  title: string;
  onClose(): void;
}

/** It stays put while the cards scroll. */
export function SheetHead({ title, onClose }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  // Said from two on, since the sheet may end exactly between two cards.
  const count = use(ShownMeetupsContext).meetups?.length ?? 0;
  const spoken = useAnnouncement(title, "changes");
  return (
    <View style={styles.head}>
      <View style={styles.words}>
        <Text
          role="heading"
          {...spoken}
          kind="section"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.title}
        >
          {title}
        </Text>
        {count > 1 && (
          <Text kind="small" tone="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {text.calendar.dayCount(count)}
          </Text>
        )}
      </View>
      <IconButton label={text.common.close} icon="close" tone="secondary" onPress={onClose} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  grip: {
    alignSelf: "center",
    width: 36,
    height: 4,
    marginTop: SPACE.s,
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
  },
  head: {
    flexDirection: "row",
    alignItems: "center",
    padding: SPACE.xs,
    paddingLeft: SPACE.l,
    backgroundColor: palette.page,
  },
  words: { flex: 1, paddingVertical: SPACE.xs },
  title: { fontSize: 19 },
}));
