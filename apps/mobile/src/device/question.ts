/** A destructive step that the user is asked to confirm. */
export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}
