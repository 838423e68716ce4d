import type { CastMember, MonthKey } from "@meetup/model";
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from "react";
import {
  ScrollView,
  useWindowDimensions,
  View,
  type ScrollViewInstance,
  type ViewInstance,
} from "react-native";
import { reach } from "../../components/controls/reach";
import { useOnChange } from "../../components/hooks/use-on-change";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { CastChip } from "./CastChip";
import { useChipsInReach } from "./use-chips-in-reach";

interface Props {
  month: MonthKey;
  cast: readonly CastMember[];
  spotlightId: string | null;
  /** Comes before the friends. */
  children: ReactNode;
}

/** Where the spotlit chip is held, once it has reached that edge. */
interface Pin {
  friendId: string;
  edge: "left" | "right";
}

const GAP = SPACE.s - 2;

/** The chips, which scroll. The spotlit one sticks to the edge, since it explains the dimmed days. */
export function CastStrip({ month, cast, spotlightId, children }: Props): ReactNode {
  const styles = useStyles();
  const window = useWindowDimensions();
  const { count, onScroll } = useChipsInReach(window.width, month);
  const row = useRef<ScrollViewInstance>(null);
  const spotlitChip = useRef<ViewInstance>(null);
  const [pin, setPin] = useState<Pin | null>(null);
  if (pin && pin.friendId !== spotlightId) setPin(null);
  const pinned = pin && cast.find(({ friend }) => friend.id === spotlightId);

  function follow(): void {
    if (spotlightId === null) return;
    const pinTo = (edge: Pin["edge"]): void =>
      setPin((held) => (held?.edge === edge ? held : { friendId: spotlightId, edge }));
    // The row doesn't draw a chip that is far out of view.
    if (spotlitChip.current === null && !pinned) pinTo("right");
    spotlitChip.current?.measureInWindow((x, _y, width) => {
      if (width > 0 && x < GAP) pinTo("left");
      else if (x + width > window.width - GAP) pinTo("right");
      else setPin(null);
    });
  }

  const followChange = useEffectEvent(follow);
  useOnChange(month, () => row.current?.scrollTo({ x: 0, animated: false }));
  useEffect(() => {
    if (spotlightId === null) return undefined;
    const frame = requestAnimationFrame(() => followChange());
    return () => cancelAnimationFrame(frame);
  }, [cast, spotlightId]);

  return (
    <>
      <ScrollView
        ref={row}
        testID="cast"
        horizontal
        onScroll={(event) => {
          onScroll(event);
          follow();
        }}
        onContentSizeChange={follow}
        scrollEventThrottle={16}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {children}
        {cast.slice(0, count).map((member, place) => {
          const isOn = member.friend.id === spotlightId;
          // Keyed by place, so that the next month redraws the chips and mounts none.
          return (
            <View
              key={place}
              ref={isOn ? spotlitChip : null}
              collapsable={false}
              {...reach(!(isOn && pinned))}
            >
              <CastChip member={member} isOn={isOn} />
            </View>
          );
        })}
      </ScrollView>
      {pinned && (
        <View style={[styles.pinned, styles[pin.edge]]}>
          <CastChip member={pinned} isOn />
        </View>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { gap: GAP, paddingHorizontal: SPACE.l },
  pinned: { position: "absolute", paddingHorizontal: GAP, backgroundColor: palette.page },
  left: { left: 0 },
  right: { right: 0 },
}));
