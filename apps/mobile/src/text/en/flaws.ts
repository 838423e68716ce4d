import type { Flaw } from "@meetup/backup";
import { figure, plural } from "./grammar";

function subjectOf({ kind, name }: Flaw, date: string | null): string {
  const quoted = name === "" ? "" : ` “${name}”`;
  const meetup = `meetup${quoted}${date === null ? "" : ` of ${date}`}`;
  const isKnown = name !== "" || date !== null;
  const subjects: Record<Flaw["kind"], string> = {
    profile: "Your character and settings",
    friends: isKnown ? `The friend${quoted}` : "A friend",
    friendMerges: "A merge of two friends",
    purposes: isKnown ? `The purpose${quoted}` : "A purpose",
    meetups: isKnown ? `The ${meetup}` : "A meetup",
    meetupFriends: isKnown ? `A friend at the ${meetup}` : "A friend at a lost meetup",
    photos: isKnown ? `A photo from the ${meetup}` : "A photo from a lost meetup",
  };
  return subjects[kind];
}

const FATES: Record<Flaw["fate"], string> = {
  repaired: "repaired",
  leftOut: "left out",
  missing: "missing",
  damaged: "damaged",
};

/** What a backup could not carry as it was. */
export const flaws = {
  counts: {
    missing: (count: number): string =>
      plural(
        count,
        "1 photo is missing from this device or unreadable, so it isn't in the backup.",
        `${figure(count)} photos are missing from this device or unreadable, so they aren't in the backup.`,
      ),
    damaged: (count: number): string =>
      plural(
        count,
        "1 photo is damaged, and is in the backup as it is.",
        `${figure(count)} photos are damaged, and are in the backup as they are.`,
      ),
    repaired: (count: number): string =>
      plural(count, "1 record had to be repaired.", `${figure(count)} records had to be repaired.`),
    leftOut: (count: number): string =>
      plural(
        count,
        "1 record is beyond repair, and is left out.",
        `${figure(count)} records are beyond repair, and are left out.`,
      ),
  },
  keepEarlier: "Keep your earlier backups: restoring one can bring these back.",
  named: (flaw: Flaw, date: string | null): string =>
    `${subjectOf(flaw, date)}: ${FATES[flaw.fate]}`,
};
