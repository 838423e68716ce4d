import { monthKeyOf, monthsIn, yearOf, type MonthKey } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useToday } from "../../state/hooks";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { capitalised } from "../../text/wording";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { CHOICE_HEIGHT, PeriodChoice } from "./PeriodChoice";
import { PickerSheet } from "./PickerSheet";
import { YearChoices, type YearChoice } from "./YearChoices";

export function YearPicker({ onClose, ...choice }: YearChoice & { onClose(): void }): ReactNode {
  const styles = useStyles();
  return (
    <PickerSheet title={useText().year.pickYear} onClose={onClose}>
      <View style={styles.yearsAlone}>
        <YearChoices {...choice} />
      </View>
    </PickerSheet>
  );
}

interface MonthProps extends Pick<YearChoice, "years"> {
  month: MonthKey;
  isOffered(month: MonthKey): boolean;
  onChoose(month: MonthKey): void;
  onClose(): void;
}

/** Years above months, so that any month is two taps away. */
export function MonthPicker({ years, month, isOffered, onChoose, onClose }: MonthProps): ReactNode {
  const styles = useStyles();
  const { monthName, monthTitle } = useFormats();
  const thisMonth = monthKeyOf(useToday());
  const [year, setYear] = useState(yearOf(month));
  return (
    <PickerSheet title={useText().year.pickMonth} onClose={onClose}>
      <View style={styles.years}>
        <YearChoices years={years} year={year} onChoose={setYear} />
      </View>
      <View style={styles.months}>
        {monthsIn(year).map((choice) => (
          <PeriodChoice
            key={choice}
            title={capitalised(monthName(choice))}
            columns={3}
            label={monthTitle(choice)}
            isChosen={choice === month}
            isPresent={choice === thisMonth}
            isOffered={isOffered(choice)}
            onPress={() => onChoose(choice)}
          />
        ))}
      </View>
    </PickerSheet>
  );
}

// Half a row shows that there are more years to scroll to.
const useStyles = themedStyles((palette) => ({
  yearsAlone: { flexShrink: 1, maxHeight: CHOICE_HEIGHT * 6.5 },
  years: { flexShrink: 1, maxHeight: CHOICE_HEIGHT * 3.5 },
  months: {
    flexDirection: "row",
    flexWrap: "wrap",
    marginTop: SPACE.s,
    paddingTop: SPACE.s,
    paddingHorizontal: SPACE.s,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
}));
