import type { BulkDraft, SelectionContents } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/controls/Button";
import { Chip } from "../../../components/controls/Chip";
import { ChipRow } from "../../../components/controls/ChipRow";
import { Field } from "../../../components/form/Field";
import type { Form } from "../../../components/form/use-form";
import { SomeOf } from "../../../components/lists/SomeOf";
import { useText } from "../../../text/catalogue";
import { TickRow } from "../../import/TickRow";
import { PlaceField } from "../editor/PlaceField";

const MOST_CHIPS = 6;
const FIRST_ROWS = 20;

interface Props extends Pick<SelectionContents, "places"> {
  form: Form<BulkDraft>;
  /** The places whose meetups are left as they are. */
  spared: readonly string[];
  onSpare(places: readonly string[]): void;
  onClear(): void;
}

export function PlaceChange({ form, places, spared, onSpare, onClear }: Props): ReactNode {
  const { selecting, meetups } = useText();
  const { draft, problems, change } = form;
  const offered = places.filter(({ place }) => place !== "").slice(0, MOST_CHIPS);
  return (
    <>
      <PlaceField place={draft.place} problem={problems.place} change={change} />
      {offered.length > 0 && (
        <Field label={selecting.presentPlaces}>
          <ChipRow label={selecting.presentPlaces}>
            {offered.map(({ place }) => (
              <Chip
                key={place}
                label={place}
                isChosen={place === draft.place}
                onPress={() => change({ place })}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      {places.length > 1 && (
        <Field label={selecting.replacedPlaces}>
          <View role="group" aria-label={selecting.replacedPlaces}>
            <SomeOf items={places} atFirst={FIRST_ROWS}>
              {({ place, ids }) => (
                <TickRow
                  key={place}
                  title={place || meetups.noPlace}
                  details={[selecting.title(ids.length)]}
                  isTicked={!spared.includes(place)}
                  onTick={(isTicked) =>
                    onSpare(
                      isTicked ? spared.filter((other) => other !== place) : [...spared, place],
                    )
                  }
                />
              )}
            </SomeOf>
          </View>
        </Field>
      )}
      {offered.length > 0 && (
        <View style={styles.foot}>
          <Button look="danger" label={selecting.clearPlace} onPress={onClear} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ foot: { alignItems: "flex-start" } });
