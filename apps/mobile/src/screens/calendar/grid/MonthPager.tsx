import { monthAt, monthNumber, type MonthKey } from "@meetup/model";
import { useDeferredValue, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, type SharedValue } from "react-native-reanimated";
import type { Geometry } from "./geometry";
import { usePaging } from "./use-paging";

export interface PageProps {
  month: MonthKey;
  geometry: Geometry;
}

interface SlotProps extends PageProps {
  slot: number;
  position: SharedValue<number>;
  Page: ComponentType<PageProps>;
}

// Three slots take turns: the one that falls behind is redrawn as the month ahead.
const SLOTS = [0, 1, 2];

function Slot({ slot, position, Page, month, geometry }: SlotProps): ReactNode {
  const { width } = geometry;
  const place = useAnimatedStyle(() => {
    const pagesAhead = 1.5 - ((position.get() - slot + 1.5) % 3);
    return { transform: [{ translateX: pagesAhead * width }] };
  });
  return (
    <Animated.View testID={`page-${month}`} aria-hidden style={[styles.slot, place]}>
      <Page month={month} geometry={geometry} />
    </Animated.View>
  );
}

interface Props extends PageProps {
  Page: ComponentType<PageProps>;
  onTurn(month: MonthKey): void;
  /** Lies still over the pages. */
  children?: ReactNode;
}

/** Slides between months, with both neighbours already drawn. */
export function MonthPager({ month, geometry, Page, onTurn, children }: Props): ReactNode {
  const page = monthNumber(month);
  const { position, swipe } = usePaging(page, geometry.width, (next) => onTurn(monthAt(next)));
  // The first frame has only the month in view.
  const hasNeighbours = useDeferredValue(true, false);

  return (
    <GestureDetector gesture={swipe}>
      <View testID="month-pager" collapsable={false} style={styles.window}>
        {SLOTS.map((slot) => {
          const shown = page + 1 - ((page + 1 - slot) % 3);
          return (
            (hasNeighbours || shown === page) && (
              <Slot
                key={slot}
                slot={slot}
                position={position}
                Page={Page}
                month={monthAt(shown)}
                geometry={geometry}
              />
            )
          );
        })}
        {children}
      </View>
    </GestureDetector>
  );
}

const FILL = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create({
  window: { ...FILL, overflow: "hidden" },
  slot: { ...FILL, pointerEvents: "none" },
});
