// npm test [-- <step> [arguments for its tool]]
import { sumTallies, tallyCheck } from "../lib/tally.ts";
import type { Tally } from "../lib/tally.ts";
import { testSteps } from "../lib/test-steps.ts";

const [wanted, ...args] = process.argv.slice(2);
const steps = Object.entries(testSteps).filter(([name]) => wanted === undefined || name === wanted);
if (steps.length === 0) {
  console.error(`No step is called "${wanted}". Steps: ${Object.keys(testSteps).join(", ")}.`);
  process.exit(2);
}

const results: Record<string, Tally & { seconds: number }> = {};
for (const [name, step] of steps) {
  console.log(`\n── ${name} ──`);
  const start = performance.now();
  const tally = await step(args).catch((error: unknown) => {
    console.error(error);
    return tallyCheck(false);
  });
  results[name] = { ...tally, seconds: Math.round((performance.now() - start) / 1000) };
}

const total = sumTallies(Object.values(results));
console.table(results);
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed === 0 ? 0 : 1;
