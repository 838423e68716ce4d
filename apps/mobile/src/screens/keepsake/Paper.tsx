import type { ReactNode, Ref } from "react";
import { useWindowDimensions, View, type ViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_BORDER, cardStyle } from "../../theme/surfaces";
import { SchemeContext, themedStyles } from "../../theme/theme";
import { PALETTES, SPACE } from "../../theme/tokens";
import { inPoints, PICTURE_UNITS } from "./units";

const TALL_UNITS = 520;
const SHORT_UNITS = 450;
const WIDEST_SHOWN = 440;
/** On a screen too low for this, the page scrolls. */
const NARROWEST_SHOWN = 240;
/** The header, the hint and Save picture. */
const HEIGHT_AROUND = 200;

interface Props {
  /** The view to capture. */
  ref: Ref<ViewInstance>;
  isTall: boolean;
  children: ReactNode;
}

/** It is laid out at the file's size and in the light theme, and only scaled to fit the screen. */
export function Paper({ ref, isTall, children }: Props): ReactNode {
  const styles = useStyles();
  const width = inPoints(PICTURE_UNITS);
  const height = inPoints(isTall ? TALL_UNITS : SHORT_UNITS);
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const whole = ((window.height - top - bottom - HEIGHT_AROUND) * width) / height;
  const shown = Math.min(
    window.width - 2 * SPACE.l,
    WIDEST_SHOWN,
    Math.max(NARROWEST_SHOWN, whole),
  );
  const scale = (shown - 2 * CARD_BORDER) / width;
  return (
    <View style={[styles.frame, { width: shown, height: height * scale + 2 * CARD_BORDER }]}>
      <View style={[styles.scaled, { width, transform: [{ scale }] }]}>
        <View ref={ref} collapsable={false} style={[styles.paper, { width, height }]}>
          <SchemeContext value="light">{children}</SchemeContext>
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { ...cardStyle(palette), alignSelf: "center", overflow: "hidden" },
  scaled: { position: "absolute", top: 0, left: 0, transformOrigin: "top left" },
  paper: { backgroundColor: PALETTES.light.page },
}));
