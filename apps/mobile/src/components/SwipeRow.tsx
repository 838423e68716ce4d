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
  const [isClosed, setIsClosed] = useState(true);

  function askToDelete(): void {
    swipeable.current?.close();
    onDelete();
  }

  return (
    <View {...WEB_MARK}>
      <Swipeable
        ref={swipeable}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => setIsClosed(false)}
        onSwipeableClose={() => setIsClosed(true)}
        renderRightActions={() => (
          <View style={styles.action}>
            {!isClosed && (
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
          // A mouse drag ends in a click, which must not open the row. Gesture Handler's Pressable
          // knows that, but fires so early that the browser's click lands on the next screen.
          onPress={() => isClosed && onPress()}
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
