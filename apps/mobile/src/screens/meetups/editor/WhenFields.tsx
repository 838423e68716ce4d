import type { Problem } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { DateTimeInput } from "../../../components/controls/date-time/DateTimeInput";
import { Field } from "../../../components/form/Field";
import { useText } from "../../../text/catalogue";
import { problemMessage } from "../../../text/wording";
import { SPACE } from "../../../theme/tokens";
import type { Change } from "./use-meetup-form";

interface Props {
  date: string;
  time: string;
  dateProblem: Problem | undefined;
  timeProblem: Problem | undefined;
  isWanted: boolean;
  change: Change;
}

/** Side by side, or one above the other once large text needs the width. */
export function WhenFields(props: Props): ReactNode {
  const { date, time, dateProblem, timeProblem, isWanted, change } = props;
  const text = useText();
  const { fontScale } = useWindowDimensions();
  const parts = [
    { mode: "date", value: date, problem: dateProblem, least: 150 },
    { mode: "time", value: time, problem: timeProblem, least: 130 },
  ] as const;
  return (
    <View style={styles.pair}>
      {parts.map(({ mode, value, problem, least }) => (
        <View key={mode} style={{ flexGrow: least, flexShrink: 1, flexBasis: least * fontScale }}>
          <Field
            label={text.editor[mode]}
            error={problemMessage(text.problems[mode], problem)}
            isWanted={isWanted && mode === "date"}
          >
            <DateTimeInput
              mode={mode}
              label={text.editor[mode]}
              value={value}
              isInvalid={problem !== undefined}
              onChange={(picked) => change({ [mode]: picked })}
            />
          </Field>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.s, rowGap: SPACE.l },
});
