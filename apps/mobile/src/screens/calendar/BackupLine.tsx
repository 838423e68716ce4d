import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { DIARY_HOME } from "../../device/storage/diary-home";
import { useAppDispatch, useAppSelector } from "../../state/hooks";
import { restBackupNudge, useBackupNudgeQuery } from "../../state/queries/backups";
import { useText } from "../../text/catalogue";
import { BAR_TEXT_SCALE, SPACE } from "../../theme/tokens";

const NO_BREAK_SPACE = "\u00a0";

/** Whether anything has changed since the calendar came to the front. */
function useHasChangedInView(): boolean {
  const isFocused = useIsFocused();
  const revisions = useAppSelector((state) => (isFocused ? state.revisions : null));
  const [onArrival, setOnArrival] = useState(revisions);
  if ((revisions === null) !== (onArrival === null)) setOnArrival(revisions);
  return revisions !== onArrival;
}

/**
 * Says that a backup is due. It takes or gives up its room only as the calendar comes into view, or
 * by its own ×, so that the grid never moves under a finger.
 */
export function BackupLine(): ReactNode {
  const { copy } = useText().backup;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { data: meetups = 0 } = useBackupNudgeQuery();
  const hasChangedInView = useHasChangedInView();
  const [shown, setShown] = useState(meetups);
  const [isClosing, setIsClosing] = useState(false);
  if (shown !== meetups && (isClosing || !hasChangedInView)) {
    setShown(meetups);
    setIsClosing(false);
  }

  function rest(): void {
    setIsClosing(true);
    void dispatch(restBackupNudge());
  }

  if (shown === 0) return null;
  const warning = DIARY_HOME === "browser" ? copy.onlyInBrowser : copy.onlyOnPhone;
  const lead = `${warning(meetups || shown)} · `;
  return (
    <View aria-hidden={meetups === 0} style={[styles.line, meetups === 0 && styles.blank]}>
      <Touch
        label={lead + copy.backUp}
        disabled={meetups === 0}
        onPress={() => navigation.navigate("Settings")}
        style={styles.words}
      >
        <Text
          kind="small"
          tone="secondary"
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.text}
        >
          {lead}
          <Text kind="small" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {copy.backUp.replaceAll(" ", NO_BREAK_SPACE)}
          </Text>
        </Text>
      </Touch>
      <IconButton
        label={copy.rest}
        icon="close"
        tone="secondary"
        size={16}
        isDisabled={meetups === 0}
        onPress={rest}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
  },
  blank: { opacity: 0 },
  words: { flex: 1, justifyContent: "center" },
  text: { textAlign: "left" },
});
