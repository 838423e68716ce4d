import { createContext } from "react";
import type { Revisions } from "./revisions";

/** A read is stale while it shows what it read before the latest change. */
export type Trouble = "failed" | "stale";

/** The screen on whose behalf a read is made. */
export interface ScreenReads {
  /** They stand still while the screen is hidden, and so do its reads. */
  revisions: Revisions;
  /** Holds the revisions still, for a screen that is about to write and leave. */
  setPaused(isPaused: boolean): void;
  /** The trouble lasts until the returned function is called. */
  report(trouble: Trouble): () => void;
}

export const ScreenReadsContext = createContext<ScreenReads | null>(null);
