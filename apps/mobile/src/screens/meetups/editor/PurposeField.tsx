import type { Problem } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/Chip";
import { Field } from "../../../components/Field";
import { usePurposesQuery } from "../../../state/reads";
import { problemText } from "../../../text/common";
import { editorText } from "../../../text/meetups";
import { SPACE } from "../../../theme/tokens";
import type { Change } from "./use-meetup-form";

interface Props {
  chosenId: string;
  problem: Problem | undefined;
  change: Change;
}

export function PurposeField({ chosenId, problem, change }: Props): ReactNode {
  const { data: purposes } = usePurposesQuery();
  return (
    <Field label={editorText.purpose} error={problemText(problem, editorText.purpose)}>
      <View role="radiogroup" aria-label={editorText.purpose} style={styles.chips}>
        {purposes?.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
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
