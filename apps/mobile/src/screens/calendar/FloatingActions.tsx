import { monthKeyOf } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AddButton } from "../../components/controls/AddButton";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { useSpareTime } from "../../components/hooks/use-spare-time";
import { useIsUndoOffered } from "../../components/screen/UndoRoom";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { showToday } from "../../state/slices/calendar";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";
import { usePreparedEditor } from "../meetups/use-add-meetup";
import { useHasSixthWeek } from "./use-has-sixth-week";

/** "Today" and "+". They sit over the end of the sixth row, which no month reaches. */
export function FloatingActions({ isCompact }: { isCompact: boolean }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const editor = usePreparedEditor();
  useSpareTime(editor.onPressIn);
  const isAway = useAppSelector(({ calendar }) => calendar.month !== monthKeyOf(calendar.today));
  const hasSixthWeek = useHasSixthWeek();
  const isLifted = useIsUndoOffered() && !hasSixthWeek;
  return (
    <View style={[styles.corner, isCompact && styles.compact]}>
      {isAway && (
        <Touch
          label={text.calendar.today}
          onPress={() => dispatch(showToday())}
          style={[styles.today, isLifted && styles.lifted]}
        >
          <Text kind="strong" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {text.calendar.today}
          </Text>
        </Touch>
      )}
      <AddButton label={text.meetups.add} isSmall={isCompact} {...editor} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  corner: {
    position: "absolute",
    right: 0,
    bottom: 0,
    justifyContent: "center",
    height: 88,
    paddingRight: 84,
    pointerEvents: "box-none",
  },
  compact: { height: 54, paddingRight: 72 },
  today: {
    justifyContent: "center",
    paddingHorizontal: SPACE.l + 2,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
    boxShadow: "0 2px 6px rgba(0, 0, 0, 0.1)",
  },
  // Above "+", while the Undo bar is beside it.
  lifted: { position: "absolute", right: SPACE.l, bottom: "100%" },
}));
