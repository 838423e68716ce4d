/** A write failed and was rolled back whole. */
export class WriteError extends Error {
  override name = "WriteError";
  constructor(cause: unknown) {
    super("The diary could not be written", { cause });
  }
}

/** `newer`: a later app wrote it. `busy`: another browser tab holds it. */
export type OpenFailure = "unreadable" | "newer" | "busy";

/** The database could not be opened, and was left as it was. */
export class OpenError extends Error {
  override name = "OpenError";
  readonly reason: OpenFailure;
  constructor(reason: OpenFailure, cause?: unknown) {
    super(`The diary could not be opened (${reason})`, { cause });
    this.reason = reason;
  }
}
