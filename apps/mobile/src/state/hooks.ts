import type { Diary } from "@meetup/diary";
import { dateKeyOf, isPlanned, type DateKey, type WallTime } from "@meetup/model";
import { createContext, use } from "react";
import { useDispatch, useSelector } from "react-redux";
import type { AppDispatch, AppState } from "./store";

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

export const useToday = (): DateKey => useAppSelector((state) => dateKeyOf(state.now));
export const useIsPlanned = (startAt: WallTime): boolean =>
  useAppSelector((state) => isPlanned(startAt, state.now));

export const DiaryContext = createContext<Diary | null>(null);

/** For what must not be cached, such as a draft. Other reads and writes go through the store. */
export function useDiary(): Diary {
  const diary = use(DiaryContext);
  if (!diary) throw new Error("No diary is open");
  return diary;
}
