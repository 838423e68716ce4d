import type { FriendFace, MetFriend, Stats } from "@meetup/model";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { Button } from "../../components/Button";
import { Text } from "../../components/Text";
import { useText } from "../../text/catalogue";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { MetFriendLine, NewFriendLine } from "./FriendLine";
import { StatsCard } from "./StatsCard";

const FIRST_FEW = 3;
const MORE = 20;

/** Who was met last, who was met longest ago, and who never. */
export function LastMetCards({ stats }: { stats: Stats }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { period, mostRecent, longestUnseen, metEarlier, neverMet } = stats;
  const unseenLine = (friend: MetFriend): ReactNode => (
    <MetFriendLine key={friend.id} friend={friend} days={text.stats.days(friend.daysUnseen)} />
  );
  return (
    <>
      {mostRecent && (
        <StatsCard title={text.stats.mostRecent}>
          <MetFriendLine friend={mostRecent} days={text.stats.daysAgo(mostRecent.daysUnseen)} />
        </StatsCard>
      )}
      {(longestUnseen !== null || metEarlier.length > 0) && (
        <StatsCard title={text.stats.longestUnseen}>
          {longestUnseen && (
            <View style={styles.group}>
              <Text kind="label" tone="secondary">
                {text.stats.amongMet[period]}
              </Text>
              {unseenLine(longestUnseen)}
            </View>
          )}
          {metEarlier.length > 0 && (
            <View style={[styles.group, longestUnseen !== null && styles.divided]}>
              <Text kind="label" tone="secondary">
                {text.stats.metEarlier[period]}
              </Text>
              <FirstFew friends={metEarlier} lineOf={unseenLine} />
            </View>
          )}
        </StatsCard>
      )}
      {neverMet.length > 0 && (
        <StatsCard title={text.friends.notMetYet}>
          <FirstFew
            friends={neverMet}
            lineOf={(friend) => <NewFriendLine key={friend.id} friend={friend} />}
          />
        </StatsCard>
      )}
    </>
  );
}

interface FewProps<Friend> {
  friends: readonly Friend[];
  lineOf(friend: Friend): ReactNode;
}

function FirstFew<Friend extends FriendFace>({ friends, lineOf }: FewProps<Friend>): ReactNode {
  const styles = useStyles();
  const text = useText();
  const [shown, setShown] = useState(FIRST_FEW);
  const hidden = friends.length - shown;
  return (
    <View style={styles.group}>
      {friends.slice(0, shown).map(lineOf)}
      {hidden > 0 && (
        <Button label={text.common.showMore(hidden)} onPress={() => setShown(shown + MORE)} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: SPACE.s },
  divided: { paddingTop: SPACE.m, borderTopWidth: 1, borderTopColor: palette.outline },
}));
