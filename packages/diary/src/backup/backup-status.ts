import type { Context } from "../context.ts";
import type { CopyStatus } from "./copy-notes.ts";

export interface BackupStatus {
  /** An ISO timestamp. */
  lastMadeAt: string | null;
  /** Logged, edited, imported or restored since then, and not in the kept copy either. */
  newerMeetups: number;
  /** Whether there are enough of them, or one has waited long enough, to say so. */
  isDue: boolean;
}

const DAY_MS = 24 * 3_600_000;
const DUE = { meetups: 20, days: 30 };
/** Where the diary may be thrown away, as by a browser that is short of space. */
const DUE_AT_RISK = { meetups: 5, days: 7 };
const NUDGE_REST_DAYS = 30;

export async function readStatus(
  { repository, clock, timestamp }: Context,
  copy: CopyStatus | null,
  due = DUE,
): Promise<BackupStatus> {
  const lastMadeAt = await repository.milestones.get("lastBackup");
  const [, safeAt = ""] = [lastMadeAt ?? "", copy?.currentAt ?? ""].sort();
  // A meetup stamped by a clock that ran ahead would otherwise be newer than every backup.
  const until = safeAt === "" ? undefined : timestamp();
  const { meetups, earliest } = await repository.contents.changedSince(safeAt, until);
  const days = earliest === null ? 0 : (clock() - Date.parse(earliest)) / DAY_MS;
  const isBeingCopied = copy?.problem === null && days < 1;
  const isDue = !isBeingCopied && (meetups >= due.meetups || days >= due.days);
  return { lastMadeAt, newerMeetups: meetups, isDue };
}

export async function readNudge(
  context: Context,
  copy: CopyStatus | null,
  isAtRisk: boolean,
): Promise<number> {
  const restedAt = await context.repository.milestones.get("backupNudgeRested");
  if (restedAt && Math.abs(context.clock() - Date.parse(restedAt)) < NUDGE_REST_DAYS * DAY_MS)
    return 0;
  const { isDue, newerMeetups } = await readStatus(context, copy, isAtRisk ? DUE_AT_RISK : DUE);
  return isDue ? newerMeetups : 0;
}
