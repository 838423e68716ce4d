import { yearOf, type MeetupSummary } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Faces, useMoreFaces } from "../../../components/Faces";
import { IconButton } from "../../../components/IconButton";
import { Photo } from "../../../components/Photo";
import { Text } from "../../../components/Text";
import { Touch } from "../../../components/Touch";
import { useTextRoom } from "../../../components/use-text-room";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { hideMemory } from "../../../state/queries/browsing";
import { useText } from "../../../text/catalogue";
import { meetupTitle } from "../../../text/wording";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { useOpenMeetup } from "../use-open-meetup";

/** With less room than this, the photo goes above the words. */
const ROOM_FOR_PHOTO = 280;

/** On this day, in an earlier year. */
export function MemoryCard({ meetup }: { meetup: MeetupSummary }): ReactNode {
  const { id, startAt, friends, memoLine, coverUri } = meetup;
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const openMeetup = useOpenMeetup();
  const isNarrow = useTextRoom() < ROOM_FOR_PHOTO;
  const when = text.list.yearsAgo(yearOf(useToday()) - yearOf(startAt));
  const title = meetupTitle(text, meetup);
  const memo = coverUri === null ? memoLine : "";
  const words = [when, title, useMoreFaces(friends), memo, text.meetups.friends(friends)];
  return (
    <View style={styles.place}>
      <Touch
        label={text.writing.series(words.filter(Boolean))}
        onPress={() => openMeetup(id)}
        style={[styles.card, isNarrow && styles.stacked]}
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
      </Touch>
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

const useStyles = themedStyles((palette) => ({
  place: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
  card: {
    flexDirection: "row",
    gap: SPACE.m,
    paddingHorizontal: SPACE.l - 2,
    paddingVertical: SPACE.m,
    ...cardStyle(palette),
  },
  stacked: { flexDirection: "column" },
  photo: { width: 80, height: 80, borderRadius: RADIUS.control },
  lines: { gap: 2 },
  beside: { flex: 1 },
  when: { paddingRight: SPACE.xl },
  written: { textAlign: "left" },
  faces: { flexDirection: "row", alignItems: "center", gap: 2, paddingVertical: SPACE.xs },
  hide: { position: "absolute", top: SPACE.m, right: SPACE.l },
}));
