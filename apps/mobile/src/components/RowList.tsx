import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { KeyboardScroll } from "../device/keyboard";
import { READING_WIDTH } from "../theme/tokens";
import { ADD_BUTTON_CLEARANCE, useFootInset } from "./AddButton";

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item): ReactElement;
  /** The list goes back to its top whenever this changes. */
  startsOverOn?: string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** Fewer by default under a header, which is taken to fill the screen. */
  rowsAtFirst?: number;
  onScroll?(offset: number): void;
  onNearEnd?(): void;
}

/** A long list that keeps only the rows near the screen, and whose end clears the keyboard. */
export function RowList<Item>({
  items,
  keyOf,
  renderItem,
  startsOverOn,
  header,
  rowsAtFirst = header ? 6 : 10,
  onScroll,
  onNearEnd,
}: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const paddingBottom = ADD_BUTTON_CLEARANCE + useFootInset();
  useScrollToTop(list);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [startsOverOn]);
  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListHeaderComponent={header}
      initialNumToRender={rowsAtFirst}
      onScroll={({ nativeEvent }) => onScroll?.(nativeEvent.contentOffset.y)}
      onEndReached={() => onNearEnd?.()}
      onEndReachedThreshold={2}
      windowSize={5}
      renderScrollComponent={(props) => <KeyboardScroll {...props} />}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.rows, { paddingBottom }]}
    />
  );
}

const styles = StyleSheet.create({
  rows: {
    width: "100%",
    maxWidth: READING_WIDTH,
    alignSelf: "center",
  },
});
