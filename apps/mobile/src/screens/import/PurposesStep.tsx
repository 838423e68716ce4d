import type { PlannedPurpose, PurposeWord } from "@meetup/import";
import { OTHER_PURPOSE_ID } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { SomeOf } from "../../components/lists/SomeOf";
import { useText } from "../../text/catalogue";
import { purposeName } from "../../text/wording";
import { SPACE } from "../../theme/tokens";
import type { StepProps } from "./choices";
import { PurposePicker } from "./PurposePicker";
import { PurposeWordRow } from "./PurposeWordRow";
import { Question } from "./Question";

export function PurposesStep({ file, plan, onChange }: StepProps): ReactNode {
  const text = useText();
  const { importing } = text;
  const [asked, setAsked] = useState<PurposeWord | null>(null);
  const { purposeWords: words, meetups, matches } = plan;
  if (words.length === 0) return null;
  // The rows count the meetups that the diary already has, too.
  const purposeIds = [
    ...meetups.map(({ purpose }) => purpose.id),
    ...matches.map(({ gains: { purpose, meetup } }) => (purpose ? purpose.id : meetup.purposeId)),
  ];
  const others = purposeIds.filter((id) => id === OTHER_PURPOSE_ID).length;

  function choose({ key }: PurposeWord, purpose: PlannedPurpose | null): void {
    onChange((choices) => ({
      ...choices,
      purposeChoices: new Map(choices.purposeChoices).set(key, purpose),
    }));
    setAsked(null);
  }

  return (
    <View>
      <Question title={importing.whatDone} hint={importing.whatDoneHints[file.kind]} />
      <SomeOf items={words} atFirst={7} allLabel={importing.allWords(file.kind, words.length)}>
        {(word) => <PurposeWordRow key={word.key} word={word} onPress={() => setAsked(word)} />}
      </SomeOf>
      {others > 0 && (
        <Text kind="caption" style={styles.others}>
          {importing.otherCount(purposeIds.length, others, purposeName(text, OTHER_PURPOSE_ID, ""))}
        </Text>
      )}
      {asked && (
        <PurposePicker
          word={asked}
          offered={plan.offeredPurposes}
          onChoose={(purpose) => choose(asked, purpose)}
          onClose={() => setAsked(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ others: { marginTop: SPACE.s } });
