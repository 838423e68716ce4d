import { dayOfMonth, monthKeyOf, monthsIn, spanOfMonths } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { Keyboard, ScrollView, View } from "react-native";
import { IconButton } from "../../components/controls/IconButton";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { Field } from "../../components/form/Field";
import { PeriodChoice } from "../../components/period/PeriodChoice";
import { PickerSheet } from "../../components/period/PickerSheet";
import { useText } from "../../text/catalogue";
import { LEAP_YEAR, useFormats } from "../../text/formats";
import { capitalised } from "../../text/wording";
import { useInputBox } from "../../theme/input-box";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";

interface Props {
  birthday: string | null;
  onChange(birthday: string | null): void;
}

/** The systems' date pickers all ask for a year, so this has a picker of its own. */
export function BirthdayField({ birthday, onChange }: Props): ReactNode {
  const styles = useStyles();
  const words = useText().friends.birthday;
  const formats = useFormats();
  const box = useInputBox(false);
  const [isOpen, setIsOpen] = useState(false);
  const shown = birthday && formats.birthday(birthday);

  function open(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function choose(chosen: string | null): void {
    onChange(chosen);
    setIsOpen(false);
  }

  return (
    <Field label={words.label}>
      <View style={styles.row}>
        <Touch label={shown ? words.on(shown) : words.add} onPress={open} style={[box, styles.box]}>
          <Text kind="body" tone={shown ? "text" : "secondary"}>
            {shown ?? words.add}
          </Text>
        </Touch>
        {birthday !== null && (
          <IconButton
            label={words.remove}
            icon="close"
            tone="secondary"
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {isOpen && (
        <PickerSheet title={words.label} onClose={() => setIsOpen(false)}>
          <MonthsAndDays birthday={birthday} onChange={choose} />
        </PickerSheet>
      )}
    </Field>
  );
}

const DAYS = Array.from({ length: 31 }, (_, index) => index + 1);

function MonthsAndDays({ birthday, onChange }: Props): ReactNode {
  const styles = useStyles();
  const formats = useFormats();
  const [month, setMonth] = useState(monthKeyOf(`${LEAP_YEAR}-${birthday ?? "01-01"}`));
  const birthdayOn = (day: number): string => `${month.slice(5)}-${String(day).padStart(2, "0")}`;
  const lastDay = dayOfMonth(spanOfMonths(month, month).to);
  return (
    <ScrollView contentContainerStyle={styles.choices}>
      {monthsIn(LEAP_YEAR).map((choice) => (
        <PeriodChoice
          key={choice}
          title={capitalised(formats.monthName(choice))}
          label={formats.monthName(choice)}
          columns={3}
          isChosen={choice === month}
          isPresent={false}
          onPress={() => setMonth(choice)}
        />
      ))}
      <View style={styles.rule} />
      {DAYS.map((day) => (
        <PeriodChoice
          key={day}
          title={String(day)}
          label={String(day)}
          columns={7}
          isChosen={birthdayOn(day) === birthday}
          isPresent={false}
          isOffered={day <= lastDay}
          onPress={() => onChange(birthdayOn(day))}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: "row", gap: SPACE.xs },
  box: { flex: 1 },
  choices: { flexDirection: "row", flexWrap: "wrap" },
  rule: { width: "100%", height: 1, marginVertical: SPACE.s, backgroundColor: palette.outline },
}));
