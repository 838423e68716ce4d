import type { RecentFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Text } from "../../../components/controls/Text";
import { useAnnouncement } from "../../../components/hooks/use-announcement";
import { useText } from "../../../text/catalogue";
import { READING_COLUMN } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { BAR_TEXT_SCALE, SPACE, TYPE } from "../../../theme/tokens";
import { useFriendColumns } from "../use-friend-columns";
import { friendsWithIds, isCrowd } from "./use-friend-choices";

interface Props {
  friends: readonly RecentFriend[];
  chosenIds: readonly string[];
}

/** Room is kept for these from the start. Any more lie over the form, so that no tile moves. */
const LINES = 2;
const MOST_LINES = 4;

/** Who is ticked, the latest first. It stays under the header when there are too many to see. */
export function ChosenBar({ friends, chosenIds }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const isWanted = isCrowd(friends, useFriendColumns().columns);
  const scale = Math.min(useWindowDimensions().fontScale, BAR_TEXT_SCALE);
  const chosen = friendsWithIds(friends, chosenIds).reverse();
  const count = chosen.length > 0 ? text.editor.chosen(chosen.length) : text.editor.nobodyChosen;
  const spoken = useAnnouncement(isWanted ? count : undefined, "changes");
  if (!isWanted) return null;

  const height = TYPE.small.lineHeight * scale * LINES + SPACE.xs * 2 + 1;
  return (
    <View style={[styles.room, { height }]}>
      <View style={[styles.bar, { minHeight: height }]}>
        <Text
          kind="small"
          numberOfLines={MOST_LINES}
          maxFontSizeMultiplier={BAR_TEXT_SCALE}
          style={styles.names}
        >
          <Text {...spoken} kind="label" tone="secondary" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {count}
          </Text>
          {chosen.length > 0 && text.writing.line(["", text.meetups.friends(chosen)])}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  room: { zIndex: 1 },
  bar: {
    position: "absolute",
    top: 0,
    left: 0,
    right: 0,
    justifyContent: "center",
    paddingVertical: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
    backgroundColor: palette.page,
  },
  names: { ...READING_COLUMN, paddingHorizontal: SPACE.l, textAlign: "left" },
}));
