import { isPlanned, OTHER_PURPOSE_ID, type MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../state/hooks";
import { useText } from "../text/catalogue";
import { useFormats } from "../text/formats";
import { meetupTitle, purposeName } from "../text/wording";
import { RADIUS, SPACE } from "../theme/tokens";
import { Faces, useMoreFaces } from "./Faces";
import { Photo } from "./Photo";
import { Text } from "./Text";

export function useIsPlanned(startAt: string): boolean {
  return useAppSelector((state) => isPlanned(startAt, state.now));
}

/** When, and whatever the title leaves unsaid. */
function useFacts({ startAt, place, purposeId, purposeLabel }: MeetupSummary): string[] {
  const text = useText();
  const time = useFormats().time(startAt);
  const purpose = purposeName(text, purposeId, purposeLabel);
  if (place !== "") return [time, purpose];
  const { noPlace } = text.meetups;
  return purposeId === OTHER_PURPOSE_ID ? [time, purpose, noPlace] : [time, noPlace];
}

/** The name of a card or row: its words in the order shown, so that voice control finds it. */
export function useMeetupLabel(meetup: MeetupSummary): string {
  const text = useText();
  const { startAt, friends, memoLine } = meetup;
  return [
    ...useFacts(meetup),
    useIsPlanned(startAt) && text.meetups.planned,
    meetupTitle(text, meetup),
    useMoreFaces(friends),
    text.meetups.friends(friends),
    memoLine,
  ]
    .filter(Boolean)
    .join(", ");
}

/** The inside of a Day sheet card or a list row. */
export function MeetupGlance({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const text = useText();
  const { startAt, friends, memoLine, coverUri } = meetup;
  const facts = useFacts(meetup);
  const planned = useIsPlanned(startAt);
  return (
    <View style={styles.glance}>
      <View style={styles.lines}>
        <Text kind="small" tone="secondary">
          {facts.join(" · ")}
          {planned && (
            <Text kind="label" tone="accent">
              {` · ${text.meetups.planned}`}
            </Text>
          )}
        </Text>
        <Text kind="section" numberOfLines={2} style={styles.written}>
          {meetupTitle(text, meetup)}
        </Text>
        <View style={styles.friends}>
          <Faces friends={friends} />
          <Text
            kind="small"
            tone="secondary"
            numberOfLines={1}
            style={[styles.names, styles.written]}
          >
            {text.meetups.friends(friends)}
          </Text>
        </View>
        {memoLine !== "" && (
          <Text kind="excerpt" numberOfLines={1} style={styles.written}>
            {memoLine}
          </Text>
        )}
      </View>
      {coverUri !== null && <Photo fileUri={coverUri} use="thumbnail" style={styles.cover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  glance: { flex: 1, flexDirection: "row", gap: SPACE.m },
  lines: { flex: 1, gap: 2 },
  cover: { width: 76, height: 76, borderRadius: RADIUS.control },
  friends: { flexDirection: "row", alignItems: "center", gap: 2, paddingVertical: SPACE.xs },
  names: { flex: 1, paddingLeft: SPACE.s - 2 },
  // Right-to-left text would otherwise drift away from the lines around it.
  written: { textAlign: "left" },
});
