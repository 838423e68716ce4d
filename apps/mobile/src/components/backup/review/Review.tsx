import type { CheckedBackup } from "@meetup/diary";
import { pickedSide, type Difference, type Picks, type Side } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { FlatList, Modal, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { READING_WIDTH, SPACE } from "../../../theme/tokens";
import { Button } from "../../Button";
import { BAR_TEXT_SCALE, Header, HeaderAction } from "../../Header";
import { Screen } from "../../Screen";
import { Text } from "../../Text";
import { DifferenceChoice } from "./DifferenceChoice";
import { ReviewIntro } from "./ReviewIntro";

interface Props {
  backup: CheckedBackup;
  onRestore(picks: Picks): void;
  onCancel(): void;
}

/** A modal and no route, because the failure screens restore too, and have no navigator. */
export function Review({ backup, onRestore, onCancel }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { bottom } = useSafeAreaInsets();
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
        <View style={[styles.foot, { paddingBottom: bottom }]}>
          <View style={[styles.column, styles.actions]}>
            {review.summary.kept + review.summary.taken > 0 && (
              <Text
                aria-live="polite"
                kind="small"
                tone="secondary"
                maxFontSizeMultiplier={BAR_TEXT_SCALE}
                style={styles.tally}
              >
                {text.review.tally(review.summary)}
              </Text>
            )}
            <Button look="filled" label={text.backup.restore} onPress={() => onRestore(picks)} />
          </View>
        </View>
      </Screen>
    </Modal>
  );
}

const useStyles = themedStyles((palette) => ({
  column: { width: "100%", maxWidth: READING_WIDTH, alignSelf: "center", padding: SPACE.l },
  foot: { borderTopWidth: 1, borderTopColor: palette.divider },
  actions: { gap: SPACE.s, paddingVertical: SPACE.m },
  tally: { textAlign: "center" },
}));
