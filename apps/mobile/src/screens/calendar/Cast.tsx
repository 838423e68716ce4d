import { castLedBy, castOf, countPhotos, type MonthKey } from "@meetup/model";
import { useDeferredValue, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { useAppSelector } from "../../state/hooks";
import {
  useMonthMarks,
  useSpotlightId,
  useSpotlitFriend,
  useSteadyNow,
} from "../../state/queries/calendar";
import { useFriendIfAny } from "../../state/queries/friends";
import { useText } from "../../text/catalogue";
import { CHIP_TEXT_SCALE, SPACE, TOUCH } from "../../theme/tokens";
import { CastStrip } from "./CastStrip";
import { PhotosChip } from "./PhotosChip";

function Chips({ month }: { month: MonthKey }): ReactNode {
  const text = useText();
  const marks = useMonthMarks(month);
  const now = useSteadyNow(marks);
  const spotlightId = useSpotlightId();
  const spotlit = useSpotlitFriend();
  const leaderId = useAppSelector(({ calendar }) => calendar.leaderId);
  const leader = useFriendIfAny(leaderId);
  const met = castOf(marks ?? [], now);
  const led = leader ? castLedBy(met, leader) : met;
  const isLeftOut = spotlit && !led.some(({ friend }) => friend.id === spotlit.id);
  const cast = isLeftOut ? castLedBy(led, spotlit) : led;
  const showsPhotos = useAppSelector(({ calendar }) => calendar.showsPhotos);
  const photoTotal = countPhotos(marks ?? [], null);
  const hasPhotosChip = showsPhotos || photoTotal > 0;

  if (cast.length === 0 && !hasPhotosChip) {
    return (
      marks && (
        <Text
          kind="small"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={CHIP_TEXT_SCALE}
          style={styles.note}
        >
          {text.calendar.noCast}
        </Text>
      )
    );
  }
  return (
    <CastStrip month={month} cast={cast} spotlightId={spotlightId}>
      {hasPhotosChip && (
        <PhotosChip
          count={countPhotos(marks ?? [], spotlightId)}
          total={photoTotal}
          isOn={showsPhotos}
        />
      )}
    </CastStrip>
  );
}

/** The month's friends. Its height is fixed, so that the grid beneath never moves. */
export function Cast({ isCompact }: { isCompact: boolean }): ReactNode {
  const shown = useAppSelector(({ calendar }) => calendar.month);
  // The grid goes first, at launch and on every turn of the page.
  const month = useDeferredValue(shown, "");
  return (
    <View style={[styles.row, !isCompact && styles.roomy]}>
      {month !== "" && <Chips month={month} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: TOUCH, justifyContent: "center" },
  roomy: { marginBottom: SPACE.s - 2 },
  note: { paddingHorizontal: SPACE.l },
});
