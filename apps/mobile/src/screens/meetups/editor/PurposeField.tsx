import type { Problem, Purpose } from "@meetup/model";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Chip } from "../../../components/controls/Chip";
import { ChipRow } from "../../../components/controls/ChipRow";
import { Field } from "../../../components/form/Field";
import { useText } from "../../../text/catalogue";
import { problemMessage, purposeName } from "../../../text/wording";
import { useAwaited } from "./use-awaited";

interface Props {
  purposes: readonly Purpose[];
  chosenId: string;
  problem: Problem | undefined;
  change(edit: { purposeId: string }): void;
}

export function PurposeField({ purposes, chosenId, problem, change }: Props): ReactNode {
  const text = useText();
  const navigation = useNavigation();
  const awaitPurpose = useAwaited(purposes, (purposeId) => change({ purposeId }));
  return (
    <Field label={text.editor.purpose} error={problemMessage(text.problems.purpose, problem)}>
      <ChipRow label={text.editor.purpose}>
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
      </ChipRow>
    </Field>
  );
}
