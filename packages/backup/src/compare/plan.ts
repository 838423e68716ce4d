import type { Preferences, RestorePlan } from "@meetup/model";
import type { Comparison } from "./compare.ts";
import { pickedSide, type Picks, type WholeMeetup } from "./differences.ts";

export function planRestore(comparison: Comparison, picks: Picks): RestorePlan {
  const friends = [...comparison.friends];
  const purposes = [...comparison.purposes];
  const replaced = [...comparison.rejoined];
  const keptApart: WholeMeetup[] = [];
  const preferences: Partial<Preferences> = {};
  for (const difference of comparison.differences) {
    const side = pickedSide(difference, picks);
    if (side === "diary") continue;
    if (difference.kind === "friend") friends.push(difference[side] ?? difference.diary);
    else if (difference.kind === "purpose") purposes.push(difference.backup);
    else if (difference.kind === "meetup") {
      (side === "both" ? keptApart : replaced).push(difference[side] ?? difference.diary);
    } else if (difference.kind !== "namesake") Object.assign(preferences, difference.backup);
  }

  const meetups = [...comparison.meetups, ...keptApart, ...replaced];
  return {
    records: {
      friends,
      friendMerges: comparison.friendMerges,
      purposes,
      meetups: meetups.map(({ meetup }) => meetup),
      meetupFriends: meetups.flatMap((whole) =>
        whole.friends.map(({ id }) => ({ meetupId: whole.meetup.id, friendId: id })),
      ),
      photos: meetups.flatMap(({ photos }) => photos),
      origins: comparison.originsWith(new Set(keptApart.map(({ meetup }) => meetup.id))),
    },
    replaced: replaced.map(({ meetup }) => meetup),
    preferences,
  };
}
