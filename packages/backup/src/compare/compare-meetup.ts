import { OTHER_PURPOSE_ID } from "@meetup/model";
import { fillMeetupGaps, isAsRepairLeftIt } from "./after-repair.ts";
import { offerVersions, withPurpose, type Difference, type WholeMeetup } from "./differences.ts";
import { differ } from "./differing-fields.ts";

/** Why the diary's version may lack something without the user having taken it off. */
export interface Circumstances {
  /** The ids of the friends and purposes that the restore brings back. */
  returning: ReadonlySet<string>;
  wasRepaired: boolean;
}

function meetupsDiffer(a: WholeMeetup, b: WholeMeetup): boolean {
  return (
    differ(a.meetup, b.meetup) ||
    a.friends.length !== b.friends.length ||
    a.friends.some((friend) => !b.friends.includes(friend)) ||
    a.photos.length !== b.photos.length ||
    a.photos.some(({ id }, place) => id !== b.photos[place]?.id)
  );
}

/** Compares two versions of one meetup. "rejoined" means that the backup's is taken unasked. */
export function compareMeetup(
  ours: WholeMeetup,
  theirs: WholeMeetup,
  { returning, wasRepaired }: Circumstances,
): "same" | "rejoined" | Extract<Difference, { kind: "meetup" }> {
  if (!meetupsDiffer(ours, theirs)) return "same";

  const missing = theirs.friends.filter((friend) => !ours.friends.includes(friend));
  const lostPurpose = ours.purpose.id === OTHER_PURPOSE_ID && returning.has(theirs.purpose.id);
  const rejoined = withPurpose(
    { ...ours, friends: [...ours.friends, ...missing] },
    lostPurpose ? theirs.purpose : ours.purpose,
  );
  const lacksOnlyDeleted =
    ours.meetup.updatedAt === theirs.meetup.updatedAt &&
    missing.every(({ id }) => returning.has(id)) &&
    !meetupsDiffer(rejoined, theirs);
  if (lacksOnlyDeleted) return "rejoined";

  const filled = wasRepaired ? fillMeetupGaps(ours, theirs) : ours;
  return {
    kind: "meetup",
    key: `meetup ${ours.meetup.id} ${ours.meetup.updatedAt}`,
    ...offerVersions(meetupsDiffer, {
      diary: ours,
      backup: theirs,
      preferred: isAsRepairLeftIt(ours, theirs) ? filled : ours,
      alternatives: [rejoined, filled],
    }),
  };
}
