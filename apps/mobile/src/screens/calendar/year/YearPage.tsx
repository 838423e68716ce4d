import type { MonthKey } from "@meetup/model";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Text } from "../../../components/controls/Text";
import { UndoRoom } from "../../../components/screen/UndoRoom";
import { useSpotlightId, useSpotlitFriend } from "../../../state/queries/calendar";
import { useYearQuery } from "../../../state/queries/stats";
import { useText } from "../../../text/catalogue";
import { READING_COLUMN } from "../../../theme/surfaces";
import { CHIP_TEXT_SCALE, SPACE } from "../../../theme/tokens";
import { PhotoStrip } from "../../album/PhotoStrip";
import { KeepsakeLink } from "../../keepsake/KeepsakeLink";
import { Newcomers } from "./Newcomers";
import { YearCast } from "./YearCast";
import { YearMonths } from "./YearMonths";

interface Props {
  year: number;
  onChoose(month: MonthKey): void;
}

/** A part with nothing to show is left out, so an empty year is only its months. */
export function YearPage({ year, onChoose }: Props): ReactNode {
  const text = useText();
  const { bottom } = useSafeAreaInsets();
  const spotlightId = useSpotlightId();
  const spotlit = useSpotlitFriend();
  const { data: review } = useYearQuery(year);
  if (!review) return null;
  const scope = { year: review.year, friendId: spotlightId ?? undefined };
  const theirs = review.cast.find(({ friend }) => friend.id === spotlightId)?.count ?? 0;
  const count = spotlightId === null ? review.total : theirs;

  return (
    <ScrollView contentContainerStyle={[styles.page, { paddingBottom: bottom + SPACE.l }]}>
      {review.total > 0 && (
        <Text
          role="heading"
          aria-level={2}
          kind="title"
          maxFontSizeMultiplier={CHIP_TEXT_SCALE}
          style={styles.totals}
        >
          {spotlit
            ? text.year.totalWith(count, spotlit.name)
            : text.year.totals(review.total, review.friendCount)}
        </Text>
      )}
      <YearCast key={review.year} cast={review.cast} spotlightId={spotlightId} />
      <YearMonths review={review} spotlightId={spotlightId} onChoose={onChoose} />
      {count > 0 && <KeepsakeLink {...scope} />}
      {review.newcomers.length > 0 && <Newcomers friends={review.newcomers} />}
      {review.times.length > 0 && <PhotoStrip album={scope} />}
      <UndoRoom />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { ...READING_COLUMN, gap: SPACE.l, padding: SPACE.l },
  totals: { fontSize: 20, lineHeight: 28, marginBottom: -SPACE.s },
});
