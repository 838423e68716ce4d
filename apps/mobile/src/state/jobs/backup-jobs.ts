import { BackupError, type CheckedBackup, type KeptCopy, type Picks } from "@meetup/backup";
import { faultOf, type Diary, type PickedFolder } from "@meetup/diary";
import type { FileSource, Task } from "@meetup/files";
import { pickCopyFolder } from "../../device/copy/copy-store";
import { noteFailure, noting } from "../../device/failures/failure-log";
import {
  createPickedFile,
  pickBackupFile,
  removeBackupLeftovers,
} from "../../device/picked-files/picked-files";
import { tapLightly } from "../../device/taps/haptics";
import { TABLES, tablesChanged } from "../cache/revisions";
import type { Write } from "../cache/write";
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
import { keepCopy } from "./copy-jobs";
import { cancelJob, isJobRunning, runJob, type Job } from "./run-job";

interface PendingReview {
  backup: CheckedBackup;
  answer(picks: Picks): void;
}

// Outside the store, as a review can hold thousands of records.
const reviews = new WeakMap<Diary, PendingReview>();
const copyChoices = new WeakMap<Diary, (place: number) => void>();
const restoredFolders = new WeakMap<Diary, PickedFolder>();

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

/** `pose` is handed the way to answer. Rejects once the job is cancelled. */
function askUser<Answer>(
  { signal }: Job,
  pose: (answer: (value: Answer) => void) => void,
): Promise<Answer> {
  signal.throwIfAborted();
  return new Promise((answer, reject) => {
    signal.addEventListener("abort", reject);
    pose(answer);
  });
}

async function reviewAndRestore(
  dispatch: AppDispatch,
  diary: Diary,
  job: Job,
  source: FileSource | KeptCopy,
): Promise<Outcome> {
  const backup = await diary.backups.check(source, track(dispatch, job, "check"));
  const picks = await askUser<Picks>(job, (answer) => {
    reviews.set(diary, { backup, answer });
    dispatch(backupStepped({ name: "review" }));
  }).finally(() => reviews.delete(diary));
  // What it would take back may be about to change.
  dispatch(endUndo());
  const summary = await backup.restore(track(dispatch, job, "restore"), picks);
  dispatch(tablesChanged(TABLES));
  const place = "open" in source ? source.place : null;
  return { code: "restored", summary, isPartialCopy: backup.isPartialCopy, place };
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
      return await reviewAndRestore(dispatch, diary, job, source);
    } finally {
      await source.close().catch(noting("restore"));
    }
  });

export const startFolderRestore = (): AppThunk<Promise<void>> =>
  runBackupJob("restoreFailed", async (dispatch, diary, job) => {
    const folder = await pickCopyFolder().catch((error: unknown) => {
      throw new BackupError({ cause: "unreadableFolder" }, error);
    });
    if (!folder) return null;
    const kept = await diary.backups.copy.listIn(folder);
    const place = await askUser<number>(job, (answer) => {
      if (kept.length === 1) return answer(0);
      copyChoices.set(diary, answer);
      const copies = kept.map(({ open: _open, ...label }) => label);
      dispatch(backupStepped({ name: "chooseCopy", copies }));
    });
    restoredFolders.set(diary, folder);
    return reviewAndRestore(dispatch, diary, job, kept[place] ?? kept[0]);
  });

export const keepCopyWhereRestored = (): Write => (dispatch, _getState, diary) =>
  dispatch(keepCopy(restoredFolders.get(diary)));

export const chooseCopy =
  (place: number): AppThunk<void> =>
  (_dispatch, _getState, diary) =>
    copyChoices.get(diary)?.(place);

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
