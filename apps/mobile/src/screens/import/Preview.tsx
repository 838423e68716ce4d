import type { ImportPlan, PlannedMeetup } from "@meetup/import";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { Field } from "../../components/form/Field";
import { useText } from "../../text/catalogue";
import { cardStyle } from "../../theme/surfaces";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { PreviewRow } from "./PreviewRow";
import { Remarks } from "./Remarks";

const ROWS = 2;

function latestOf(meetups: readonly PlannedMeetup[]): PlannedMeetup[] {
  const latest: PlannedMeetup[] = [];
  for (const meetup of meetups) {
    const at = latest.findIndex(({ entry }) => entry.startAt < meetup.entry.startAt);
    if (at >= 0 || latest.length < ROWS) latest.splice(at < 0 ? ROWS : at, 0, meetup);
    latest.length = Math.min(latest.length, ROWS);
  }
  return latest;
}

export function Preview({ plan }: { plan: ImportPlan }): ReactNode {
  const styles = useStyles();
  const { importing } = useText();
  const { meetups, updates, birthdays, friends, newPurposes, photoCount } = plan;
  const known = friends.filter(({ friendId }) => friendId).map(({ name }) => name);
  const newCounts = [
    meetups.length,
    friends.length - known.length,
    newPurposes.length,
    photoCount,
  ] as const;
  const news = [
    newCounts.some(Boolean) && importing.totals(...newCounts),
    meetups.length > 0 && known.length > 0 && importing.alreadyFriends(known),
  ];
  const lines = [
    news.filter(Boolean).join(" "),
    updates.length > 0 && importing.updated(updates.length),
    birthdays.size > 0 && importing.birthdaysAdded(birthdays.size),
  ];
  return (
    <Field label={importing.preview}>
      {meetups.length > 0 && (
        <View style={styles.card}>
          {latestOf(meetups).map((meetup, at) => (
            <PreviewRow key={at} meetup={meetup} />
          ))}
        </View>
      )}
      <Text kind="caption">{lines.filter(Boolean).join("\n") || importing.nothing}</Text>
      <Remarks remarks={plan.remarks} />
    </Field>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: SPACE.l, marginBottom: SPACE.xs, padding: SPACE.m, ...cardStyle(palette) },
}));
