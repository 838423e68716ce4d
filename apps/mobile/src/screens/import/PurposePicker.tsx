import type { PlannedPurpose, PurposeWord } from "@meetup/import";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { Chip } from "../../components/controls/Chip";
import { ChipRow } from "../../components/controls/ChipRow";
import { SomeOf } from "../../components/lists/SomeOf";
import { PickerSheet } from "../../components/period/PickerSheet";
import { useText } from "../../text/catalogue";
import { SPACE } from "../../theme/tokens";
import { choiceName } from "./choices";

interface Props {
  word: PurposeWord;
  offered: readonly PlannedPurpose[];
  onChoose(purpose: PlannedPurpose | null): void;
  onClose(): void;
}

const keyOf = (purpose: PlannedPurpose | null): string => purpose?.id ?? purpose?.label ?? "";

export function PurposePicker({ word, offered, onChoose, onClose }: Props): ReactNode {
  const text = useText();
  const choices = new Map([null, word.asNew, ...offered].map((each) => [keyOf(each), each]));
  return (
    <PickerSheet title={word.written} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.choices}>
        <ChipRow label={word.written}>
          <SomeOf items={[...choices]} atFirst={50}>
            {([key, purpose]) => (
              <Chip
                key={key}
                label={choiceName(text, purpose)}
                isChosen={key === keyOf(word.purpose)}
                onPress={() => onChoose(purpose)}
              />
            )}
          </SomeOf>
        </ChipRow>
      </ScrollView>
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
});
