import type { CheckedBackup, Difference, RestoreReview, Side } from "@meetup/backup";
import { wallTimeAt } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/controls/Button";
import { Text } from "../../components/controls/Text";
import { readTimeZone } from "../../device/settings/time-zone";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { FlawList } from "../FlawList";
import { flawLines, reviewLines } from "../outcome-lines";
import { useMoment } from "../use-moment";
import { AdditionList } from "./AdditionList";

/** Fewer than this are as quickly picked one by one. */
const MANY = 3;

interface Props {
  backup: CheckedBackup;
  review: RestoreReview;
  onPick(differences: readonly Difference[], side: Side): void;
}

/** What the restore does in any case, and the start of what there is to pick. */
export function ReviewIntro({ backup, review, onPick }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const formats = useFormats();
  const moment = useMoment();
  const { differences } = review;
  const madeAt = wallTimeAt(Date.parse(backup.exportedAt), readTimeZone());
  const pickAll = (side: Side): void =>
    onPick(
      differences.filter(({ kind }) => kind !== "namesake"),
      side,
    );
  return (
    <View style={styles.intro}>
      <View>
        <Text role="heading" aria-level={2} kind="title">
          {text.review.heading(formats.shortDate(madeAt))}
        </Text>
        <Text kind="control" tone="secondary">
          {formats.time(madeAt)}
        </Text>
      </View>
      {backup.insteadOf !== undefined && (
        <Text kind="control" tone="danger">
          {text.backup.copy.insteadOf(moment(backup.insteadOf))}
        </Text>
      )}
      {[...reviewLines(text, review), ...flawLines(text, backup.flaws)].map((line) => (
        <Text key={line} kind="control">
          {line}
        </Text>
      ))}
      {backup.isPartialCopy && <Text kind="control">{text.backup.copy.partial}</Text>}
      <FlawList flaws={backup.flaws} />
      <AdditionList added={review.added} />
      {differences.length > 0 && (
        <View style={styles.differences}>
          <Text kind="strong">{text.review.differences(differences.length)}</Text>
          <Text kind="caption" tone="secondary">
            {text.review.pickHint}
          </Text>
          {differences.length >= MANY && (
            <View style={styles.all}>
              <Button label={text.review.keepAll} onPress={() => pickAll("diary")} />
              <Button label={text.review.takeAll} onPress={() => pickAll("backup")} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  intro: { gap: SPACE.s, paddingBottom: SPACE.l },
  differences: {
    gap: SPACE.xs,
    marginTop: SPACE.s,
    paddingTop: SPACE.l,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
  all: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.xl },
}));
