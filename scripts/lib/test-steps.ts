import { existsSync } from "node:fs";
import { mkdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";
import { checkPhoneBundles, checkSite } from "./check-export.ts";
import { appDir, cacheDir } from "./paths.ts";
import { runProgram } from "./run-program.ts";
import type { RunOptions } from "./run-program.ts";
import { sumTallies, tallyCheck, tallyRun } from "./tally.ts";
import type { Tally } from "./tally.ts";

export type TestStep = (args: string[]) => Promise<Tally>;

const reportFile = join(cacheDir, `test-report-${process.pid}.json`);

async function check(program: string, args: string[]): Promise<Tally> {
  return tallyCheck(await runProgram(program, args));
}

/** Runs a test runner that has been told to write its JSON report to `reportFile`. */
async function runTests(program: string, args: string[], options?: RunOptions): Promise<Tally> {
  await mkdir(cacheDir, { recursive: true });
  const succeeded = await runProgram(program, args, options);
  const report = existsSync(reportFile) ? await readFile(reportFile, "utf8") : undefined;
  await rm(reportFile, { force: true });
  return tallyRun(succeeded, report && JSON.parse(report));
}

/** The steps of `npm test`, in the order in which they start. Arguments go to the step's tool. */
export const testSteps: Record<string, TestStep> = {
  web: async (args) =>
    sumTallies([
      await checkSite("release"),
      await checkSite("demo"),
      await runTests("playwright", ["test", "--reporter=list,json", ...args], {
        env: { PLAYWRIGHT_JSON_OUTPUT_FILE: reportFile },
      }),
    ]),

  native: (args) =>
    runTests("jest", ["--json", `--outputFile=${reportFile}`, ...args], { cwd: appDir }),

  format: (args) => check("oxfmt", ["--check", ...args]),

  lint: (args) => check("oxlint", ["--deny-warnings", ...args]),

  types: async () => {
    const projects = [".", appDir, "bench/calendar/page", "bench/diary/bare"];
    return sumTallies(await Promise.all(projects.map((project) => check("tsc", ["-p", project]))));
  },

  bundles: checkPhoneBundles,

  unit: (args) =>
    runTests("vitest", [
      "run",
      "--reporter=default",
      "--reporter=json",
      `--outputFile=${reportFile}`,
      ...args,
    ]),
};
