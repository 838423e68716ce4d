import { useRef, useState, type ReactNode } from "react";
import { Pressable, View } from "react-native";
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable";
import { commonText } from "../text/common";
import { themedStyles } from "../theme/theme";
import { SPACE } from "../theme/tokens";
import { Text } from "./Text";
import { Touch } from "./Touch";

interface Props {
  label: string;
  onPress(): void;
  onDelete(): void;
  children: ReactNode;
}

// public/index.html lets a finger scroll the page from inside an element with this mark.
const WEB_MARK = { dataSet: { swipeRow: "" } };

/** A list row that slides left to show Delete, which a screen reader offers as an action. */
export function SwipeRow({ label, onPress, onDelete, children }: Props): ReactNode {
  const styles = useStyles();
  const swipeable = useRef<SwipeableMethods>(null);
  const [position, setPosition] = useState<"closed" | "moving" | "open">("closed");

  // A mouse drag ends in a click, which is ignored here. Gesture Handler's own Pressable would
  // ignore it too, but fires early, and the browser's click then lands on the next screen.
  function press(): void {
    if (position === "closed") onPress();
    if (position === "open") swipeable.current?.close();
  }

  function askToDelete(): void {
    swipeable.current?.close();
    onDelete();
  }

  return (
    <View {...WEB_MARK}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setPosition("moving")}
        onSwipeableCloseStartDrag={() => setPosition("moving")}
        onSwipeableOpen={() => setPosition("open")}
        onSwipeableClose={() => setPosition("closed")}
        renderRightActions={() => (
          <View style={styles.action}>
            {position !== "closed" && (
              <Touch label={commonText.delete} onPress={askToDelete} style={styles.delete}>
                <Text kind="strong" tone="onAccent" numberOfLines={1} adjustsFontSizeToFit>
                  {commonText.delete}
                </Text>
              </Touch>
            )}
          </View>
        )}
      >
        <Pressable
          role="button"
          aria-label={label}
          accessibilityActions={[{ name: "delete", label: commonText.delete }]}
          onAccessibilityAction={onDelete}
          onPress={press}
          style={({ pressed }) => [styles.row, pressed && styles.pressed]}
        >
          <View style={styles.content}>{children}</View>
        </Pressable>
      </Swipeable>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { paddingHorizontal: SPACE.l, backgroundColor: palette.page },
  pressed: { backgroundColor: palette.bar },
  content: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  action: { width: 96, backgroundColor: palette.danger },
  delete: { flex: 1, alignItems: "center", justifyContent: "center" },
}));
