import { isPlanned, type MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../state/hooks";
import { useText } from "../text/catalogue";
import { useFormats } from "../text/formats";
import { purposeName } from "../text/wording";
import { RADIUS, SPACE } from "../theme/tokens";
import { Character } from "./Character";
import { Photo } from "./Photo";
import { Text } from "./Text";

const MOST_FACES = 4;

export function useIsPlanned(startAt: string): boolean {
  return useAppSelector((state) => isPlanned(startAt, state.now));
}

/** The name of a card or row: its words in the order shown, so that voice control finds it. */
export function useMeetupLabel(meetup: MeetupSummary): string {
  const text = useText();
  const { startAt, purposeId, purposeLabel, place, friends, memoLine } = meetup;
  const time = useFormats().time(startAt);
  const planned = useIsPlanned(startAt) ? text.meetups.planned : "";
  return [
    time,
    purposeName(text, purposeId, purposeLabel),
    planned,
    text.meetups.place(place),
    text.meetups.friends(friends),
    memoLine,
  ]
    .filter(Boolean)
    .join(", ");
}

/** The inside of a Day sheet card or a list row. */
export function MeetupGlance({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const text = useText();
  const { startAt, place, purposeId, purposeLabel, friends, memoLine, coverUri } = meetup;
  const time = useFormats().time(startAt);
  const planned = useIsPlanned(startAt);
  const faces = friends.length > 0 ? friends.slice(0, MOST_FACES) : [null];
  return (
    <View style={styles.glance}>
      <View style={styles.lines}>
        <Text kind="small" tone="secondary">
          {`${time} · ${purposeName(text, purposeId, purposeLabel)}`}
          {planned && (
            <Text kind="label" tone="accent">
              {` · ${text.meetups.planned}`}
            </Text>
          )}
        </Text>
        <Text
          kind="section"
          tone={place ? "text" : "secondary"}
          numberOfLines={2}
          style={styles.written}
        >
          {text.meetups.place(place)}
        </Text>
        <View style={styles.friends}>
          {faces.map((friend) => (
            <Character key={friend?.id ?? "removed"} look={friend} size={26} />
          ))}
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
  friends: { flexDirection: "row", alignItems: "center", gap: SPACE.xs, paddingVertical: SPACE.xs },
  names: { flex: 1, paddingLeft: SPACE.xs },
  // Right-to-left text would otherwise drift away from the lines around it.
  written: { textAlign: "left" },
});
