import { monthKeyOf, type MeetupFilter, type MeetupSummary, type MonthKey } from "@meetup/model";
import type { ReactElement, ReactNode } from "react";
import { RowList } from "../../../components/RowList";
import { Text } from "../../../components/Text";
import { useMeetupPages } from "../../../state/queries/meetups";
import { useFormats } from "../../../text/formats";
import { themedStyles } from "../../../theme/theme";
import { SPACE } from "../../../theme/tokens";
import { MeetupRow } from "./MeetupRow";

type Item = MeetupSummary | MonthKey;

function withMonthHeadings(meetups: readonly MeetupSummary[]): Item[] {
  return meetups.flatMap((meetup, index) => {
    const month = monthKeyOf(meetup.startAt);
    return meetups[index - 1]?.startAt.startsWith(month) ? [meetup] : [month, meetup];
  });
}

function MonthHeading({ month }: { month: MonthKey }): ReactNode {
  const styles = useStyles();
  return (
    <Text role="heading" aria-level={2} kind="label" tone="secondary" style={styles.month}>
      {useFormats().monthTitle(month)}
    </Text>
  );
}

interface Props {
  filter: MeetupFilter;
  whenEmpty?: ReactNode;
  /** Drawn at once, without waiting for the rows. */
  header?: ReactElement;
  onScroll?(offset: number): void;
}

/** Meetups grouped by month, read a page at a time. */
export function MeetupList({ filter, whenEmpty, header, onScroll }: Props): ReactNode {
  const { meetups, readMore } = useMeetupPages(filter);
  const items = withMonthHeadings(meetups ?? []);
  if (items.length === 0 && !header) return meetups && whenEmpty;
  return (
    <RowList
      items={items}
      startsOverOn={`${filter.order} ${filter.search}`}
      keyOf={(item) => (typeof item === "string" ? item : item.id)}
      renderItem={(item) =>
        typeof item === "string" ? <MonthHeading month={item} /> : <MeetupRow meetup={item} />
      }
      header={header}
      onScroll={onScroll}
      onNearEnd={readMore}
    />
  );
}

const useStyles = themedStyles(() => ({
  month: { paddingHorizontal: SPACE.l, paddingTop: SPACE.l, paddingBottom: SPACE.xs },
}));
