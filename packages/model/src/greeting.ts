import { addDays, dateKeyOf, type WallSpan, type WallTime } from "./wall-time.ts";

export type Greeting = "first" | "quiet" | "nice" | "social" | "busy";

export interface Activity {
  recentCount: number;
  metBefore: boolean;
}

/** Today and the 29 days before it, up to now. */
export function recentSpan(now: WallTime): WallSpan {
  return { from: `${addDays(dateKeyOf(now), -29)}T00:00`, to: now };
}

export function greetingFor({ recentCount, metBefore }: Activity): Greeting {
  if (recentCount >= 8) return "busy";
  if (recentCount >= 4) return "social";
  if (recentCount >= 1) return "nice";
  return metBefore ? "quiet" : "first";
}
