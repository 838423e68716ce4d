import { PAGE_SIZE, type Diary } from "@meetup/diary";
import {
  cursorAtMonth,
  fromUtcDate,
  LAST_MONTH,
  MOST_UNFOLDED_PLANS,
  otherOrder,
  spanOfMonths,
  toUtcDate,
  type ListOrder,
  type MeetupFilter,
  type MeetupSummary,
  type MonthKey,
  type WallTime,
} from "@meetup/model";
import { useState } from "react";
import { BRIEFLY, defineRead } from "../cache/define-read";

/** Its serial tells a second jump to the same month from the first. */
export interface Jump {
  month: MonthKey;
  serial: number;
}

/** Which list it is, and where it was opened if not at its top. */
interface Start {
  filter: MeetupFilter;
  jump?: Jump;
}

/** "Coming up", in a list that has it. */
type Fold = "open" | "closed";

interface Ask {
  start: Start;
  fold: Fold | undefined;
  /** How many rows to have on each side of the start. */
  above: number;
  below: number;
}

/** Both sides run away from the start. */
export interface Stretch {
  start: Start;
  above: MeetupSummary[];
  below: MeetupSummary[];
  reachesTop: boolean;
  /** What shows under "Coming up", the nearest first. */
  plans: MeetupSummary[];
}

const MINUTE = 60_000;

/** None while there are too few to fold, as those stay among the rows. */
async function readFoldedPlans({ meetups }: Diary, now: WallTime): Promise<MeetupSummary[]> {
  const count = (await meetups.plans(now))?.count ?? 0;
  if (count <= MOST_UNFOLDED_PLANS) return [];
  const from = fromUtcDate(new Date(toUtcDate(now).getTime() + MINUTE));
  const { to } = spanOfMonths(LAST_MONTH, LAST_MONTH);
  return meetups.list({ order: "oldest", span: { from, to } }, null, count);
}

/** Scrolling adds a page to a side; after a change each side is read whole, in one query. */
const useStretch = defineRead<Stretch, Ask>(
  ["meetups", "friends", "purposes", "clock"],
  async (diary, ask, now, cached) => {
    const { start, fold } = ask;
    const { filter, jump } = start;
    const known =
      cached({ ...ask, below: ask.below - PAGE_SIZE }) ??
      cached({ ...ask, above: ask.above - PAGE_SIZE });

    async function readSide(side: "above" | "below", order: ListOrder): Promise<MeetupSummary[]> {
      const rows = known?.[side] ?? [];
      if (rows.length === ask[side]) return rows;
      const rest = await diary.meetups.list(
        { ...filter, order, foldsPlansAt: fold && now },
        rows.at(-1) ?? (jump ? cursorAtMonth(jump.month, filter.order) : null),
        ask[side] - rows.length,
      );
      return [...rows, ...rest];
    }

    const above = await readSide("above", otherOrder(filter.order));
    const below = await readSide("below", filter.order);
    const isJumpToPlans = jump && !below[0]?.startAt.startsWith(jump.month) && above.length === 0;
    const plans =
      fold === "open" || (fold && isJumpToPlans) ? await readFoldedPlans(diary, now) : [];
    return { start, above, below, plans, reachesTop: !jump || above.length < ask.above };
  },
  BRIEFLY,
).use;

export interface MeetupPages {
  /** It stays while another filter or jump is read. */
  stretch: Stretch | undefined;
  /** Undefined at that end of the list, and while a page is being read. */
  readAbove: (() => void) | undefined;
  readBelow: (() => void) | undefined;
}

export function useMeetupPages(start: Start, fold?: Fold): MeetupPages {
  const key = JSON.stringify(start);
  const first = { key, above: start.jump ? PAGE_SIZE : 0, below: PAGE_SIZE };
  const [wanted, setWanted] = useState(first);
  if (wanted.key !== key) setWanted(first);
  const { above, below } = wanted;
  const { data, currentData } = useStretch({ start, fold, above, below });
  const readAbove = (): void => setWanted({ key, above: above + PAGE_SIZE, below });
  const readBelow = (): void => setWanted({ key, above, below: below + PAGE_SIZE });
  return {
    stretch: data,
    readAbove: currentData?.reachesTop === false ? readAbove : undefined,
    readBelow: currentData?.below.length === below ? readBelow : undefined,
  };
}
