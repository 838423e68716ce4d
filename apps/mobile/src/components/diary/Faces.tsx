import type { FriendFace } from "@meetup/model";
import type { ReactNode } from "react";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { RADIUS, SPACE } from "../../theme/tokens";
import { Text } from "../controls/Text";
import { Character } from "./Character";

const MOST_FACES = 4;
const FACE_SIZE = 26;
const MOST_TEXT_SCALE = 1.3;

/** "+8" for the friends whose faces are left out, or nothing. */
export function useMoreFaces(friends: readonly FriendFace[]): string {
  const text = useText();
  return friends.length > MOST_FACES ? text.calendar.more(friends.length - MOST_FACES) : "";
}

/** A few faces and a count of the rest, to be put in a row. No friends make one grey face. */
export function Faces({ friends }: { friends: readonly FriendFace[] }): ReactNode {
  const styles = useStyles();
  const more = useMoreFaces(friends);
  if (friends.length === 0) return <Character look={null} size={FACE_SIZE} />;
  return (
    <>
      {/* By place, so that a recycled row keeps its elements. */}
      {friends.slice(0, MOST_FACES).map((friend, place) => (
        <Character key={place} look={friend} size={FACE_SIZE} />
      ))}
      {more !== "" && (
        <Text kind="label" maxFontSizeMultiplier={MOST_TEXT_SCALE} style={styles.more}>
          {more}
        </Text>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  more: {
    minWidth: FACE_SIZE,
    padding: SPACE.xs,
    overflow: "hidden",
    borderRadius: RADIUS.round,
    backgroundColor: palette.outline,
    fontSize: 12,
    textAlign: "center",
  },
}));
