import { STATS_PERIODS, type Stats } from "@meetup/model";
import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewInstance } from "react-native";
import { EmptyNote } from "../../components/EmptyNote";
import { Header } from "../../components/Header";
import { Screen } from "../../components/Screen";
import { Segments } from "../../components/Segments";
import { UndoRoom } from "../../components/UndoRoom";
import { isScreenReaderOn } from "../../device/screen-reader";
import { useAppDispatch, useAppSelector, useToday } from "../../state/hooks";
import { useStatsQuery } from "../../state/queries/stats";
import { periodChosen } from "../../state/stats";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import { useAddMeetup } from "../meetups/use-add-meetup";
import { BubblesCard } from "./BubblesCard";
import { LastMetCards } from "./LastMetCards";
import { PeriodBar } from "./PeriodBar";
import { PurposesCard } from "./PurposesCard";
import { TotalCard } from "./TotalCard";
import { useBubbleLayout } from "./use-bubble-layout";
import { usePeriodName } from "./use-period-name";

function NoMeetups({ stats: { period, earliest } }: { stats: Stats }): ReactNode {
  const text = useText();
  const today = useToday();
  const addMeetup = useAddMeetup();
  const name = usePeriodName(period);
  if (period.isPast) return <EmptyNote message={text.stats.past.empty(name)} />;
  return (
    <EmptyNote
      message={text.stats.empty[period.kind]}
      hasFaces={earliest === null}
      action={{ label: text.meetups.add, onPress: () => addMeetup(today) }}
    />
  );
}

/** As in a list, the cards that start out of view are drawn once the page is scrolled. */
function Cards({ stats, areAllWanted }: { stats: Stats; areAllWanted: boolean }): ReactNode {
  const { period, earliest, total, topFriends } = stats;
  const layout = useBubbleLayout(topFriends);
  return (
    <>
      {(earliest !== null || period.isPast) && <PeriodBar shown={period} earliest={earliest} />}
      {total === 0 ? <NoMeetups stats={stats} /> : <TotalCard stats={stats} />}
      {topFriends.length > 0 && <BubblesCard friends={topFriends} layout={layout} />}
      {layout.overflows && !areAllWanted ? (
        <View style={styles.runway} />
      ) : (
        <>
          {total > 0 && <PurposesCard stats={stats} />}
          <LastMetCards stats={stats} />
        </>
      )}
    </>
  );
}

export function StatsScreen(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const choice = useAppSelector((state) => state.statsPeriod);
  const { data: stats } = useStatsQuery(choice);
  const page = useRef<ScrollViewInstance>(null);
  useScrollToTop(page);
  const [areAllWanted, setAreAllWanted] = useState(false);
  // A screen reader can jump to any heading.
  useEffect(() => void isScreenReaderOn().then((isOn) => isOn && setAreAllWanted(true)), []);

  return (
    <Screen header={<Header title={text.common.tabs.Stats} />}>
      <ScrollView
        ref={page}
        onScroll={areAllWanted ? undefined : () => setAreAllWanted(true)}
        contentContainerStyle={styles.page}
      >
        <Segments
          label={text.stats.period}
          options={STATS_PERIODS}
          chosen={choice.kind}
          labelOf={(kind) => text.stats.periods[kind]}
          onChoose={(kind) => dispatch(periodChosen({ kind }))}
        />
        {stats && <Cards stats={stats} areAllWanted={areAllWanted} />}
        <UndoRoom />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    ...READING_COLUMN,
    gap: SPACE.m,
    padding: SPACE.l,
  },
  // A fling carries on over it while the cards are drawn.
  runway: { height: 400 },
});
