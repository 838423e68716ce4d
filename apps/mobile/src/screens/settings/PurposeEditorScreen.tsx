import { checkPurpose, TEXT_LIMITS, type Purpose } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button";
import { EditorHeader } from "../../components/EditorHeader";
import { NotReady } from "../../components/NotReady";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../components/use-leave-guard";
import { useAppDispatch } from "../../state/hooks";
import { savePurpose, usePurposesQuery } from "../../state/queries/purposes";
import { useText } from "../../text/catalogue";
import { problemMessage } from "../../text/wording";
import type { ScreenProps } from "../routes";
import { askToDeletePurpose } from "./ask-to-delete-purpose";

export function PurposeEditorScreen({ route }: ScreenProps<"PurposeEditor">): ReactNode {
  const { data: purposes } = usePurposesQuery();
  return purposes ? <PurposeForm id={route.params.purposeId} purposes={purposes} /> : <NotReady />;
}

function PurposeForm({ id, purposes }: { id: string; purposes: readonly Purpose[] }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const [storedLabel] = useState(purposes.find((purpose) => purpose.id === id)?.label);
  const [label, setLabel] = useState(storedLabel ?? "");
  const [wasRefused, setWasRefused] = useState(false);
  const { finish } = useLeaveGuard(label !== (storedLabel ?? ""));
  const checked = checkPurpose({ id, label }, purposes);
  const isNew = storedLabel === undefined;

  function save(): void {
    if (checked.ok) void finish(() => dispatch(savePurpose(checked.value)));
    else setWasRefused(true);
  }

  const title = isNew ? text.purposes.newTitle : text.purposes.editTitle;
  return (
    <Screen header={<EditorHeader title={title} onSave={save} />}>
      <Page>
        <TextField
          label={text.purposes.label}
          value={label}
          limit={TEXT_LIMITS.label}
          error={
            wasRefused && !checked.ok
              ? problemMessage(text.problems.label, checked.problems.label)
              : undefined
          }
          onChangeText={setLabel}
          onSubmitEditing={save}
          autoFocus={isNew}
          enterKeyHint="done"
        />
        {!isNew && (
          <View style={styles.foot}>
            <Button
              look="danger"
              icon="trash"
              label={text.common.delete}
              onPress={() =>
                void finish(() => dispatch(askToDeletePurpose({ id, label: storedLabel }, text)))
              }
            />
          </View>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: "flex-start" } });
