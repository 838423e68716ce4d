import { use, type ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../../components/controls/IconButton";
import { Text } from "../../../components/controls/Text";
import { useAnnouncement } from "../../../components/hooks/use-announcement";
import { useAppSelector } from "../../../state/hooks";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../../theme/tokens";
import { ShownDayContext, type ShownDay } from "./shown-day";

export function Grip(): ReactNode {
  return <View style={useStyles().grip} />;
}

function Heading({ title, meetups = [] }: ShownDay): ReactNode {
  const styles = useStyles();
  const text = useText();
  const isOpen = useAppSelector(({ calendar }) => calendar.openDay !== null);
  const spoken = useAnnouncement(isOpen ? title : undefined, "changes");
  return (
    <>
      <Text
        role="heading"
        {...spoken}
        kind="section"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      {/* Said from two on, since the sheet may end exactly between two cards. */}
      {meetups.length > 1 && (
        <Text kind="small" tone="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
          {text.calendar.dayCount(meetups.length)}
        </Text>
      )}
    </>
  );
}

/** It stays put while the cards scroll. */
export function SheetHead({ onClose }: { onClose(): void }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const shown = use(ShownDayContext);
  return (
    <View style={styles.head}>
      <View style={styles.words}>{shown && <Heading {...shown} />}</View>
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
