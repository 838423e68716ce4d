import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyNote } from "../../../components/screen/EmptyNote";
import { ReadFailure } from "../../../components/screen/ReadFailure";
import { UndoRoom } from "../../../components/screen/UndoRoom";
import { useText } from "../../../text/catalogue";
import { SPACE } from "../../../theme/tokens";
import { DayBirthdays } from "./DayBirthdays";
import { DayCard } from "./DayCard";
import { useFootHeight } from "./SheetFoot";
import { ShownDayContext } from "./shown-day";

export function DayCards(): ReactNode {
  const text = useText();
  const footHeight = useFootHeight();
  const shown = use(ShownDayContext);
  if (!shown) return null;
  const { meetups } = shown;
  return (
    <View style={[styles.cards, { paddingBottom: footHeight }]}>
      <DayBirthdays {...shown} />
      {meetups?.map((meetup) => (
        <DayCard key={meetup.id} meetup={meetup} />
      ))}
      {meetups?.length === 0 && <EmptyNote message={text.calendar.emptyDay} />}
      {!meetups && <ReadFailure />}
      <UndoRoom />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: SPACE.s, paddingHorizontal: SPACE.l } });
