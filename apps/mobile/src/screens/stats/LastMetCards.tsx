import { dateKeyOf, type MetFriend, type Stats } from "@meetup/model";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Text } from "../../components/controls/Text";
import { SomeOf } from "../../components/lists/SomeOf";
import { useText } from "../../text/catalogue";
import { useFormats } from "../../text/formats";
import { themedStyles } from "../../theme/theme";
import { SPACE } from "../../theme/tokens";
import { MetFriendLine, NewFriendLine } from "./FriendLine";
import { StatsCard } from "./StatsCard";
import { usePeriodName } from "./use-period-name";

const FIRST_FEW = 3;
/** Everyone who is tied shows at once, short of a wedding. */
const MOST_TIED = 20;

/** Who was met last, who was met longest ago, and who never. A past period stops at its last day. */
export function LastMetCards({ stats }: { stats: Stats }): ReactNode {
  const styles = useStyles();
  const text = useText();
  const { period, span, mostRecent, longestUnseen, unseenLonger, neverMet } = stats;
  const name = usePeriodName(period);
  const { shortDate } = useFormats();
  const asOf = period.isPast && (
    <Text kind="small" tone="secondary">
      {text.stats.past.asOf(shortDate(span.to))}
    </Text>
  );

  const linesOf = (
    friends: readonly MetFriend[],
    atFirst: number,
    wordDays: (days: number) => string,
  ): ReactNode => (
    <SomeOf items={friends} atFirst={atFirst}>
      {(friend, index) => (
        <MetFriendLine key={index} friend={friend} asOf={dateKeyOf(span.to)} wordDays={wordDays} />
      )}
    </SomeOf>
  );

  return (
    <>
      {mostRecent.length > 0 && (
        <StatsCard title={text.stats.mostRecent} aside={asOf}>
          {linesOf(
            mostRecent,
            MOST_TIED,
            period.isPast ? text.stats.past.daysBefore : text.stats.daysAgo,
          )}
        </StatsCard>
      )}
      {longestUnseen.length + unseenLonger.length > 0 && (
        <StatsCard title={text.stats.longestUnseen} aside={asOf}>
          {unseenLonger.length > 0 && (
            <View style={styles.group}>
              <Text kind="label" tone="secondary">
                {period.isPast
                  ? text.stats.past.metEarlier(name)
                  : text.stats.metEarlier[period.kind]}
              </Text>
              {linesOf(unseenLonger, FIRST_FEW, text.stats.days)}
            </View>
          )}
          {longestUnseen.length > 0 && (
            <View style={[styles.group, unseenLonger.length > 0 && styles.divided]}>
              <Text kind="label" tone="secondary">
                {period.isPast ? text.stats.past.amongMet(name) : text.stats.amongMet[period.kind]}
              </Text>
              {linesOf(longestUnseen, MOST_TIED, text.stats.days)}
            </View>
          )}
        </StatsCard>
      )}
      {neverMet.length > 0 && (
        <StatsCard title={text.friends.notMetYet}>
          <SomeOf items={neverMet} atFirst={FIRST_FEW}>
            {(friend) => <NewFriendLine key={friend.id} friend={friend} />}
          </SomeOf>
        </StatsCard>
      )}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  group: { gap: SPACE.s },
  divided: { paddingTop: SPACE.m, borderTopWidth: 1, borderTopColor: palette.outline },
}));
