import {
  GRID_ROWS,
  monthGrid,
  type DateKey,
  type FriendFace,
  type MetDay,
  type MonthKey,
} from "@meetup/model";
import { memo, type ReactNode } from "react";
import { type PressableProps } from "react-native";
import { Press } from "../../../components/controls/Press";
import { useText, type Catalogue } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { themedStyles } from "../../../theme/theme";
import { RADIUS } from "../../../theme/tokens";
import { COLUMN_WIDTH, DayFlow } from "./DayFlow";
import type { MonthContents } from "./draw-month";
import type { Geometry } from "./geometry";

interface Actions {
  onPressIn(day: DateKey): void;
  onPress(day: DateKey): void;
  onLongPress(day: DateKey): void;
}

interface ButtonProps extends Actions {
  day: DateKey;
  met: MetDay | undefined;
  celebrated: readonly FriendFace[] | undefined;
  hasPassedPlan: boolean;
  isToday: boolean;
  isSelected: boolean;
}

// A browser reads the aria names, and a phone the others. Most days need none of them.
function notesOn(
  text: Catalogue,
  isToday: boolean,
  isSelected: boolean,
  isPlanned: boolean,
): PressableProps | null {
  if (!isToday && !isSelected && !isPlanned) return null;
  const hints = [isToday && text.calendar.today, isPlanned && text.meetups.planned];
  const aria = { "aria-current": isToday && "date", "aria-pressed": isSelected || undefined };
  return {
    ...aria,
    accessibilityHint: text.writing.series(hints.filter((hint) => hint !== false)),
    accessibilityState: { selected: isSelected },
  };
}

const DayButton = memo(function DayButton({
  day,
  met,
  celebrated = [],
  hasPassedPlan,
  isToday,
  isSelected,
  onPressIn,
  onPress,
  onLongPress,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { fullDate } = useFormats();
  const birthdays = celebrated.map(({ name }) => text.calendar.birthdayOf(name));
  const asked = hasPassedPlan ? [text.meetups.passed.question] : [];
  return (
    <Press
      role="button"
      aria-label={text.writing.series([
        text.calendar.day(fullDate(day), met),
        ...birthdays,
        ...asked,
      ])}
      {...notesOn(text, isToday, isSelected, met?.isPlanned ?? false)}
      onPressIn={() => onPressIn(day)}
      onPress={() => onPress(day)}
      onLongPress={() => onLongPress(day)}
      style={({ pressed }) => (pressed ? [styles.day, styles.pressed] : styles.day)}
    />
  );
});

interface Props extends Actions {
  month: MonthKey;
  contents: MonthContents;
  geometry: Geometry;
  today: DateKey;
  selectedDay: DateKey;
}

/** One clear button over each day. Only the month in view has them, and paging reuses them. */
export function DayButtons(props: Props): ReactNode {
  const { month, contents, geometry, today, selectedDay, ...actions } = props;
  const grid = monthGrid(month, useFormats().locale.firstWeekday);
  return (
    <DayFlow grid={grid} geometry={geometry}>
      {grid.map(({ day, number }) => (
        <DayButton
          key={number}
          day={day}
          met={contents.days.get(day)}
          celebrated={contents.birthdays.get(day)}
          hasPassedPlan={contents.passedPlanDays.includes(day)}
          isToday={day === today}
          isSelected={day === selectedDay}
          {...actions}
        />
      ))}
    </DayFlow>
  );
}

const useStyles = themedStyles((palette) => ({
  day: { width: COLUMN_WIDTH, height: `${100 / GRID_ROWS}%`, borderRadius: RADIUS.control },
  pressed: { backgroundColor: palette.accent, opacity: 0.16 },
}));
