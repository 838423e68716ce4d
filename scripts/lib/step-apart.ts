import { fork } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { rootDir } from "./paths.ts";
import { tallyCheck } from "./tally.ts";
import type { Tally } from "./tally.ts";

/** Runs a step of `npm test` in a process of its own, and prints its output in one piece. */
export async function runStepApart(name: string): Promise<Tally> {
  const child = fork(join(rootDir, "scripts", "commands", "test.ts"), [name], { silent: true });
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr])
    stream?.on("data", (chunk: Buffer) => output.push(chunk));
  // A step that dies before it reports has failed.
  let tally = tallyCheck(false);
  child.on("message", (message: Tally) => (tally = message));

  const print = (): void => console.log(`\n── ${name} ──\n${Buffer.concat(output)}`);
  // A run that is cut short still shows how far the step had got.
  const stop = (): void => {
    print();
    child.kill();
    setImmediate(() => process.exit(1));
  };
  process.once("SIGTERM", stop);
  await once(child, "close").finally(() => process.off("SIGTERM", stop));
  print();
  return tally;
}
