import type { PlannedMeetup } from "@meetup/import";
import { byName, dayOfMonth, firstLineOf, yearOf, type MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../components/controls/Text";
import { MeetupGlance } from "../../components/diary/MeetupGlance";
import { useGlance } from "../../components/diary/use-glance";
import { useFormats } from "../../text/formats";
import { SPACE } from "../../theme/tokens";

function summaryOf({ entry, friends, purpose }: PlannedMeetup): MeetupSummary {
  return {
    id: "",
    createdAt: "",
    startAt: entry.startAt,
    place: entry.place,
    purposeId: purpose.id ?? "",
    purposeLabel: purpose.label,
    memoLine: firstLineOf(entry.memo),
    coverUri: null,
    friends: friends
      .flatMap(({ key, name, look }) => (look ? { id: key, name, ...look } : []))
      .sort(byName),
  };
}

/** As the Meetups list will show it, but with its month and year, which is where a misreading shows. */
export function PreviewRow({ meetup }: { meetup: PlannedMeetup }): ReactNode {
  const { startAt } = meetup.entry;
  const glance = useGlance(summaryOf(meetup));
  return (
    <View style={styles.row}>
      <View style={styles.day}>
        <Text kind="small" tone="secondary">
          {useFormats().shortMonth(startAt)}
        </Text>
        <Text kind="title">{dayOfMonth(startAt)}</Text>
        <Text kind="small" tone="secondary">
          {yearOf(startAt)}
        </Text>
      </View>
      <MeetupGlance glance={glance} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.m },
  day: { minWidth: 36, alignItems: "center" },
});
