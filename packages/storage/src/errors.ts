/** A write failed and was rolled back whole. */
export class WriteError extends Error {
  override name = "WriteError";
  constructor(cause: unknown) {
    super("The diary could not be written", { cause });
  }
}

/** The file holds what no diary can, though SQLite reads it without complaint. */
export class DamageError extends Error {
  override name = "DamageError";
}

/** The device has run out of room, though the failure itself didn't say so. */
export class NoSpaceError extends Error {
  override name = "NoSpaceError";
}

/** The two causes of failure that the user can do something about. */
export type Fault = "damaged" | "full";

/**
 * `newer`: a later app wrote it. `busy`: another browser tab holds it. `download`: a browser lacks
 * part of the app. `unrepaired`: its repair keeps stopping. `unreadable`: any other cause.
 */
export type OpenFailure = Fault | "newer" | "busy" | "download" | "unrepaired" | "unreadable";

/** The database could not be opened, and was left as it was. */
export class OpenError extends Error {
  override name = "OpenError";
  readonly reason: OpenFailure;
  constructor(reason: OpenFailure, cause?: unknown) {
    super(`The diary could not be opened (${reason})`, { cause });
    this.reason = reason;
  }
}

const MOST_CAUSES = 6;

/** An error, its cause, the cause of that, and so on. */
export function causesOf(error: unknown): unknown[] {
  const chain = [error];
  for (let link = error; link instanceof Error && link.cause != null; link = link.cause) {
    if (chain.push(link.cause) === MOST_CAUSES) break;
  }
  return chain;
}

// expo-sqlite gives SQLite's result code only inside a message, and on a phone not for a script such
// as `COMMIT`, so SQLite's own words count too. Code 8 is a file that can't be written to, which
// among the app's own files only a damaged header makes it.
const DAMAGED =
  /Error code (8|11|26):|disk image is malformed|malformed (database schema|JSON)|file is not a database|readonly database|unsupported file format/;
const FULL = /Error code 13:|disk is full|quota|no (device )?space|out of space|enough space/i;

export function faultOf(error: unknown): Fault | null {
  for (const cause of causesOf(error)) {
    if (cause instanceof DamageError || DAMAGED.test(String(cause))) return "damaged";
    if (cause instanceof NoSpaceError || FULL.test(String(cause))) return "full";
  }
  return null;
}

export function asOpenError(error: unknown): OpenError {
  return error instanceof OpenError ? error : new OpenError(faultOf(error) ?? "unreadable", error);
}
