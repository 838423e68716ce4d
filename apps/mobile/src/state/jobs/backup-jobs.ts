import { BackupError, type CheckedBackup, type Picks } from "@meetup/backup";
import { faultOf, type Diary } from "@meetup/diary";
import type { FileSource, Task } from "@meetup/files";
import { noteFailure, noting } from "../../device/failures/failure-log";
import {
  createPickedFile,
  pickBackupFile,
  removeBackupLeftovers,
} from "../../device/picked-files/picked-files";
import { tapLightly } from "../../device/taps/haptics";
import { TABLES, tablesChanged } from "../cache/revisions";
import { endUndo } from "../cache/write-with-undo";
import {
  backupHidden,
  backupStepped,
  hasWarning,
  isFailure,
  isUnconfirmedRestore,
  type BackupJob,
  type FailureCode,
  type Outcome,
} from "../slices/backup";
import { showNotice } from "../slices/notice";
import type { AppDispatch, AppThunk } from "../store";
import { cancelJob, isJobRunning, runJob, type Job } from "./run-job";

interface PendingReview {
  backup: CheckedBackup;
  answer(picks: Picks): void;
}

// Outside the store, as a review can hold thousands of records.
const reviews = new WeakMap<Diary, PendingReview>();

const track = (dispatch: AppDispatch, job: Job, name: BackupJob): Task =>
  job.track((percent) => dispatch(backupStepped({ name: "working", job: name, percent })));

/** `work` resolves to null when the user backs out. */
function runBackupJob(
  failure: FailureCode,
  work: (dispatch: AppDispatch, diary: Diary, job: Job) => Promise<Outcome | null>,
): AppThunk<Promise<void>> {
  return (dispatch, getState) =>
    dispatch(
      runJob(async (job, diary) => {
        dispatch(backupStepped({ name: "picking" }));
        const outcome = await work(dispatch, diary, job).catch((error: unknown) => {
          if (job.signal.aborted) return null;
          noteFailure(failure, error);
          const problem = error instanceof BackupError ? error.problem : null;
          return { code: failure, problem, fault: faultOf(error) };
        });
        dispatch(backupStepped({ name: "idle", outcome }));
        if (!outcome) return;
        if (!isFailure(outcome)) tapLightly();
        if (getState().backup.isShown) return;
        dispatch(showNotice(hasWarning(outcome) ? "backedUpInPart" : outcome.code));
      }),
    );
}

export const startBackup = (): AppThunk<Promise<void>> =>
  runBackupJob("backupFailed", async (dispatch, { backups }, job) => {
    const sink = await createPickedFile(backups.fileName());
    if (!sink) return null;
    const report = await backups.backUp(sink, track(dispatch, job, "backUp"));
    dispatch(tablesChanged(["profile"]));
    return { code: "backedUp", report };
  });

export const exportSetAside = (): AppThunk<Promise<void>> =>
  runBackupJob("exportFailed", async (dispatch, { backups, setAside }, job) => {
    const sink = await createPickedFile(`set-aside-${backups.fileName()}`);
    if (!sink) return null;
    await setAside.exportTo(sink, track(dispatch, job, "export"));
    return { code: "exported" };
  });

/** Resolves to the user's picks, or rejects once the job is cancelled. */
function askForPicks(diary: Diary, backup: CheckedBackup, { signal }: Job): Promise<Picks> {
  signal.throwIfAborted();
  return new Promise<Picks>((answer, reject) => {
    reviews.set(diary, { backup, answer });
    signal.addEventListener("abort", reject);
  }).finally(() => reviews.delete(diary));
}

/** Asks for a file, unless it is given one. It closes the file either way. */
export const startRestore = (picked?: FileSource): AppThunk<Promise<void>> =>
  runBackupJob("restoreFailed", async (dispatch, diary, job) => {
    const source =
      picked ??
      (await pickBackupFile().catch((error: unknown) => {
        throw new BackupError({ cause: "unreadable" }, error);
      }));
    if (!source) return null;
    try {
      const backup = await diary.backups.check(source, track(dispatch, job, "check"));
      const answered = askForPicks(diary, backup, job);
      dispatch(backupStepped({ name: "review" }));
      const picks = await answered;
      // What it would take back may be about to change.
      dispatch(endUndo());
      const summary = await backup.restore(track(dispatch, job, "restore"), picks);
      dispatch(tablesChanged(TABLES));
      return { code: "restored", summary };
    } finally {
      await source.close().catch(noting("restore"));
    }
  });

export const pendingReview =
  (): AppThunk<PendingReview | undefined> => (_dispatch, _getState, diary) =>
    reviews.get(diary);

/** A restore that is yet to be confirmed ends here; one that was confirmed, or a backup, goes on. */
export const leaveBackup = (): AppThunk<void> => (dispatch, getState) => {
  if (isUnconfirmedRestore(getState().backup.step)) dispatch(cancelJob());
  dispatch(backupHidden());
};

/** For after launch. It would take a backup under way for one that was cut off. */
export function tidyBackups(diary: Diary): void {
  if (!isJobRunning(diary)) removeBackupLeftovers().catch(noting("backup"));
}
