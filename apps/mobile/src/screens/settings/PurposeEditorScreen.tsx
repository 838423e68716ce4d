import { checkPurpose, PURPOSE_FIELDS, TEXT_LIMITS, type Purpose } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/controls/Button";
import { FormScreen } from "../../components/form/FormScreen";
import { TextField } from "../../components/form/TextField";
import { useForm } from "../../components/form/use-form";
import { NotReady } from "../../components/screen/NotReady";
import { useAppDispatch } from "../../state/hooks";
import { savePurpose, usePurposesQuery } from "../../state/queries/purposes";
import { useText } from "../../text/catalogue";
import { problemMessage, underEveryName } from "../../text/wording";
import type { ScreenProps } from "../routes";
import { askToDeletePurpose } from "./ask-to-delete-purpose";

export function PurposeEditorScreen({ route }: ScreenProps<"PurposeEditor">): ReactNode {
  const { data: purposes } = usePurposesQuery();
  return purposes ? <PurposeForm id={route.params.purposeId} purposes={purposes} /> : <NotReady />;
}

function PurposeForm({ id, purposes }: { id: string; purposes: readonly Purpose[] }): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const storedLabel = purposes.find((purpose) => purpose.id === id)?.label;
  const isNew = storedLabel === undefined;
  const { draft, problems, refusals, isGone, change, submit, finish } = useForm({
    fields: PURPOSE_FIELDS,
    start: { id, label: storedLabel ?? "" },
    isStored: !isNew,
    // A label from before a change of language may match a built-in name, and can stay.
    check: (purpose) =>
      checkPurpose(
        purpose,
        purpose.label === storedLabel ? purposes : underEveryName(text, purposes),
      ),
    save: (purpose) => dispatch(savePurpose(purpose)),
  });

  const title = isNew ? text.purposes.newTitle : text.purposes.editTitle;
  return (
    <FormScreen title={title} refusals={refusals} isGone={isGone} onSave={submit}>
      <TextField
        label={text.purposes.label}
        value={draft.label}
        limit={TEXT_LIMITS.label}
        error={problemMessage(text.problems.label, problems.label)}
        onChangeText={(label) => change({ label })}
        onSubmitEditing={submit}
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
              finish(() => dispatch(askToDeletePurpose({ id, label: storedLabel }, text)))
            }
          />
        </View>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: "flex-start" } });
