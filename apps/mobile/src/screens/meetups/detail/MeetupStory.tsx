import type { MeetupDetail } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { Character } from "../../../components/diary/Character";
import { useIsPlanned } from "../../../state/hooks";
import { useIsPassedPlan } from "../../../state/queries/passed-plans";
import { useText } from "../../../text/catalogue";
import { useFormats } from "../../../text/formats";
import { capitalised, meetupTitle, purposeName } from "../../../text/wording";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE } from "../../../theme/tokens";
import { useOpenFriend } from "../../friends/use-open-friend";
import { FriendTile } from "../FriendTile";
import { DidItHappen } from "../passed/DidItHappen";
import { FRIEND_TILE_GAP, useFriendColumns } from "../use-friend-columns";

const FACE_SIZE = 54;

/** When, where, why, who, and what was written down. */
export function MeetupStory({ meetup }: { meetup: MeetupDetail }): ReactNode {
  const text = useText();
  const { startAt, place, purposeId, purposeLabel, friends, memo } = meetup;
  const styles = useStyles();
  const openFriend = useOpenFriend();
  const { fullDate, time } = useFormats();
  const { width } = useFriendColumns();
  const isPlanned = useIsPlanned(startAt);
  const hasPassed = useIsPassedPlan(meetup.id);
  const when = [capitalised(fullDate(startAt)), time(startAt)];

  return (
    <>
      <View style={styles.heading}>
        <Text kind="caption" tone="secondary">
          {text.writing.line(when)}
          {place === "" && `\n${text.meetups.noPlace}`}
        </Text>
        <Text role="heading" aria-level={2} kind="title" selectable>
          {meetupTitle(text, meetup)}
        </Text>
        <View style={styles.tags}>
          <View style={styles.tag}>
            <Text kind="caption">{purposeName(text, purposeId, purposeLabel)}</Text>
          </View>
          {isPlanned && (
            <View style={[styles.tag, styles.planned]}>
              <Text kind="caption" tone="accent">
                {text.meetups.planned}
              </Text>
            </View>
          )}
        </View>
      </View>
      <View style={styles.friends}>
        {friends.map((friend) => (
          <FriendTile
            key={friend.id}
            name={friend.name}
            width={width}
            onPress={() => openFriend(friend.id)}
          >
            <Character look={friend} size={FACE_SIZE} />
          </FriendTile>
        ))}
        {friends.length === 0 && (
          <View style={styles.removed}>
            <Character look={null} size={FACE_SIZE} />
            <Text kind="caption" tone="secondary">
              {text.meetups.friendRemoved}
            </Text>
          </View>
        )}
      </View>
      {hasPassed && <DidItHappen meetup={meetup} style={styles.question} />}
      {memo !== "" && (
        <Text kind="body" selectable>
          {memo}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: { gap: SPACE.xs },
  question: { paddingHorizontal: SPACE.l - 2, ...cardStyle(palette) },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s, paddingTop: SPACE.xs },
  tag: {
    paddingHorizontal: SPACE.l - 2,
    paddingVertical: SPACE.s,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: RADIUS.round,
  },
  planned: { borderStyle: "dashed", borderColor: palette.accent },
  friends: { flexDirection: "row", flexWrap: "wrap", gap: FRIEND_TILE_GAP, marginLeft: -SPACE.xs },
  removed: { flexDirection: "row", alignItems: "center", gap: SPACE.m },
}));
