import type { DiaryContents } from "../contents.ts";
import type { Friend, FriendMerge } from "../records/friend.ts";
import type { Profile } from "../records/profile.ts";
import type { Purpose } from "../records/purpose.ts";
import { differ, type Difference, type Picks, type Side, type WholeMeetup } from "./differences.ts";
import { matchFriends } from "./match-friends.ts";
import { matchMeetups } from "./match-meetups.ts";
import { matchPurposes } from "./match-purposes.ts";

/** The diary that is restored into, with what its user has set on this device. */
export interface DiaryHere extends DiaryContents {
  hasSetCharacter: boolean;
  hasSetReminders: boolean;
}

/** What a backup adds whatever the user picks, and what there is to pick. */
export interface Comparison {
  friends: Friend[];
  friendMerges: FriendMerge[];
  purposes: Purpose[];
  meetups: WholeMeetup[];
  rejoined: WholeMeetup[];
  differences: Difference[];
}

const characterOf = ({ name, colorIndex, faceIndex }: Profile) => ({ name, colorIndex, faceIndex });
const remindersOf = ({ reminderEnabled, reminderDelayHours }: Profile) => ({
  reminderEnabled,
  reminderDelayHours,
});
const memoriesOf = ({ showsMemories }: Profile) => ({ showsMemories });

function comparePreferences(diary: DiaryHere, theirs: Profile): Difference[] {
  const ours = diary.profile;
  function versions<Part extends object>(partOf: (profile: Profile) => Part, isSet: boolean) {
    const byDefault: Side = isSet ? "diary" : "backup";
    return { diary: partOf(ours), backup: partOf(theirs), byDefault };
  }
  const differences: Difference[] = [];
  if (differ(ours, theirs, ["name", "colorIndex", "faceIndex"])) {
    const character = versions(characterOf, diary.hasSetCharacter);
    differences.push({ kind: "character", key: "character", ...character });
  }
  if (differ(ours, theirs, ["reminderEnabled", "reminderDelayHours"])) {
    const reminders = versions(remindersOf, diary.hasSetReminders);
    differences.push({ kind: "reminders", key: "reminders", ...reminders });
  }
  if (ours.showsMemories !== theirs.showsMemories) {
    // In an empty diary that still has the default, it has had nothing to show.
    const memories = versions(memoriesOf, !ours.showsMemories || diary.meetups.length > 0);
    differences.push({ kind: "memories", key: "memories", ...memories });
  }
  return differences;
}

/** Of the picks, only those for namesakes bear on the result. */
export function compareWithBackup(
  diary: DiaryHere,
  backup: DiaryContents,
  picks: Picks,
): Comparison {
  const friends = matchFriends(diary, backup, picks);
  const purposes = matchPurposes(diary.purposes, backup.purposes);
  const meetups = matchMeetups(diary, backup, friends, purposes);
  return {
    friends: friends.added,
    friendMerges: friends.merges,
    purposes: purposes.added,
    meetups: meetups.added,
    rejoined: meetups.rejoined,
    differences: [
      ...comparePreferences(diary, backup.profile),
      ...friends.differences,
      ...purposes.differences,
      ...meetups.differences,
    ],
  };
}
