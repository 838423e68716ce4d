import type { BulkDraft } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Chip } from "../../../components/controls/Chip";
import { ChipRow } from "../../../components/controls/ChipRow";
import { Field } from "../../../components/form/Field";
import type { Form } from "../../../components/form/use-form";
import { useText } from "../../../text/catalogue";
import { PlaceField } from "../editor/PlaceField";

interface Props {
  form: Form<BulkDraft>;
  /** Of the selected meetups. */
  places: readonly string[];
  onClear(): void;
}

export function PlaceChange({ form, places, onClear }: Props): ReactNode {
  const { selecting } = useText();
  const { draft, problems, change } = form;
  return (
    <>
      <PlaceField place={draft.place} problem={problems.place} change={change} />
      {places.length > 0 && (
        <>
          <Field label={selecting.presentPlaces}>
            <ChipRow label={selecting.presentPlaces}>
              {places.map((place) => (
                <Chip
                  key={place}
                  label={place}
                  isChosen={place === draft.place}
                  onPress={() => change({ place })}
                />
              ))}
            </ChipRow>
          </Field>
          <View style={styles.foot}>
            <Button look="danger" label={selecting.clearPlace} onPress={onClear} />
          </View>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: "flex-start" } });
