import type { RestoreSummary } from "@meetup/backup";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { useAnnouncement } from "../../components/hooks/use-announcement";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { BAR_TEXT_SCALE, READING_WIDTH, SPACE } from "../../theme/tokens";

interface Props {
  summary: RestoreSummary;
  onRestore(): void;
}

/** What the picks add up to stays beside the button, however long the list above is. */
export function ReviewFoot({ summary, onRestore }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { bottom } = useSafeAreaInsets();
  const hasChoices = summary.kept + summary.taken + summary.combined > 0;
  const warning = summary.droppedPhotos > 0 ? text.review.dropsPhotos(summary.droppedPhotos) : "";
  const tally = text.review.tally(summary);
  const spoken = useAnnouncement(hasChoices ? `${warning}\n${tally}`.trim() : "", "changes");
  const line = {
    kind: "small",
    maxFontSizeMultiplier: BAR_TEXT_SCALE,
    style: styles.line,
  } as const;
  return (
    <View style={[styles.foot, { paddingBottom: bottom + SPACE.m }]}>
      <View style={styles.column}>
        {hasChoices && (
          <View {...spoken}>
            {warning !== "" && (
              <Text {...line} tone="danger">
                {warning}
              </Text>
            )}
            <Text {...line} tone="secondary">
              {tally}
            </Text>
          </View>
        )}
        <Button
          look="filled"
          label={text.backup.restore}
          maxTextScale={BAR_TEXT_SCALE}
          onPress={onRestore}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  foot: {
    alignItems: "center",
    paddingTop: SPACE.m,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  column: { width: "100%", maxWidth: READING_WIDTH, gap: SPACE.s, paddingHorizontal: SPACE.l },
  line: { textAlign: "center" },
}));
