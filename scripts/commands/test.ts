// npm test [-- <step> [arguments for its tool]]
import { join } from "node:path";
import { cacheDir } from "../lib/paths.ts";
import { runStepApart } from "../lib/step-apart.ts";
import { sumTallies, tallyCheck } from "../lib/tally.ts";
import type { Tally } from "../lib/tally.ts";
import { testSteps } from "../lib/test-steps.ts";

// The runners start Node again and again on the same files.
process.env.NODE_COMPILE_CACHE ??= join(cacheDir, "node-compiled");

const [wanted, ...args] = process.argv.slice(2);
const names = Object.keys(testSteps);
const results: Record<string, Tally & { seconds: number }> = {};

async function runInOrder(
  steps: Iterable<string>,
  run: (name: string) => Promise<Tally>,
): Promise<void> {
  for (const name of steps) {
    const start = performance.now();
    const tally = await run(name).catch((error: unknown) => {
      console.error(error);
      return tallyCheck(false);
    });
    results[name] = { ...tally, seconds: Math.round((performance.now() - start) / 1000) };
  }
}

if (wanted === undefined) {
  console.log("Three steps run at a time, and each prints its output when it ends.");
  // `web` and `native` each last the whole run, and the rest take turns beside them.
  const queue = names.values();
  await Promise.all(Array.from({ length: 3 }, () => runInOrder(queue, runStepApart)));
} else {
  const step = testSteps[wanted];
  if (!step) {
    console.error(`No step is called "${wanted}". Steps: ${names.join(", ")}.`);
    process.exit(2);
  }
  await runInOrder([wanted], () => step(args));
}

const total = sumTallies(Object.values(results));
process.exitCode = total.failed === 0 ? 0 : 1;
if (process.send) {
  // Run apart: the parent prints the one total.
  process.send(total);
} else {
  console.table(results);
  console.log(`${total.passed} passed, ${total.failed} failed`);
}
