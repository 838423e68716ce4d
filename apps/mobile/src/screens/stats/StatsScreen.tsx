import { STATS_PERIODS, type Stats } from "@meetup/model";
import { useScrollToTop } from "@react-navigation/native";
import { useRef, type ReactNode } from "react";
import { ScrollView, StyleSheet, type ScrollViewInstance } from "react-native";
import { Segments } from "../../components/controls/Segments";
import { EmptyNote } from "../../components/screen/EmptyNote";
import { Header } from "../../components/screen/Header";
import { Screen } from "../../components/screen/Screen";
import { UndoRoom } from "../../components/screen/UndoRoom";
import { useAppDispatch, useAppSelector, useToday } from "../../state/hooks";
import { useStatsQuery } from "../../state/queries/stats";
import { periodChosen } from "../../state/slices/stats";
import { useText } from "../../text/catalogue";
import { READING_COLUMN } from "../../theme/surfaces";
import { SPACE } from "../../theme/tokens";
import { useAddMeetup } from "../meetups/use-add-meetup";
import { BubblesCard } from "./BubblesCard";
import { LastMetCards } from "./LastMetCards";
import { PeriodBar } from "./PeriodBar";
import { PurposesCard } from "./PurposesCard";
import { TotalCard } from "./TotalCard";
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

function Cards({ stats }: { stats: Stats }): ReactNode {
  const { period, earliest, total, topFriends } = stats;
  return (
    <>
      {(earliest !== null || period.isPast) && <PeriodBar shown={period} earliest={earliest} />}
      {total === 0 ? <NoMeetups stats={stats} /> : <TotalCard stats={stats} />}
      {topFriends.length > 0 && <BubblesCard friends={topFriends} />}
      {total > 0 && <PurposesCard stats={stats} />}
      <LastMetCards stats={stats} />
    </>
  );
}

export function StatsScreen(): ReactNode {
  const text = useText();
  const dispatch = useAppDispatch();
  const { kind, month } = useAppSelector((state) => state.statsPeriod);
  const { data: stats } = useStatsQuery({ kind, month });
  const page = useRef<ScrollViewInstance>(null);
  useScrollToTop(page);

  return (
    <Screen header={<Header title={text.common.tabs.Stats} />}>
      <ScrollView ref={page} contentContainerStyle={styles.page}>
        <Segments
          label={text.stats.period}
          options={STATS_PERIODS}
          chosen={month === undefined ? kind : null}
          labelOf={(option) => text.stats.periods[option]}
          onChoose={(option) => dispatch(periodChosen({ kind: option }))}
        />
        {stats && <Cards stats={stats} />}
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
});
