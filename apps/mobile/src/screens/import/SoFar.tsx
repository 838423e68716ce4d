import type { ImportFile, ImportPlan } from "@meetup/import";
import { yearOf } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Touch } from "../../components/controls/Touch";
import { Character } from "../../components/diary/Character";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import type { Step } from "./steps";

interface Props {
  file: ImportFile;
  plan: ImportPlan;
  done: readonly Step[];
  onReturn(step: Step): void;
}

/** What the file is, and a line that leads back to each step that is done. */
export function SoFar({ file, plan, done, onReturn }: Props): ReactNode {
  const styles = useStyles();
  const { importing, writing } = useText();
  const { kind, entries, leftOut, span } = file;
  const years = span ? [...new Set([yearOf(span.from), yearOf(span.to)])] : [];
  const ticked = plan.people.filter(({ isTicked }) => isTicked);
  const purposes = new Set(
    plan.purposeWords.flatMap(({ purpose }) => purpose?.id ?? purpose?.label ?? []),
  );
  const summaryOf = (step: Step): string =>
    step === "people"
      ? importing.peopleCount(ticked.length)
      : importing.purposeCount(purposes.size);

  return (
    <View>
      <Text kind="small" tone="secondary">
        {importing.source(kind, entries.length + leftOut.length, years)}
      </Text>
      {done.map((step) => (
        <Touch
          key={step}
          label={writing.series([summaryOf(step), importing.change])}
          onPress={() => onReturn(step)}
          style={styles.line}
        >
          {step === "people" &&
            ticked
              .slice(0, 3)
              .map(({ key, look }) => <Character key={key} look={look} size={26} />)}
          <Text kind="caption" style={styles.summary}>
            {summaryOf(step)}
          </Text>
          <Text kind="caption" tone="accent">
            {importing.change}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    alignContent: "center",
    gap: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  summary: { flexGrow: 1 },
}));
