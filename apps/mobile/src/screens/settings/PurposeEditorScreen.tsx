import { checkPurpose, TEXT_LIMITS } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { ScreenProps } from "../../app/routes";
import { Button } from "../../components/Button";
import { EditorHeader } from "../../components/EditorHeader";
import { Page } from "../../components/Page";
import { Screen } from "../../components/Screen";
import { TextField } from "../../components/TextField";
import { useLeaveGuard } from "../../components/use-leave-guard";
import { useAppDispatch } from "../../state/hooks";
import { usePurposesQuery } from "../../state/reads";
import { savePurpose } from "../../state/settings";
import { commonText } from "../../text/common";
import { purposeText } from "../../text/settings";
import { askToDeletePurpose } from "./ask-to-delete-purpose";

export function PurposeEditorScreen({ route }: ScreenProps<"PurposeEditor">): ReactNode {
  const { purposeId: id, label: storedLabel } = route.params;
  const dispatch = useAppDispatch();
  const { data: purposes = [] } = usePurposesQuery();
  const [label, setLabel] = useState(storedLabel ?? "");
  const [wasRefused, setWasRefused] = useState(false);
  const { finish } = useLeaveGuard(label !== (storedLabel ?? ""));
  const checked = checkPurpose({ id, label }, purposes);
  const isNew = storedLabel === undefined;

  function save(): void {
    if (checked.ok) void finish(() => dispatch(savePurpose(checked.value)));
    else setWasRefused(true);
  }

  const title = isNew ? purposeText.newTitle : purposeText.editTitle;
  return (
    <Screen header={<EditorHeader title={title} onSave={save} />}>
      <Page>
        <TextField
          label={purposeText.label}
          value={label}
          limit={TEXT_LIMITS.label}
          problem={wasRefused && !checked.ok ? checked.problems.label : undefined}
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
              label={commonText.delete}
              onPress={() =>
                void finish(() => dispatch(askToDeletePurpose({ id, label: storedLabel })))
              }
            />
          </View>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: "flex-start" } });
