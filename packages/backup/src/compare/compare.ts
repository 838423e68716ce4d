import {
  indexOrigins,
  type DiaryContents,
  type DiaryHere,
  type Friend,
  type FriendMerge,
  type Origin,
  type Preferences,
  type Purpose,
} from "@meetup/model";
import type { Difference, Picks, Side, WholeMeetup } from "./differences.ts";
import { differ } from "./differing-fields.ts";
import { matchFriends } from "./match-friends.ts";
import { matchMeetups } from "./match-meetups.ts";
import { originsAfter } from "./match-origins.ts";
import { matchPurposes } from "./match-purposes.ts";

/** What a backup adds whatever the user picks, and what there is to pick. */
export interface Comparison {
  friends: Friend[];
  friendMerges: FriendMerge[];
  purposes: Purpose[];
  meetups: WholeMeetup[];
  rejoined: WholeMeetup[];
  differences: Difference[];
  /** What to remember, given the ids of the backup's meetups that are kept beside their pairs. */
  originsWith(keptApart: ReadonlySet<string>): Origin[];
}

/** The groups in which the review offers preferences. */
function groupsOf(preferences: Preferences) {
  const { name, colorIndex, faceIndex, ...settings } = preferences;
  const { reminderEnabled, reminderDelayHours, showsMemories, ...ungrouped } = settings;
  ungrouped satisfies Record<string, never>;
  return {
    character: { name, colorIndex, faceIndex },
    reminders: { reminderEnabled, reminderDelayHours },
    memories: { showsMemories },
  };
}

function comparePreferences(diary: DiaryHere, backup: Preferences): Difference[] {
  const [ours, theirs] = [groupsOf(diary.profile), groupsOf(backup)];
  function compare<Kind extends keyof typeof ours>(kind: Kind, isSet: boolean) {
    const byDefault: Side = isSet ? "diary" : "backup";
    const versions = { diary: ours[kind], backup: theirs[kind] };
    return differ(ours[kind], theirs[kind]) ? [{ kind, key: kind, ...versions, byDefault }] : [];
  }
  const isStandIn = diary.hasStandInProfile;
  // What was set before a stand-in was made went with the lost profile.
  const wasSet = (at: string | null): boolean =>
    at !== null && !(isStandIn && at < diary.profile.createdAt);
  // In an empty diary that still has the default, it has had nothing to show.
  const hasShownMemories = diary.meetups.length > 0 && !isStandIn;
  return [
    ...compare("character", wasSet(diary.characterSetAt)),
    ...compare("reminders", wasSet(diary.remindersSetAt)),
    ...compare("memories", !diary.profile.showsMemories || hasShownMemories),
  ];
}

/** Of the picks, only those for namesakes bear on the result. */
export function compareWithBackup(
  diary: DiaryHere,
  backup: DiaryContents,
  picks: Picks,
): Comparison {
  const origins = indexOrigins([...backup.origins, ...diary.origins]);
  const friends = matchFriends(diary, backup, picks, origins);
  const purposes = matchPurposes(diary.purposes, backup.purposes, origins);
  const meetups = matchMeetups(diary, backup, friends, purposes, origins);

  function originsWith(keptApart: ReadonlySet<string>): Origin[] {
    const idsHere = new Map(meetups.idsHere);
    for (const id of keptApart) idsHere.set(id, id);
    for (const [id, here] of [...friends.resolved, ...purposes.resolved]) idsHere.set(id, here.id);
    return originsAfter(diary, backup, origins, idsHere);
  }

  return {
    originsWith,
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
