import type { BackupProblem, BackupReport, RecordPlace, RestoreSummary } from "@meetup/diary";
import { PHOTO_LIMIT } from "@meetup/model";
import { countOf } from "./common";

export interface Explanation {
  title: string;
  lines: string[];
}

export const backupText = {
  section: "Backup",
  backUp: "Back up diary",
  lastBackup: "Last backup",
  never: "No backup yet",
  madeAt: (date: string, time: string): string => `${date}, ${time}`,
  restoreFrom: "Restore from backup",
  note: "A backup is one file with your whole diary and its photos. Restoring adds what is missing, and overwrites nothing.",
  restore: "Restore",
  jobs: { backUp: "Backing up…", check: "Checking the backup…", restore: "Restoring…" },
  keepOpen: "Keep the app open until it's done.",
  reviewTitle: (date: string): string => `Backup of ${date}`,
  deleteSetAside: "Delete the diary set aside",
  setAsideNote:
    "A diary that couldn't be opened is still on this device. Deleting all data leaves it there.",
  deleteSetAsideQuestion: {
    title: "Delete the diary set aside?",
    message: "It is deleted for good, with its photos. The diary you use now is not affected.",
    confirmLabel: "Delete",
  },
} as const;

function listOf(items: readonly string[]): string {
  return items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;
}

const sentenceIf = (count: number, one: string, many: string): string[] =>
  count === 0 ? [] : [countOf(count, one, many)];

export function backedUpText({
  friends,
  meetups,
  photos,
  missingPhotos,
}: BackupReport): Explanation {
  const held = [countOf(meetups, "meetup"), countOf(friends, "friend"), countOf(photos, "photo")];
  return {
    title: "Backup saved",
    lines: [
      `It holds ${listOf(held)}. Keep a copy away from this device.`,
      ...sentenceIf(
        missingPhotos,
        "photo is missing from this device, so it isn't in the backup.",
        "photos are missing from this device, so they aren't in the backup.",
      ),
    ],
  };
}

export function summaryLines(summary: RestoreSummary, tense: "will" | "did"): string[] {
  const counts = [
    ...sentenceIf(summary.meetups, "meetup", "meetups"),
    ...sentenceIf(summary.friends, "friend", "friends"),
    ...sentenceIf(summary.photos, "photo", "photos"),
    ...sentenceIf(summary.purposes, "purpose", "purposes"),
  ];
  const [add, bringBack] = tense === "will" ? ["Adds", "Brings back"] : ["Added", "Brought back"];
  const mended = [
    ...sentenceIf(summary.refilledPhotos, "missing photo", "missing photos"),
    ...(summary.takesProfile ? ["your character and settings"] : []),
  ];
  const changes = [
    ...(counts.length > 0 ? [`${add} ${listOf(counts)}.`] : []),
    ...(mended.length > 0 ? [`${bringBack} ${listOf(mended)}.`] : []),
  ];
  return [
    ...(changes.length > 0 ? changes : ["There is nothing to add: your diary has it all."]),
    ...sentenceIf(
      summary.photosWithoutFile,
      "photo has no file in the backup, and shows as a placeholder.",
      "photos have no file in the backup, and show as placeholders.",
    ),
    ...sentenceIf(
      summary.differing,
      "record differs from the backup, and stays as it is on this device.",
      "records differ from the backup, and stay as they are on this device.",
    ),
  ];
}

export const restoredText = (summary: RestoreSummary): Explanation => ({
  title: "Diary restored",
  lines: summaryLines(summary, "did"),
});

export const backupFailedText: Explanation = {
  title: "Couldn't back up",
  lines: ["No backup was made. Check that there is free space, or choose another place."],
};

const KINDS: Record<RecordPlace["kind"], string> = {
  profile: "Profile",
  friends: "Friend",
  purposes: "Purpose",
  meetups: "Meetup",
  meetupFriends: "Meetup-friend link",
  photos: "Photo",
};

function recordName({ kind, position, title }: RecordPlace): string {
  const name = kind === "profile" ? KINDS[kind] : `${KINDS[kind]} ${position}`;
  return `${name}${title === null ? "" : ` (${title})`} in diary.json`;
}

function causeOf(problem: BackupProblem): string {
  switch (problem.cause) {
    case "unreadable":
      return "The file couldn't be read. Copy it to this device, then try again.";
    case "notZip":
      return "This is not a ZIP file. Choose the file that Back up diary made.";
    case "cutShort":
      return "The file is cut short, or its end is damaged. Copy or download it again.";
    case "locked":
      return "This ZIP has a password. Unzip it, and zip it again without one.";
    case "notDiary":
      return "This ZIP is not a diary backup. Choose the file that Back up diary made.";
    case "severalDiaries":
      return "This ZIP holds several backups. Unzip it, and zip one of them by itself.";
    case "notJson":
      return "Its diary.json is not valid JSON in UTF-8. Try a copy that wasn't edited.";
    case "newer":
      return "A newer version of the app made this backup. Update the app, then try again.";
    case "damaged":
      return `The backup is damaged: ${problem.entry} fails its checksum. Try another copy.`;
    case "unsupportedMethod":
      return `${problem.entry} is compressed in an unusual way. Zip it again with standard settings.`;
    case "entryTooLarge":
      return `${problem.entry} is too large: the limit is ${problem.limit / 1_000_000} MB.`;
    case "archiveTooLarge":
      return "This ZIP is too large: it unpacks to far more than a diary does.";
    case "missingSection":
      return `Its diary.json has no valid “${problem.section}”.`;
    case "invalidRecord":
      return problem.field === null
        ? `${recordName(problem.record)} is invalid.`
        : `${recordName(problem.record)} has an invalid “${problem.field}”.`;
    case "brokenLink":
      return `${recordName(problem.record)} links to a missing record in “${problem.field}”.`;
    case "duplicateRecord":
      return `${recordName(problem.record)} has the same id as an earlier one.`;
    case "tooManyPhotos":
      return `${recordName(problem.record)} has more than ${PHOTO_LIMIT} photos.`;
  }
}

/** Without a problem, the fault lay with this device and not with the file. */
export const restoreFailedText = (problem?: BackupProblem): Explanation => ({
  title: "Couldn't restore",
  lines: [
    problem ? causeOf(problem) : "Check that this device has free space, then try again.",
    "Your diary has not changed.",
  ],
});
