import {
  MOST_UNFOLDED_PLANS,
  wordsToMark,
  type MeetupSummary,
  type MonthKey,
  type Plans,
} from "@meetup/model";
import { useState, type ReactNode } from "react";
import type { Stretch } from "../../../state/queries/meetup-pages";
import { usePassedPlans } from "../../../state/queries/passed-plans";
import { PassedPlanCard } from "../passed/PassedPlanCard";
import { ComingUp } from "./ComingUp";
import { rowsOf, withMonthHeadings } from "./items";
import { MeetupItems } from "./MeetupItems";
import { MemoryCard } from "./MemoryCard";
import { MonthJump } from "./MonthJump";
import { NoMatch } from "./NoMatch";
import type { Browsing } from "./use-browsing";

interface Props extends Browsing {
  stretch: Stretch;
  plans: Plans;
  memory: MeetupSummary | null;
}

/** The list of the Meetups tab: a passed plan, "Coming up", a memory, and months to jump from. */
export function WholeList(props: Props): ReactNode {
  const { stretch, plans, memory, readAbove, readBelow, onJump, onShowPlans } = props;
  const { filter, jump } = stretch.start;
  const { order, search = "" } = filter;
  const [pressedMonth, setPressedMonth] = useState<MonthKey | null>(null);
  const [foldTaps, setFoldTaps] = useState(0);
  const passedPlan = usePassedPlans().at(-1);
  const words = wordsToMark(search);

  const hasHead = search === "" && stretch.reachesTop;
  const hasFold = hasHead && order === "newest" && plans.count > MOST_UNFOLDED_PLANS;
  const isOpen = stretch.plans.length > 0;
  const rows = rowsOf(stretch);
  // This month's heading stays with its past meetups, if it has any.
  const planRows = withMonthHeadings(stretch.plans).filter((item) => item !== rows[0]);

  function togglePlans(): void {
    onShowPlans(!isOpen);
    setFoldTaps(foldTaps + 1);
  }

  const items = [
    ...(hasHead && passedPlan
      ? [<PassedPlanCard key="passed" meetup={passedPlan} headsList />]
      : []),
    ...(hasFold
      ? [<ComingUp key="plans" plans={plans} isOpen={isOpen} onPress={togglePlans} />, ...planRows]
      : []),
    ...(hasHead && memory ? [<MemoryCard key="memory" meetup={memory} />] : []),
    ...rows,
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
        keepsPlace
        startsOverOn={`${order} ${foldTaps} ${search}`}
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
