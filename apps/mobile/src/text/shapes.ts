/** A destructive step that the user is asked to confirm. */
export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  /** A third button, for a way that destroys nothing. */
  gentlerLabel?: string;
}

export type Answer = "confirm" | "gentler" | "cancel";

/** A list that is read by index. A translation must have as many. */
export type Names = [string, ...string[]];
