import { yearOf } from "@meetup/model";
import { useRef, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from "react-native";
import { useToday } from "../../state/hooks";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import { CHOICE_HEIGHT, PeriodChoice } from "./PeriodChoice";

const COLUMNS = 4;

export interface YearChoice {
  /** The earliest first. */
  years: readonly number[];
  year: number;
  onChoose(year: number): void;
}

/** A grid of years, which opens with the present choice in the middle. */
export function YearChoices({ years, year, onChoose }: YearChoice): ReactNode {
  const thisYear = yearOf(useToday());
  const list = useRef<ScrollViewInstance>(null);

  function centre({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const middle = (Math.floor(years.indexOf(year) / COLUMNS) + 0.5) * CHOICE_HEIGHT;
    list.current?.scrollTo({ y: Math.max(0, middle - layout.height / 2), animated: false });
  }

  return (
    <ScrollView ref={list} onLayout={centre} contentContainerStyle={styles.years}>
      {years.map((choice) => (
        <PeriodChoice
          key={choice}
          title={String(choice)}
          label={String(choice)}
          columns={COLUMNS}
          isChosen={choice === year}
          isPresent={choice === thisYear}
          onPress={() => onChoose(choice)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  years: { flexDirection: "row", flexWrap: "wrap", ...READING_COLUMN, paddingHorizontal: SPACE.s },
});
