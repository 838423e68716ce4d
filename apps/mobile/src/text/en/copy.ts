import type { CopyCounts } from "@meetup/backup";
import type { CopyStatus } from "@meetup/diary";
import { question } from "./common";
import { figure, friendCount, listOf, meetupCount, photoCount, plural } from "./grammar";

const WHAT_IT_IS =
  "Choose a memory card, or a folder that your sync app carries off this device. A folder on this device alone is lost with it.";
const DELETED_STAY = "Things that you delete stay in the folder until later copies replace them.";

const problems: Record<NonNullable<CopyStatus["problem"]>, string> = {
  unreachable: "The folder can't be reached. Its card may be out, or its permission lost.",
  full: "There isn't enough free space. Free some, or choose another folder.",
  damaged: "The diary is damaged, so the copy is left as it was until you repair it.",
};

export const copy = {
  section: "Automatic copy",
  keep: "Keep a copy in a folder",
  note: `${WHAT_IT_IS} ${DELETED_STAY}`,
  inDeviceBackup:
    "If you back up this iPhone to iCloud or a computer, that backup holds your diary too.",
  currentAt: (moment: string): string => `Last copied ${moment}`,
  lacksLater: "Later changes aren't in the copy.",
  notYet: "No complete copy yet. It is made while the app is open and you aren't using it.",
  problems,
  reconnect: "Reconnect the folder",
  change: "Choose another folder",
  stop: "Stop keeping a copy",
  stopQuestion: question("Stop keeping a copy?", "What is in the folder stays there.", "Stop"),
  staysAfterErase: "The automatic copy stops. Its folder stays, with your diary in it.",
  needsAttention: "The automatic copy has stopped",
  restoreFrom: "Restore from a folder",
  whichCopy: "Which copy?",
  newest: (moment: string): string => `Newest: ${moment}`,
  counts: ({ meetups, friends, photos }: CopyCounts): string =>
    listOf([meetupCount(meetups), friendCount(friends), photoCount(photos)]),
  fromHere: "From this diary",
  fromElsewhere: (tag: string): string => `From another device or a deleted diary (${tag})`,
  insteadOf: (moment: string): string =>
    `The copy of ${moment} is cut short or damaged, so this is the next good one.`,
  partial:
    "The folder is incomplete. If your sync app is still bringing it, restore again once it has finished.",
  goOn: {
    question: (place: string): string => `Go on keeping a copy in ${place}?`,
    note: `The app will keep this folder up to date. ${DELETED_STAY}`,
    keep: "Keep a copy",
  },
  onlyOnPhone: (count: number): string =>
    plural(
      count,
      "1 meetup is only on this phone",
      `${figure(count)} meetups are only on this phone`,
    ),
  onlyInBrowser: (count: number): string =>
    plural(
      count,
      "1 meetup is only in this browser",
      `${figure(count)} meetups are only in this browser`,
    ),
  backUp: "Back up",
  rest: "Hide for 30 days",
};
