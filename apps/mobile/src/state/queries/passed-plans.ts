import { isPassedPlan, type DateKey, type MeetupSummary } from "@meetup/model";
import { shallowEqual } from "react-redux";
import { defineRead } from "../cache/define-read";
import { write, type Write } from "../cache/write";
import { useAppSelector, useToday } from "../hooks";

const usePossiblePlansQuery = defineRead(
  ["meetups", "friends", "purposes"],
  (diary, today: DateKey) => diary.meetups.possiblePlans(today),
).use;

/** The plans that ask whether they happened, oldest first. It follows the clock without a new read. */
export function usePassedPlans(): readonly MeetupSummary[] {
  const { data = [] } = usePossiblePlansQuery(useToday(), { isOptional: true });
  return useAppSelector(({ now }) => data.filter((plan) => isPassedPlan(plan, now)), shallowEqual);
}

export const useIsPassedPlan = (meetupId: string): boolean =>
  usePassedPlans().some(({ id }) => id === meetupId);

export const confirmPlan = (id: string): Write =>
  write(["meetups"], (diary) => diary.meetups.confirm(id));
