import type { Candidate, Choices, ImportPlan, Pair } from "@meetup/import";
import { withAnswers } from "./choices";

export const MATCH_GROUPS = ["pairs", "loosePairs", "deleted"] as const;
export type MatchGroup = (typeof MATCH_GROUPS)[number];

/** An entry that the diary seems to have, or once had. */
export type Match = Pair | Candidate;

export function matchesIn({ pairs, deleted }: ImportPlan, group: MatchGroup): readonly Match[] {
  if (group === "deleted") return deleted;
  return pairs.filter(({ sharesAll }) => sharesAll === (group === "pairs"));
}

/** From the choices, so that a tick shows at once, ahead of the plan. */
export const isMatchTicked = ({ pairings, returns }: Choices, match: Match): boolean =>
  "gains" in match
    ? (pairings.get(match.entry.identity) ?? match.isPaired)
    : (returns.get(match.entry.identity) ?? match.isTicked);

export function withMatchTicks(
  group: MatchGroup,
  matches: readonly Match[],
  isTicked: boolean,
): (choices: Choices) => Choices {
  const keys = matches.map(({ entry }) => entry.identity);
  return withAnswers(group === "deleted" ? "returns" : "pairings", keys, isTicked);
}
