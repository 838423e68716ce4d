import { LegendList, type LegendListRef } from "@legendapp/list/react-native";
import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { renderListScroll } from "../../device/text-input/keyboard";
import { READING_WIDTH } from "../../theme/tokens";
import { ADD_BUTTON_CLEARANCE, useFootInset } from "../controls/AddButton";
import { useOnChange } from "../hooks/use-on-change";

export interface RowListProps<Item> {
  items: readonly Item[];
  keyOf(item: Item): string;
  /** What it returns is used again for other items of the same kind, so it may keep no state. */
  renderItem(item: Item): ReactElement;
  kindOf?(item: Item): string;
  /** About how high a row is. */
  rowHeight: number;
  /** Items that stay at the top until the next of them arrives. */
  stickyIndices?: number[];
  /** The list opens on this item. */
  opensAt?: number;
  /** Away from its top, the list stays on the same rows as items come and go above them. */
  keepsPlace?: boolean;
  /** The list goes back to its top whenever this changes. */
  startsOverOn?: string;
  /** Scrolls with the rows. */
  header?: ReactElement;
  /** About how high it is, so that rows far below it aren't drawn at first. */
  headerHeight?: number;
  onScroll?(offset: number): void;
  onNearStart?(): void;
  onNearEnd?(): void;
}

/** Asked for any more, Legend List also draws a screenful of rows, however tall its header is. */
const READY_UNDER_HEADER = 50;

/** A long list that draws only the rows near the screen, and whose end clears the keyboard. */
export function RowList<Item>(props: RowListProps<Item>): ReactNode {
  const { items, renderItem, stickyIndices, opensAt, startsOverOn, onScroll } = props;
  const list = useRef<LegendListRef>(null);
  const paddingBottom = ADD_BUTTON_CLEARANCE + useFootInset();
  useScrollToTop(list);

  const [firstIndex] = useState(opensAt);
  // A list is often only looked at or searched, so until it moves it keeps one row ready, not three.
  const [hasMoved, setHasMoved] = useState(opensAt !== undefined);
  const readyAtRest = props.headerHeight ? READY_UNDER_HEADER : props.rowHeight;
  // Starting over counts as being at the top at once, before the list has got there.
  const [awayOn, setAwayOn] = useState(opensAt === undefined ? null : startsOverOn);
  useOnChange(startsOverOn, () => list.current?.scrollToOffset({ offset: 0, animated: false }));

  return (
    <LegendList
      ref={list}
      data={items}
      keyExtractor={props.keyOf}
      renderItem={({ item }) => renderItem(item)}
      extraData={renderItem}
      recycleItems
      getItemType={props.kindOf}
      estimatedItemSize={props.rowHeight}
      drawDistance={hasMoved ? undefined : readyAtRest}
      stickyHeaderIndices={stickyIndices}
      initialScrollIndex={firstIndex}
      maintainVisibleContentPosition={{
        data: props.keepsPlace === true && awayOn === startsOverOn,
        // A heading moves away from its rows when more of them come in under it.
        shouldRestorePosition: (_item, index) => !stickyIndices?.includes(index),
      }}
      ListHeaderComponent={props.header}
      estimatedHeaderSize={props.headerHeight}
      onScroll={({ nativeEvent }) => {
        setHasMoved(true);
        setAwayOn(nativeEvent.contentOffset.y > 0 || opensAt !== undefined ? startsOverOn : null);
        onScroll?.(nativeEvent.contentOffset.y);
      }}
      onStartReached={props.onNearStart}
      onStartReachedThreshold={1}
      onEndReached={props.onNearEnd}
      onEndReachedThreshold={1}
      renderScrollComponent={renderListScroll}
      style={FILL}
      contentContainerStyle={{ ...COLUMN, paddingBottom }}
    />
  );
}

// Plain objects: in a browser the list hands them straight to its own elements.
// The z-index keeps the sticky headings' own from lifting them over "+".
const FILL = { flex: 1, position: "relative", zIndex: 0 } as const;
const COLUMN = {
  width: "100%",
  maxWidth: READING_WIDTH,
  marginLeft: "auto",
  marginRight: "auto",
} as const;
