// The parts of the Day sheet that stay put while its cards scroll.

import type { DateKey } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../../components/Button";
import { BAR_TEXT_SCALE } from "../../../components/Header";
import { IconButton } from "../../../components/IconButton";
import { Text } from "../../../components/Text";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { useAddMeetup } from "../../meetups/use-add-meetup";

export const FOOT_HEIGHT = 76;

export function Grip(): ReactNode {
  return <View style={useStyles().grip} />;
}

export function SheetHead({ title, onClose }: { title: string; onClose(): void }): ReactNode {
  const styles = useStyles();
  const text = useText();
  return (
    <View style={styles.head}>
      <Text
        role="heading"
        kind="section"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton label={text.common.close} icon="close" tone="secondary" onPress={onClose} />
    </View>
  );
}

export function SheetFoot({ day }: { day: DateKey }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const addMeetup = useAddMeetup();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.foot, { height: FOOT_HEIGHT + bottom }]}>
      <Button
        look="filled"
        icon="plus"
        label={text.calendar.addHere}
        maxTextScale={BAR_TEXT_SCALE}
        onPress={() => addMeetup(day)}
      />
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
  title: { flex: 1, fontSize: 19 },
  foot: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m, backgroundColor: palette.page },
}));
