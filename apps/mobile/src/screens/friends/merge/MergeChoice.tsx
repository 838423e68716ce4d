import { isArchived, type ListedFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../../components/controls/Icon";
import { Touch } from "../../../components/controls/Touch";
import { FriendSummary } from "../../../components/diary/FriendSummary";
import { useText } from "../../../text/catalogue";
import { themedStyles } from "../../../theme/theme";
import { RADIUS, SPACE } from "../../../theme/tokens";

interface Props {
  friend: ListedFriend;
  isChosen: boolean;
  onPress(): void;
}

export function MergeChoice({ friend, isChosen, onPress }: Props): ReactNode {
  const styles = useStyles();
  const text = useText();
  const detail = text.merge.choice(friend.meetupCount, isArchived(friend));
  return (
    <Touch
      role="radio"
      label={text.writing.series([friend.name, detail])}
      aria-checked={isChosen}
      onPress={onPress}
      style={styles.row}
    >
      <FriendSummary friend={friend} detail={detail} />
      <View style={[styles.ring, isChosen && styles.chosen]}>
        {isChosen && <Icon name="check" tone="onAccent" size={16} />}
      </View>
    </Touch>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.m,
    paddingVertical: SPACE.m - 2,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  ring: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: palette.secondary,
    borderRadius: RADIUS.round,
  },
  chosen: { borderColor: palette.accent, backgroundColor: palette.accent },
}));
