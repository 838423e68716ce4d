import {
  GRID_ROWS,
  monthGrid,
  type DateKey,
  type MetDay,
  type MetDays,
  type MonthKey,
} from "@meetup/model";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { calendarText } from "../../../text/calendar";
import { useFormats } from "../../../text/formats";
import { meetupText } from "../../../text/meetups";
import { themedStyles } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";
import type { Geometry } from "./geometry";

interface Actions {
  onPress(day: DateKey): void;
  onLongPress(day: DateKey): void;
}

interface ButtonProps extends Actions {
  day: DateKey;
  met: MetDay | undefined;
  isToday: boolean;
  isSelected: boolean;
}

function DayButton({
  day,
  met,
  isToday,
  isSelected,
  onPress,
  onLongPress,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { fullDate } = useFormats();
  const notes = [isToday && calendarText.today, met?.isPlanned && meetupText.planned];
  return (
    <Pressable
      role="button"
      aria-label={calendarText.day(fullDate(day), met)}
      // A browser reads the first two of these, and a phone the other two.
      aria-current={isToday ? "date" : undefined}
      aria-pressed={isSelected || undefined}
      accessibilityHint={notes.filter(Boolean).join(", ") || undefined}
      accessibilityState={{ selected: isSelected }}
      onPress={() => onPress(day)}
      onLongPress={() => onLongPress(day)}
      style={({ pressed }) => (pressed ? [styles.day, styles.pressed] : styles.day)}
    />
  );
}

interface Props extends Actions {
  month: MonthKey;
  days: MetDays;
  geometry: Geometry;
  today: DateKey;
  selectedDay: DateKey;
}

/** One clear button over each day. Only the month in view has them, and paging reuses them. */
export function DayButtons(props: Props): ReactNode {
  const { month, days, geometry, today, selectedDay, onPress, onLongPress } = props;
  const styles = useStyles();
  const grid = monthGrid(month, useFormats().locale.firstWeekday);
  const { inset, rowHeight } = geometry;
  return (
    <View style={[styles.days, { left: inset, right: inset, height: rowHeight * GRID_ROWS }]}>
      <View style={{ width: `${(grid[0]?.column ?? 0) * COLUMN_PERCENT}%` }} />
      {grid.map(({ day, number }) => (
        <DayButton
          key={number}
          day={day}
          met={days.get(day)}
          isToday={day === today}
          isSelected={day === selectedDay}
          onPress={onPress}
          onLongPress={onLongPress}
        />
      ))}
    </View>
  );
}

// Just short of a seventh, so that rounding never wraps a row early.
const COLUMN_PERCENT = 14.28;

const useStyles = themedStyles((palette) => ({
  days: {
    position: "absolute",
    flexDirection: "row",
    flexWrap: "wrap",
    alignContent: "flex-start",
  },
  day: { width: `${COLUMN_PERCENT}%`, height: `${100 / GRID_ROWS}%`, borderRadius: RADIUS.control },
  pressed: { backgroundColor: palette.accent, opacity: 0.16 },
}));
