import type { BackupProblem, BackupReport, CopyLabel, RestoreSummary } from "@meetup/backup";
import type { Fault } from "@meetup/diary";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type BackupJob = "backUp" | "check" | "restore" | "export";

export type FailureCode = "backupFailed" | "restoreFailed" | "exportFailed";

export type Outcome =
  | { code: "backedUp"; report: BackupReport }
  /** `place` is the path of the folder, if it was from one. */
  | { code: "restored"; summary: RestoreSummary; isPartialCopy: boolean; place: string | null }
  | { code: "exported" }
  /** A problem lies with the file, and a fault with this device. */
  | {
      code: FailureCode;
      problem: BackupProblem | null;
      fault: Fault | null;
    };

export const isFailure = (outcome: Outcome): boolean => "fault" in outcome;

export const hasWarning = (outcome: Outcome): boolean =>
  outcome.code === "backedUp" &&
  (outcome.report.flaws.length > 0 || outcome.report.losses !== undefined);

export type BackupStep =
  | { name: "idle"; outcome: Outcome | null }
  | { name: "picking" }
  | { name: "working"; job: BackupJob; percent: number }
  | { name: "chooseCopy"; copies: CopyLabel[] }
  | { name: "review" };

/** A backup has been picked, and the user has yet to say whether to restore it. */
export const isUnconfirmedRestore = (step: BackupStep): boolean =>
  step.name === "review" ||
  step.name === "chooseCopy" ||
  (step.name === "working" && step.job === "check");

/** A job ended badly while no screen showed it. Its outcome stays until one has. */
export const awaitsReading = (step: BackupStep): boolean =>
  step.name === "idle" &&
  step.outcome !== null &&
  (isFailure(step.outcome) || hasWarning(step.outcome));

interface BackupState {
  step: BackupStep;
  /** Whether a screen shows it. A backup or a restore carries on when the user leaves. */
  isShown: boolean;
}

const IDLE: BackupStep = { name: "idle", outcome: null };
const initialState: BackupState = { step: IDLE, isShown: false };

export const backupSlice = createSlice({
  name: "backup",
  initialState,
  reducers: {
    backupStepped: (state, { payload }: PayloadAction<BackupStep>) => ({ ...state, step: payload }),
    backupShown: (state) => ({ ...state, isShown: true }),
    backupHidden: ({ step }) => ({ step: step.name === "idle" ? IDLE : step, isShown: false }),
  },
});

export const { backupStepped, backupShown, backupHidden } = backupSlice.actions;
