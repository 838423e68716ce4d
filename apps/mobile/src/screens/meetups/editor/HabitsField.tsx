import {
  isHabitOf,
  OTHER_PURPOSE_ID,
  toggleHabit,
  type Habit,
  type MeetupPreset,
  type Purpose,
} from "@meetup/model";
import { useState, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";
import { Field } from "../../../components/form/Field";
import { Strip } from "../../../components/lists/Strip";
import { useText } from "../../../text/catalogue";
import { purposeName } from "../../../text/wording";
import { HabitCard } from "./HabitCard";
import type { Change } from "./use-meetup-form";

interface Props extends Required<MeetupPreset> {
  habits: readonly Habit[];
  purposes: readonly Purpose[];
  change: Change;
}

/** Of the window: the next card peeps out, however long a place is. */
const MOST_SHARE = 0.7;

/** "Same again". It stays as it is after a tap, so that nothing moves under the finger. */
export function HabitsField({ habits, purposes, change, ...chosen }: Props): ReactNode {
  const text = useText();
  const { width } = useWindowDimensions();
  const [entered, setEntered] = useState<Required<MeetupPreset>>();
  const nameOf = (id: string): string =>
    id === OTHER_PURPOSE_ID
      ? ""
      : purposeName(text, id, purposes.find((one) => one.id === id)?.label ?? "");

  function toggle(habit: Habit): void {
    const next = toggleHabit(chosen, habit, habits, entered);
    setEntered(next.entered);
    change(next.form);
  }

  return (
    <Field label={text.editor.sameAgain}>
      <Strip>
        {habits.map((habit, rank) => (
          <HabitCard
            key={rank}
            habit={habit}
            purpose={nameOf(habit.purposeId)}
            isOn={isHabitOf(chosen, habit, entered)}
            mostWidth={width * MOST_SHARE}
            onPress={() => toggle(habit)}
          />
        ))}
      </Strip>
    </Field>
  );
}
