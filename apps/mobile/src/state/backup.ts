import type { RestoreSummary } from "@meetup/diary";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { Explanation } from "../text/backup";

export type BackupJob = "backUp" | "check" | "restore";

export interface Outcome extends Explanation {
  isFailure: boolean;
}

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
