import { addDays, type OverdueFriend } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "../../../components/controls/IconButton";
import { Touch } from "../../../components/controls/Touch";
import { FriendSummary } from "../../../components/diary/FriendSummary";
import { useTextRoom } from "../../../components/hooks/use-text-room";
import { useAppDispatch, useToday } from "../../../state/hooks";
import { restFriend } from "../../../state/queries/friends";
import { useText } from "../../../text/catalogue";
import { cardStyle } from "../../../theme/surfaces";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";
import { PlanButton } from "../PlanButton";
import { useOpenFriend } from "../use-open-friend";

/** With less room than this, as with large text, the buttons go under the name. */
const ONE_LINE_FROM = 280;

/** The card under "It's been a while". */
export function Overdue({ friends }: { friends: readonly OverdueFriend[] }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const dispatch = useAppDispatch();
  const openFriend = useOpenFriend();
  const tomorrow = addDays(useToday(), 1);
  const isStacked = useTextRoom() < ONE_LINE_FROM;

  return (
    <View style={styles.card}>
      {friends.map((friend, index) => {
        const { id, name, daysUnseen, usualGap } = friend;
        const detail = text.rhythm.overdue(daysUnseen, usualGap);
        return (
          <View key={id} style={[styles.row, index > 0 && styles.divided]}>
            <Touch
              label={text.writing.series([name, detail])}
              onPress={() => openFriend(id)}
              style={[styles.who, isStacked && styles.wholeLine]}
            >
              <FriendSummary friend={friend} detail={detail} />
            </Touch>
            <PlanButton friend={friend} day={tomorrow} />
            <IconButton
              label={text.friends.rest(name)}
              icon="close"
              tone="secondary"
              size={20}
              onPress={() => void dispatch(restFriend(id))}
              style={styles.rest}
            />
          </View>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { paddingHorizontal: SPACE.m, ...cardStyle(palette) },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
    paddingVertical: SPACE.m - 2,
  },
  divided: { borderTopWidth: 1, borderTopColor: palette.divider },
  who: { flex: 1, flexDirection: "row", alignItems: "center", gap: SPACE.m, paddingRight: SPACE.s },
  wholeLine: { flexBasis: "100%" },
  rest: { marginRight: -SPACE.m + 2 },
}));
