import { BackupError, type Diary, type Task } from "@meetup/diary";
import {
  createBackupFile,
  pickBackupFile,
  removeBackupLeftovers,
} from "../device/backup/backup-files";
import { tapLightly } from "../device/haptics";
import {
  backupHidden,
  backupStepped,
  IDLE,
  isFailure,
  type BackupJob,
  type Outcome,
} from "./backup";
import { TABLES, tablesChanged } from "./cache";
import { showNotice } from "./notice";
import type { AppDispatch, AppThunk } from "./store";

/** The job under way, for the buttons that steer it. */
interface Controls {
  abort: AbortController;
  answer?(isConfirmed: boolean): void;
}

const running = new WeakMap<Diary, Controls>();

/** Shows a job's progress, redrawing at most once for each percent. */
function track(dispatch: AppDispatch, { abort }: Controls, job: BackupJob): Task {
  let shown = -1;
  function onProgress(fraction: number): void {
    const percent = Math.floor(fraction * 100);
    if (percent !== shown) dispatch(backupStepped({ name: "working", job, percent }));
    shown = percent;
  }
  onProgress(0);
  return { signal: abort.signal, onProgress };
}

/** One job at a time. `work` resolves to null when the user backs out. */
function runJob(
  work: (dispatch: AppDispatch, diary: Diary, controls: Controls) => Promise<Outcome | null>,
  explain: (error: unknown) => Outcome,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, diary) => {
    if (running.has(diary)) return;
    const controls: Controls = { abort: new AbortController() };
    running.set(diary, controls);
    dispatch(backupStepped({ name: "picking" }));
    const outcome = await work(dispatch, diary, controls).catch((error: unknown) =>
      controls.abort.signal.aborted ? null : explain(error),
    );
    running.delete(diary);
    dispatch(backupStepped(outcome ? { name: "idle", outcome } : IDLE));
    if (outcome && !isFailure(outcome)) tapLightly();
    if (outcome && !getState().backup.isShown) dispatch(showNotice(outcome.code));
  };
}

export const startBackup = (): AppThunk<Promise<void>> =>
  runJob(
    async (dispatch, { backups }, controls) => {
      const sink = await createBackupFile(backups.fileName());
      if (!sink) return null;
      const report = await backups.backUp(sink, track(dispatch, controls, "backUp"));
      dispatch(tablesChanged(["profile"]));
      return { code: "backedUp", report };
    },
    () => ({ code: "backupFailed" }),
  );

export const startRestore = (): AppThunk<Promise<void>> =>
  runJob(
    async (dispatch, { backups }, controls) => {
      const source = await pickBackupFile().catch((error: unknown) => {
        throw new BackupError({ cause: "unreadable" }, error);
      });
      if (!source) return null;
      try {
        const { summary, restore } = await backups.check(
          source,
          track(dispatch, controls, "check"),
        );
        controls.abort.signal.throwIfAborted();
        dispatch(backupStepped({ name: "review", summary }));
        if (!(await new Promise<boolean>((resolve) => (controls.answer = resolve)))) return null;
        const restored = await restore(track(dispatch, controls, "restore"));
        dispatch(tablesChanged(TABLES));
        return { code: "restored", summary: restored };
      } finally {
        await source.close().catch(() => undefined);
      }
    },
    (error) => ({
      code: "restoreFailed",
      problem: error instanceof BackupError ? error.problem : undefined,
    }),
  );

export const confirmRestore = (): AppThunk<void> => (_dispatch, _getState, diary) =>
  running.get(diary)?.answer?.(true);

export const cancelBackupJob = (): AppThunk<void> => (_dispatch, _getState, diary) => {
  running.get(diary)?.abort.abort();
  running.get(diary)?.answer?.(false);
};

/** A restore that is yet to be confirmed ends here; one that was confirmed, or a backup, goes on. */
export const leaveBackup = (): AppThunk<void> => (dispatch, getState) => {
  const { step } = getState().backup;
  const isUnconfirmed = step.name === "review" || (step.name === "working" && step.job === "check");
  if (isUnconfirmed) dispatch(cancelBackupJob());
  dispatch(backupHidden());
};

/** For after launch. It would take a backup under way for one that was cut off. */
export function tidyBackups(diary: Diary): void {
  if (!running.has(diary)) removeBackupLeftovers().catch(() => undefined);
}
