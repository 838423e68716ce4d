import type { ReactNode, Ref } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardScroll, type ScrollHandle } from "../../device/text-input/keyboard";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import { UndoRoom } from "./UndoRoom";

interface Props {
  children: ReactNode;
  /** Drawn from edge to edge, above the padded content. */
  cover?: ReactNode;
  ref?: Ref<ScrollHandle>;
}

/** A padded, scrolling column that clears the keyboard and the home bar. */
export function Page({ children, cover, ref }: Props): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardScroll
      ref={ref}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.column}
    >
      {cover}
      <View style={[styles.content, { paddingBottom: bottom + SPACE.l }]}>{children}</View>
      <UndoRoom />
    </KeyboardScroll>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, ...READING_COLUMN },
  content: { flexGrow: 1, gap: SPACE.l, padding: SPACE.l },
});
