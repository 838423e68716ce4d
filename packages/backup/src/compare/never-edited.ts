// A friend who was never edited takes from the backup what the user has not chosen here.

import type { DiaryRecords, Friend } from "@meetup/model";

const fillDetails = (ours: Friend, theirs: Friend): Pick<Friend, "note" | "birthday"> => ({
  note: ours.note || theirs.note,
  birthday: ours.birthday ?? theirs.birthday,
});

// An import stamps its friends and meetups within milliseconds of each other.
const secondOf = ({ createdAt }: { createdAt: string }): string => createdAt.slice(0, 19);

export function createDetailFiller({
  origins,
  meetups,
}: DiaryRecords): (ours: Friend, theirs: Friend) => Friend {
  const cameIn = new Set(origins.flatMap(({ recordId, friendIds }) => (friendIds ? recordId : [])));
  const importTimes = new Set(meetups.filter(({ id }) => cameIn.has(id)).map(secondOf));
  return (ours, theirs) => {
    if (ours.updatedAt !== ours.createdAt) return ours;
    // The import picked their character, too.
    if (importTimes.has(secondOf(ours)))
      return { ...theirs, ...fillDetails(ours, theirs), name: ours.name };
    return { ...ours, ...fillDetails(ours, theirs) };
  };
}
