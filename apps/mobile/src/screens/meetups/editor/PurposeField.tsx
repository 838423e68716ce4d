import type { Problem, Purpose } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/Chip";
import { Field } from "../../../components/Field";
import { useText } from "../../../text/catalogue";
import { problemMessage, purposeName } from "../../../text/wording";
import { SPACE } from "../../../theme/tokens";
import { useAwaited } from "./use-awaited";
import type { Change } from "./use-meetup-form";

interface Props {
  purposes: readonly Purpose[];
  chosenId: string;
  problem: Problem | undefined;
  change: Change;
}

export function PurposeField({ purposes, chosenId, problem, change }: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const awaitPurpose = useAwaited(purposes, (purposeId) => change({ purposeId }));
  return (
    <Field label={text.editor.purpose} error={problemMessage(text.problems.purpose, problem)}>
      <View role="radiogroup" aria-label={text.editor.purpose} style={styles.chips}>
        {purposes.map(({ id, label }) => (
          <Chip
            key={id}
            label={purposeName(text, id, label)}
            isChosen={id === chosenId}
            onPress={() => change({ purposeId: id })}
          />
        ))}
        <Chip
          label={text.purposes.newTitle}
          adds
          onPress={() => navigation.navigate("PurposeEditor", { purposeId: awaitPurpose() })}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
});
