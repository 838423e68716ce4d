import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../state/hooks";
import { SPACE } from "../../theme/tokens";

export const UNDO_BAR_HEIGHT = 56;

export const useIsUndoOffered = (): boolean => useAppSelector(({ undo }) => undo.message !== null);

/** For the end of whatever scrolls, so that it can be brought clear of the Undo bar. */
export function UndoRoom(): ReactNode {
  return useIsUndoOffered() && <View style={styles.room} />;
}

const styles = StyleSheet.create({ room: { height: UNDO_BAR_HEIGHT + SPACE.xs } });
