export interface Tally {
  passed: number;
  failed: number;
}

/** The parts of Jest's and Vitest's JSON report, and of Playwright's, that hold the counts. */
export type Report =
  | { numPassedTests: number; numFailedTests: number }
  | { stats: { expected: number; unexpected: number; flaky: number } };

export function tallyCheck(succeeded: boolean): Tally {
  return succeeded ? { passed: 1, failed: 0 } : { passed: 0, failed: 1 };
}

/** A runner that crashed, or ran nothing, counts as a failure even if no test failed. */
export function tallyRun(succeeded: boolean, report: Report | undefined): Tally {
  if (!report) return tallyCheck(false);
  const { passed, failed } =
    "stats" in report
      ? { passed: report.stats.expected, failed: report.stats.unexpected + report.stats.flaky }
      : { passed: report.numPassedTests, failed: report.numFailedTests };
  return { passed, failed: succeeded && passed > 0 ? failed : Math.max(failed, 1) };
}

export function sumTallies(tallies: Tally[]): Tally {
  return {
    passed: tallies.reduce((sum, { passed }) => sum + passed, 0),
    failed: tallies.reduce((sum, { failed }) => sum + failed, 0),
  };
}
