/** Why a ZIP can't be read. */
export type ZipProblem =
  | { cause: "unreadable" | "notZip" | "cutShort" | "locked" | "archiveTooLarge" }
  | { cause: "damaged" | "unsupportedMethod"; entry: string };

export class ZipError extends Error {
  override name = "ZipError";
  readonly problem: ZipProblem;
  constructor(problem: ZipProblem, cause?: unknown) {
    super(`The ZIP can't be read: ${JSON.stringify(problem)}`, { cause });
    this.problem = problem;
  }
}
