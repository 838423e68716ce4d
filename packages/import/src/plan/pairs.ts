// Which entries are meetups that the diary has.

import { groupBy, pairMeetups, timeOfDayOf, type KnownMeetup } from "@meetup/model";
import { USUAL_TIME } from "../entry.ts";
import type { ImportFile } from "./collect.ts";
import type { DiaryFacts } from "./facts.ts";
import { gainsOfPair, gainsSince, type Gains } from "./gains.ts";
import type { Choices } from "./people.ts";
import type { PlannedMeetup } from "./planned-meetup.ts";

/** An entry that is one of the diary's meetups. */
export interface Match extends PlannedMeetup {
  gains: Gains;
}

/** An entry that is probably one. */
export interface Pair extends Match {
  /** Those that share only some friends start apart. */
  sharesAll: boolean;
  isPaired: boolean;
  /** Of the diary's meetup. */
  inDiary: { names: string[]; purposeLabel: string };
}

interface Sorted {
  added: PlannedMeetup[];
  /** They came in before. */
  repeats: Match[];
  /** Those that are kept apart are also among the added. */
  pairs: Pair[];
}

export function createMeetupSorter(
  { kind }: ImportFile,
  diary: DiaryFacts,
): (incoming: readonly PlannedMeetup[], pairings: Choices["pairings"]) => Sorted {
  const originsOf = groupBy(diary.origins.all, ({ recordId }) => recordId);
  /** Whether its time is Daylio's or the stand-in, and it has not been edited since. */
  const hasRoughTime = ({ id, startAt, createdAt, updatedAt }: KnownMeetup): boolean =>
    originsOf.get(id)?.some(({ roughAsOf }) => roughAsOf === updatedAt) ??
    (timeOfDayOf(startAt) === USUAL_TIME && updatedAt <= createdAt);
  const names = new Map(diary.friends.map(({ id, name }) => [id, name]));
  const describe = ({ friendIds, purposeId }: KnownMeetup): Pair["inDiary"] => ({
    names: friendIds.flatMap((id) => names.get(id) ?? []),
    purposeLabel: diary.purposes.find(({ id }) => id === purposeId)?.label ?? "",
  });

  return (incoming, pairings) => {
    const free = new Set(diary.meetups);
    const strangers: PlannedMeetup[] = [];
    const repeats: Match[] = [];
    for (const planned of incoming) {
      const { earlier } = planned;
      if (earlier?.meetup) {
        const { meetup } = earlier;
        repeats.push({
          ...planned,
          gains: gainsSince(earlier, meetup, planned, hasRoughTime(meetup)),
        });
        free.delete(meetup);
      } else strangers.push(planned);
    }
    if (free.size === 0) return { added: strangers, repeats, pairs: [] };

    const likenesses = strangers.map((planned) => {
      const { entry, friends, purpose } = planned;
      const { startAt, place, memo } = entry;
      const friendIds = friends.map(({ identity }) => identity);
      return { startAt, place, memo, friendIds, purposeId: purpose.id ?? purpose.label, planned };
    });
    const pairs = new Map<PlannedMeetup, Pair>();
    for (const friends of ["all", "some"] as const) {
      const unpaired = likenesses.filter(({ planned }) => !pairs.has(planned));
      for (const [{ planned }, meetup] of pairMeetups(unpaired, [...free], { friends })) {
        const { identity, hasExactTime } = planned.entry;
        const offersTime = kind === "calendar" && hasExactTime;
        const gains = gainsOfPair(meetup, planned, { isRough: hasRoughTime(meetup), offersTime });
        if (!gains) continue;
        const sharesAll = friends === "all";
        pairs.set(planned, {
          ...planned,
          gains,
          sharesAll,
          isPaired: pairings.get(identity) ?? sharesAll,
          inDiary: describe(meetup),
        });
        free.delete(meetup);
      }
    }
    const added = strangers.filter((planned) => !pairs.get(planned)?.isPaired);
    return { added, repeats, pairs: [...pairs.values()] };
  };
}
