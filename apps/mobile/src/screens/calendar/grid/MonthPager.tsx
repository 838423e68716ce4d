import { monthAt, monthNumber, type MonthKey } from "@meetup/model";
import {
  createContext,
  use,
  useDeferredValue,
  useState,
  type ComponentType,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import type { Geometry } from "./geometry";
import { usePaging } from "./use-paging";

export interface PageProps {
  month: MonthKey;
  geometry: Geometry;
}

/** What a turn changes. It passes by the gesture's and the animation's views, which are slow to redraw. */
const TurnContext = createContext<{ page: number; overlay: ReactNode }>({ page: 0, overlay: null });

// Three slots take turns: the one that falls behind is redrawn as the month ahead.
const SLOTS = [0, 1, 2];

interface PagesProps {
  Page: ComponentType<PageProps>;
  geometry: Geometry;
  /** The page at the strip's own position. */
  origin: number;
}

function Slot({ page, Page, geometry, origin }: PagesProps & { page: number }): ReactNode {
  const { width } = geometry;
  const month = monthAt(page);
  return (
    <View testID={`page-${month}`} style={[styles.slot, { left: (page - origin) * width, width }]}>
      <Page month={month} geometry={geometry} />
    </View>
  );
}

function Pages(props: PagesProps): ReactNode {
  const { page } = use(TurnContext);
  // The first frame has only the month in view.
  const hasNeighbours = useDeferredValue(true, false);
  return SLOTS.map((slot) => {
    const shown = page + 1 - ((page + 1 - slot) % SLOTS.length);
    return (hasNeighbours || shown === page) && <Slot key={slot} page={shown} {...props} />;
  });
}

const Overlay = (): ReactNode => use(TurnContext).overlay;

interface Props extends PageProps {
  Page: ComponentType<PageProps>;
  onTurn(month: MonthKey): void;
  /** Lies still over the pages. */
  children?: ReactNode;
}

/** Slides between months, with both neighbours already drawn. */
export function MonthPager({ month, geometry, Page, onTurn, children }: Props): ReactNode {
  const { width } = geometry;
  const page = monthNumber(month);
  const [origin] = useState(page);
  const { position, swipe } = usePaging(page, width, (next) => onTurn(monthAt(next)));
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (origin - position.get()) * width }],
  }));

  return (
    <TurnContext value={{ page, overlay: children }}>
      <GestureDetector gesture={swipe}>
        <View testID="month-pager" collapsable={false} style={styles.window}>
          <Animated.View aria-hidden style={[styles.strip, slide]}>
            <Pages Page={Page} geometry={geometry} origin={origin} />
          </Animated.View>
          <Overlay />
        </View>
      </GestureDetector>
    </TurnContext>
  );
}

const FILL = { position: "absolute", top: 0, right: 0, bottom: 0, left: 0 } as const;

const styles = StyleSheet.create({
  window: { ...FILL, overflow: "hidden" },
  strip: { ...FILL, pointerEvents: "none" },
  slot: { position: "absolute", top: 0, bottom: 0 },
});
