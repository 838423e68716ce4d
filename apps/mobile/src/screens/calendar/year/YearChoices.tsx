import { FIRST_YEAR, LAST_YEAR, yearOf } from "@meetup/model";
import { useRef, type ReactNode } from "react";
import { ScrollView, type LayoutChangeEvent, type ScrollViewInstance } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BAR_TEXT_SCALE } from "../../../components/Header";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { useToday } from "../../../state/hooks";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, READING_WIDTH, SPACE } from "../../../theme/tokens";

const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
const COLUMNS = 5;
const ROW_HEIGHT = 52;

interface Props {
  year: number;
  onChoose(year: number): void;
}

/** Every year that a diary can hold, opening with the present choice in the middle. */
export function YearChoices({ year, onChoose }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const thisYear = yearOf(useToday());
  const list = useRef<ScrollViewInstance>(null);

  function centre({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const middle = (Math.floor((year - FIRST_YEAR) / COLUMNS) + 0.5) * ROW_HEIGHT;
    list.current?.scrollTo({ y: Math.max(0, middle - layout.height / 2), animated: false });
  }

  return (
    <ScrollView
      ref={list}
      onLayout={centre}
      contentContainerStyle={[styles.years, { paddingBottom: bottom }]}
    >
      {YEARS.map((choice) => (
        <Touch
          key={choice}
          label={String(choice)}
          onPress={() => onChoose(choice)}
          style={[styles.year, choice === year && styles.chosen]}
        >
          <Text
            kind={choice === thisYear ? "strong" : "control"}
            tone={choice === thisYear ? "accent" : "text"}
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
          >
            {choice}
          </Text>
        </Touch>
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  years: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignSelf: "center",
    width: "100%",
    maxWidth: READING_WIDTH,
    paddingHorizontal: SPACE.s,
  },
  year: {
    alignItems: "center",
    justifyContent: "center",
    width: `${99.9 / COLUMNS}%`,
    height: ROW_HEIGHT,
    borderRadius: RADIUS.card,
  },
  chosen: { backgroundColor: palette.selection },
}));
