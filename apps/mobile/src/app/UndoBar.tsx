import { useEffect, useState, type ReactNode } from "react";
import { Keyboard, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ADD_BUTTON_CLEARANCE } from "../components/AddButton";
import { Announcement } from "../components/Announcement";
import { Button } from "../components/Button";
import { isScreenReaderOn } from "../device/screen-reader";
import { useAppDispatch, useAppSelector } from "../state/hooks";
import type { UndoMessage } from "../state/undo";
import { endUndo, undo } from "../state/undoable";
import { useText } from "../text/catalogue";
import { SchemeContext, themedStyles, useScheme } from "../theme/theme";
import { RADIUS, SPACE } from "../theme/tokens";

const OFFER_MS = 10_000;
const OFFER_WITH_SCREEN_READER_MS = 60_000;
/** Above the tab bar, and level with "+". */
const RISE = 72;

function Offer({ message }: { message: UndoMessage }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const { bottom, left, right } = useSafeAreaInsets();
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
      style={[styles.bar, { marginBottom: bottom, marginLeft: left, marginRight: right }]}
    >
      <View style={styles.message}>
        <Announcement message={text.undo.done[message]} tone="text" />
      </View>
      <Button look="strong" label={text.undo.action} onPress={() => void dispatch(undo())} />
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
    right: ADD_BUTTON_CLEARANCE - SPACE.xs,
    bottom: RISE,
    maxWidth: 420,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    columnGap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
    backgroundColor: palette.page,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.xs },
}));
