import { monthKeyOf, type ListOrder, type MonthKey } from "@meetup/model";
import { useScrollToTop } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useAppDispatch, useAppSelector, useToday } from "../../../state/hooks";
import { useMeetupPages, type Jump, type MeetupPages } from "../../../state/queries/meetup-pages";
import { showPlans } from "../../../state/slices/browsing";

/** The pages of the Meetups tab. A jump lasts until the list is another, or its tab is tapped again. */
export function useBrowsing(
  order: ListOrder,
  search: string,
): MeetupPages & { onJump(month: MonthKey): void } {
  const dispatch = useAppDispatch();
  const thisMonth = monthKeyOf(useToday());
  const showsPlans = useAppSelector(({ browsing }) => browsing.showsPlans);
  const list = `${order} ${search}`;
  const [place, setPlace] = useState<{ list: string; jump?: Jump }>({ list });
  if (place.list !== list) setPlace({ list });
  const { jump } = place;
  useScrollToTop(useRef({ scrollToTop: () => setPlace((before) => ({ list: before.list })) }));

  const canFold = order === "newest" && search === "";
  const pages = useMeetupPages({ filter: { order, search }, jump }, canFold && !showsPlans);

  function onJump(month: MonthKey): void {
    if (canFold && month > thisMonth) dispatch(showPlans(true));
    setPlace({ list, jump: { month, serial: (jump?.serial ?? 0) + 1 } });
  }

  return { ...pages, onJump };
}
