import { NavigationContainerRefContext } from "@react-navigation/native";
import { use, useSyncExternalStore } from "react";
import type { ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ADD_BUTTON_CLEARANCE, SMALL_ADD_BUTTON } from "../../components/controls/AddButton";
import { useFootHeight } from "../../screens/calendar/day/SheetFoot";
import { useHasSixthWeek } from "../../screens/calendar/use-has-sixth-week";
import { useIsCompact } from "../../screens/calendar/use-is-compact";
import { useAppSelector } from "../../state/hooks";
import { SPACE, TOUCH } from "../../theme/tokens";

const TAB_BAR = 55;
const PINNED_BUTTON = 64;
const HEADER = 53;
const BESIDE_MY_CHARACTER = 68;
const BESIDE_ADD = ADD_BUTTON_CLEARANCE - SPACE.xs;

function useFrontScreen(part: "name" | "key"): string | undefined {
  const navigator = use(NavigationContainerRefContext);
  return useSyncExternalStore(
    (onChange) => navigator?.addListener("state", onChange) ?? (() => undefined),
    () => navigator?.getCurrentRoute()?.[part],
  );
}

/** Where the Undo bar hides none of the front screen's controls. */
export function useUndoSpot(): ViewStyle {
  const screen = useFrontScreen("name");
  const routeKey = useFrontScreen("key");
  const isSelecting = useAppSelector(({ selecting }) => selecting.routeKey === routeKey);
  const { top, bottom } = useSafeAreaInsets();
  const isDayOpen = useAppSelector(({ calendar }) => calendar.openDay !== null);
  const sheetFoot = useFootHeight();
  const isCompact = useIsCompact();
  const hasSixthWeek = useHasSixthWeek();
  const foot = bottom + SPACE.l;

  if (isSelecting) return { bottom: foot + TAB_BAR };
  switch (screen) {
    case "Calendar":
      if (isDayOpen) return { bottom: sheetFoot };
      if (hasSixthWeek) {
        // Over the speech bubble, the one part of the screen that isn't a control.
        return {
          top: top + HEADER + (isCompact ? SPACE.xs : SPACE.s),
          left: BESIDE_MY_CHARACTER + (isCompact ? 0 : SPACE.s),
          ...(isCompact && { minHeight: TOUCH + SPACE.xs }),
        };
      }
      if (!isCompact) return { bottom: foot + TAB_BAR, right: BESIDE_ADD };
      return {
        bottom: bottom + TAB_BAR + SPACE.xs,
        right: SMALL_ADD_BUTTON + SPACE.l + SPACE.s,
        minHeight: SMALL_ADD_BUTTON,
      };
    case "Meetups":
    case "Friends":
      return { bottom: foot + TAB_BAR, right: BESIDE_ADD };
    case "Stats":
      return { bottom: foot + TAB_BAR };
    case "Friend":
      return { bottom: foot, right: BESIDE_ADD };
    case "Import":
    case "Keepsake":
      return { bottom: foot + PINNED_BUTTON };
    case "Photos":
    case "AlbumViewer":
      // Beside Close: the caption and the arrows fill the foot.
      return { top: top + SPACE.xs, left: TOUCH + SPACE.l, minHeight: TOUCH };
    default:
      return { bottom: foot };
  }
}
