import { dayOfMonth, type MeetupSummary } from "@meetup/model";
import { use, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { MeetupGlance } from "../../../components/diary/MeetupGlance";
import { useGlance } from "../../../components/diary/use-glance";
import { SwipeRow } from "../../../components/lists/SwipeRow";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { SelectionContext } from "../select/use-selection";

interface Props {
  meetup: MeetupSummary;
  words: readonly string[] | undefined;
  onOpen(id: string): void;
  onDelete(meetup: MeetupSummary): unknown;
}

export function MeetupRow({ meetup, words, onOpen, onDelete }: Props): ReactNode {
  const { id, startAt } = meetup;
  const weekday = useFormats().shortWeekday(startAt);
  const day = dayOfMonth(startAt);
  const { series } = useText().writing;
  const glance = useGlance(meetup, "row");
  const selection = use(SelectionContext);
  return (
    <SwipeRow
      id={id}
      label={series([`${weekday} ${day}`, glance.label])}
      isTicked={selection?.isOn ? selection.isTicked(id) : undefined}
      onPress={() => (selection?.isOn ? selection.toggle(id) : onOpen(id))}
      onSelect={() => (selection?.isOn ? selection.toggle(id) : selection?.start(id))}
      onDelete={() => onDelete(meetup)}
    >
      <View style={styles.day}>
        <Text kind="small" tone="secondary">
          {weekday}
        </Text>
        <Text kind="title">{day}</Text>
      </View>
      <MeetupGlance glance={glance} words={words} />
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  day: { minWidth: 36, alignSelf: "flex-start", alignItems: "center" },
});
