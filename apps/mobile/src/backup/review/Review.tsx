import {
  pickedSide,
  type CheckedBackup,
  type Difference,
  type Picks,
  type Side,
} from "@meetup/backup";
import { useState, type ReactNode } from "react";
import { FlatList, Modal, StyleSheet } from "react-native";
import { Header, HeaderAction } from "../../components/screen/Header";
import { Screen } from "../../components/screen/Screen";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import { DifferenceChoice } from "./DifferenceChoice";
import { ReviewFoot } from "./ReviewFoot";
import { ReviewIntro } from "./ReviewIntro";

interface Props {
  backup: CheckedBackup;
  onRestore(picks: Picks): void;
  onCancel(): void;
}

/** A modal and no route, because the failure screens restore too, and have no navigator. */
export function Review({ backup, onRestore, onCancel }: Props): ReactNode {
  const text = useText();
  const [picks, setPicks] = useState<Picks>(new Map());
  const review = backup.review(picks);

  function pick(differences: readonly Difference[], side: Side): void {
    setPicks(
      (before) => new Map([...before, ...differences.map(({ key }) => [key, side] as const)]),
    );
  }

  const cancel = <HeaderAction label={text.common.cancel} onPress={onCancel} />;
  return (
    <Modal
      aria-label={text.review.title}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onCancel}
    >
      <Screen header={<Header title={text.review.title} leading={cancel} />}>
        <FlatList
          data={review.differences}
          extraData={picks}
          keyExtractor={({ key }) => key}
          renderItem={({ item }) => (
            <DifferenceChoice difference={item} picked={pickedSide(item, picks)} onPick={pick} />
          )}
          ListHeaderComponent={<ReviewIntro backup={backup} review={review} onPick={pick} />}
          initialNumToRender={6}
          windowSize={5}
          contentContainerStyle={styles.column}
        />
        <ReviewFoot summary={review.summary} onRestore={() => onRestore(picks)} />
      </Screen>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { ...READING_COLUMN, padding: SPACE.l },
});
