import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Announcement } from "../../components/controls/Announcement";
import { Button } from "../../components/controls/Button";
import { UNDO_BAR_HEIGHT } from "../../components/screen/UndoRoom";
import { isScreenReaderOn } from "../../device/settings/screen-reader";
import { endUndo, undo } from "../../state/cache/write-with-undo";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import type { UndoMessage } from "../../state/slices/undo-bar";
import { useText } from "../../text/catalogue";
import { SchemeContext, themedStyles, useScheme } from "../../theme/theme";
import { BAR_TEXT_SCALE, RADIUS, SPACE } from "../../theme/tokens";
import { useUndoSpot } from "./use-undo-spot";

const OFFER_MS = 10_000;
const OFFER_WITH_SCREEN_READER_MS = 60_000;

function Offer({ message }: { message: UndoMessage }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const { left, right } = useSafeAreaInsets();
  const spot = useUndoSpot();
  const [length, setLength] = useState(OFFER_MS);
  const [hasFocus, setHasFocus] = useState(false);

  useEffect(() => {
    Keyboard.dismiss();
    void isScreenReaderOn().then((isOn) => isOn && setLength(OFFER_WITH_SCREEN_READER_MS));
  }, []);

  useEffect(() => {
    if (hasFocus) return undefined;
    const timer = setTimeout(() => dispatch(endUndo()), length);
    return () => clearTimeout(timer);
  }, [dispatch, hasFocus, length]);

  return (
    <View
      role="status"
      onFocus={() => setHasFocus(true)}
      onBlur={() => setHasFocus(false)}
      style={[styles.bar, spot, { marginLeft: left, marginRight: right }]}
    >
      <View style={styles.message}>
        <Announcement
          message={{ ...text.undo.done, ...text.selecting.outcomes }[message]}
          tone="text"
          maxTextScale={BAR_TEXT_SCALE}
        />
      </View>
      <Button
        look="strong"
        label={text.undo.action}
        maxTextScale={BAR_TEXT_SCALE}
        onPress={() => void dispatch(undo())}
      />
    </View>
  );
}

/** Over any screen, in the opposite theme so that it stands out. */
export function UndoBar(): ReactNode {
  const opposite = useScheme() === "dark" ? "light" : "dark";
  const { message, serial } = useAppSelector((state) => state.undo);
  if (message === null) return null;
  return (
    <SchemeContext value={opposite}>
      <Offer key={serial} message={message} />
    </SchemeContext>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    position: "absolute",
    left: SPACE.l,
    right: SPACE.l,
    maxWidth: 420,
    minHeight: UNDO_BAR_HEIGHT,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
  message: { flex: 1, paddingVertical: SPACE.xs },
}));
