import type { BackupProblem, BackupReport, RestoreSummary } from "@meetup/diary";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export type BackupJob = "backUp" | "check" | "restore";

export type Outcome =
  | { code: "backedUp"; report: BackupReport }
  | { code: "restored"; summary: RestoreSummary }
  | { code: "backupFailed" }
  /** Without a problem, the fault lay with this device and not with the file. */
  | { code: "restoreFailed"; problem: BackupProblem | undefined };

export const isFailure = ({ code }: Outcome): boolean =>
  code === "backupFailed" || code === "restoreFailed";

export type BackupStep =
  | { name: "idle"; outcome: Outcome | null }
  | { name: "picking" }
  | { name: "working"; job: BackupJob; percent: number }
  | { name: "review"; summary: RestoreSummary };

interface BackupState {
  step: BackupStep;
  /** Whether a screen shows it. A backup or a restore carries on when the user leaves. */
  isShown: boolean;
}

export const IDLE: BackupStep = { name: "idle", outcome: null };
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
