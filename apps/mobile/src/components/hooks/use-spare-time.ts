import { use, useEffect, useEffectEvent } from "react";
import { inSpareTime } from "../../device/lifecycle/spare-time";
import { InFrontContext } from "../controls/in-front";

/** Prepares for a likely next tap in a pause, unless the user has left this screen by then. */
export function useSpareTime(prepare: () => void, isLikely = true): void {
  const isInFront = use(InFrontContext);
  const work = useEffectEvent(() => isInFront() && prepare());
  useEffect(() => (isLikely ? inSpareTime(() => work()) : undefined), [isLikely]);
}
