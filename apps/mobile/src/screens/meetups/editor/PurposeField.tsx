import type { Problem } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/Chip";
import { Field } from "../../../components/Field";
import { usePurposesQuery } from "../../../state/queries/purposes";
import { useText } from "../../../text/catalogue";
import { problemMessage, purposeName } from "../../../text/wording";
import { SPACE } from "../../../theme/tokens";
import type { Change } from "./use-meetup-form";

interface Props {
  chosenId: string;
  problem: Problem | undefined;
  change: Change;
}

export function PurposeField({ chosenId, problem, change }: Props): ReactNode {
  const text = useText();
  const { data: purposes } = usePurposesQuery();
  return (
    <Field label={text.editor.purpose} error={problemMessage(text.problems.purpose, problem)}>
      <View role="radiogroup" aria-label={text.editor.purpose} style={styles.chips}>
        {purposes?.map(({ id, label }) => (
          <Chip
            key={id}
            label={purposeName(text, id, label)}
            isChosen={id === chosenId}
            onPress={() => change({ purposeId: id })}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
});
