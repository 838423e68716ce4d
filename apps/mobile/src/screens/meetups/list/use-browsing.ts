import type { ListOrder, MonthKey } from "@meetup/model";
import { useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../../state/hooks";
import { useMeetupPages, type Jump, type MeetupPages } from "../../../state/queries/meetup-pages";
import { setFarFromToday, showPlans } from "../../../state/slices/browsing";

export interface Browsing extends MeetupPages {
  onJump(month: MonthKey): void;
  onShowPlans(shows: boolean): void;
}

/** The pages of the Meetups tab. A jump lasts until the list is another, or its tab or "Coming up" is tapped. */
export function useBrowsing(order: ListOrder, search: string): Browsing {
  const dispatch = useAppDispatch();
  const fold = useAppSelector(({ browsing }) => (browsing.showsPlans ? "open" : "closed"));
  const list = `${order} ${search}`;
  const [place, setPlace] = useState<{ list: string; jump?: Jump }>({ list });
  if (place.list !== list) setPlace({ list });
  const { jump } = place;
  const endJump = (): void => setPlace((before) => ({ list: before.list }));
  useScrollToTop(useRef({ scrollToTop: endJump }));
  const isFar = jump !== undefined || order !== "newest";
  useEffect(() => void dispatch(setFarFromToday(isFar)), [dispatch, isFar]);

  const canFold = order === "newest" && search === "";
  const pages = useMeetupPages({ filter: { order, search }, jump }, canFold ? fold : undefined);

  return {
    ...pages,
    onJump: (month) => setPlace({ list, jump: { month, serial: (jump?.serial ?? 0) + 1 } }),
    onShowPlans: (shows) => {
      dispatch(showPlans(shows));
      endJump();
    },
  };
}
