import { yearOf, type MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/controls/IconButton";
import { Text } from "../../../components/controls/Text";
import { Faces, useMoreFaces } from "../../../components/diary/Faces";
import { Photo } from "../../../components/diary/Photo";
import { useTextRoom } from "../../../components/hooks/use-text-room";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { hideMemory } from "../../../state/queries/browsing";
import { useText } from "../../../text/catalogue";
import { meetupTitle } from "../../../text/wording";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { MeetupCard } from "../MeetupCard";

/** With less room than this, the photo goes above the words. */
const ROOM_FOR_PHOTO = 280;

/** On this day, in an earlier year. */
export function MemoryCard({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const { id, startAt, friends, memoLine, coverUri } = meetup;
  const text = useText();
  const dispatch = useAppDispatch();
  const isNarrow = useTextRoom() < ROOM_FOR_PHOTO;
  const when = text.list.yearsAgo(yearOf(useToday()) - yearOf(startAt));
  const title = meetupTitle(text, meetup);
  const memo = coverUri === null ? memoLine : "";
  const words = [when, title, useMoreFaces(friends), memo, text.meetups.friends(friends)];
  return (
    <View style={styles.place}>
      <MeetupCard
        label={text.writing.series(words.filter(Boolean))}
        meetupId={id}
        style={isNarrow && styles.stacked}
      >
        {coverUri !== null && <Photo fileUri={coverUri} use="thumbnail" style={styles.photo} />}
        <View style={[styles.lines, !isNarrow && styles.beside]}>
          <Text kind="small" tone="secondary" style={styles.when}>
            {when}
          </Text>
          <Text kind="section" numberOfLines={2} style={styles.written}>
            {title}
          </Text>
          <View style={styles.faces}>
            <Faces friends={friends} />
          </View>
          {memo !== "" && (
            <Text kind="excerpt" numberOfLines={2} style={styles.written}>
              {memo}
            </Text>
          )}
        </View>
      </MeetupCard>
      <IconButton
        label={text.list.hideMemory}
        icon="close"
        tone="secondary"
        size={20}
        onPress={() => void dispatch(hideMemory())}
        style={styles.hide}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  stacked: { flexDirection: "column" },
  photo: { width: 80, height: 80, borderRadius: RADIUS.control },
  lines: { gap: 2 },
  beside: { flex: 1 },
  when: { paddingRight: SPACE.xl },
  written: { textAlign: "left" },
  faces: { flexDirection: "row", alignItems: "center", gap: 2, paddingVertical: SPACE.xs },
  hide: { position: "absolute", top: SPACE.m, right: SPACE.l },
});
