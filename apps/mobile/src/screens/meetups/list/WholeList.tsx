import {
  isPlanned,
  MOST_UNFOLDED_PLANS,
  wordsToMark,
  type MeetupSummary,
  type MonthKey,
  type Plans,
} from "@meetup/model";
import { useState, type ReactNode } from "react";
import { useAppSelector } from "../../../state/hooks";
import type { MeetupPages, Stretch } from "../../../state/queries/meetup-pages";
import { usePassedPlans } from "../../../state/queries/passed-plans";
import { PassedPlanCard } from "../passed/PassedPlanCard";
import { ComingUp } from "./ComingUp";
import { indexAfter, withMonthHeadings } from "./items";
import { MeetupItems } from "./MeetupItems";
import { MemoryCard } from "./MemoryCard";
import { MonthJump } from "./MonthJump";
import { NoMatch } from "./NoMatch";

interface Props extends MeetupPages {
  stretch: Stretch;
  plans: Plans;
  memory: MeetupSummary | null;
  onJump(month: MonthKey): void;
}

/** The list of the Meetups tab: a passed plan, "Coming up", a memory, and months to jump from. */
export function WholeList(props: Props): ReactNode {
  const { stretch, plans, memory, readAbove, readBelow, onJump } = props;
  const { filter, jump } = stretch.start;
  const { order, search = "" } = filter;
  const [pressedMonth, setPressedMonth] = useState<MonthKey | null>(null);
  const showsPlans = useAppSelector(({ browsing }) => browsing.showsPlans);
  const passedPlan = usePassedPlans().at(-1);
  const words = wordsToMark(search);

  const hasHead = search === "" && stretch.reachesTop;
  const hasFold = hasHead && order === "newest" && plans.count > MOST_UNFOLDED_PLANS;
  const rows = withMonthHeadings(stretch);
  // Unfolded plans follow their own line, and the memory follows them.
  const afterPlans = useAppSelector(({ now }) =>
    hasFold ? indexAfter(rows, (meetup) => isPlanned(meetup.startAt, now)) : 0,
  );
  const items = [
    ...(hasHead && passedPlan
      ? [<PassedPlanCard key="passed" meetup={passedPlan} headsList />]
      : []),
    ...(hasFold ? [<ComingUp key="plans" plans={plans} isOpen={showsPlans} />] : []),
    ...rows.slice(0, afterPlans),
    ...(hasHead && memory ? [<MemoryCard key="memory" meetup={memory} />] : []),
    ...rows.slice(afterPlans),
  ];
  if (items.length === 0) return search !== "" && <NoMatch search={search} />;

  function choose(month: MonthKey): void {
    setPressedMonth(null);
    onJump(month);
  }

  return (
    <>
      <MeetupItems
        key={jump?.serial}
        items={items}
        words={words.length > 0 ? words : undefined}
        opensAt={jump && Math.max(0, items.indexOf(jump.month))}
        startsOverOn={`${order} ${search}`}
        onPressMonth={setPressedMonth}
        onNearStart={readAbove}
        onNearEnd={readBelow}
      />
      {pressedMonth !== null && (
        <MonthJump
          search={search}
          month={pressedMonth}
          onChoose={choose}
          onClose={() => setPressedMonth(null)}
        />
      )}
    </>
  );
}
