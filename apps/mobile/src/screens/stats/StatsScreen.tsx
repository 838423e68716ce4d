import { STATS_PERIODS } from "@meetup/model";
import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from "react-native";
import { EmptyNote } from "../../components/EmptyNote";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { useAppDispatch, useAppSelector, useToday } from "../../state/hooks";
import { useStatsQuery } from "../../state/queries/stats";
import { periodChosen } from "../../state/stats";
import { useText } from "../../text/catalogue";
import { READING_WIDTH, SPACE } from "../../theme/tokens";
import { useAddMeetup } from "../meetups/use-add-meetup";
import { BubblesCard } from "./BubblesCard";
import { LastMetCards } from "./LastMetCards";
import { PurposesCard } from "./PurposesCard";
import { TotalCard } from "./TotalCard";

export function StatsScreen(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const addMeetup = useAddMeetup();
  const period = useAppSelector((state) => state.statsPeriod);
  const today = useToday();
  const { data: stats } = useStatsQuery(period);
  const page = useRef<ScrollViewInstance>(null);
  useScrollToTop(page);

  return (
    <Screen header={<Header title={text.common.tabs.Stats} />}>
      <ScrollView ref={page} contentContainerStyle={styles.page}>
        <Segments
          label={text.stats.period}
          options={STATS_PERIODS}
          chosen={period}
          labelOf={(option) => text.stats.periods[option]}
          onChoose={(option) => dispatch(periodChosen(option))}
        />
        {stats && (
          <View key={stats.period} style={styles.cards}>
            {stats.total === 0 ? (
              <EmptyNote
                message={text.stats.empty[stats.period]}
                hasFaces
                action={{ label: text.meetups.add, onPress: () => addMeetup(today) }}
              />
            ) : (
              <>
                <TotalCard stats={stats} />
                {stats.topFriends.length > 0 && <BubblesCard friends={stats.topFriends} />}
                <PurposesCard purposes={stats.purposes} />
              </>
            )}
            <LastMetCards stats={stats} />
          </View>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    width: "100%",
    maxWidth: READING_WIDTH,
    alignSelf: "center",
    gap: SPACE.m,
    padding: SPACE.l,
  },
  cards: { flexGrow: 1, gap: SPACE.m },
});
