// Runs the workload and is killed in the middle of it: victim.ts FOLDER BACKUP MOMENT DELAY_MS
// It prints a dot for each step that was acknowledged.
import { once } from "node:events";
import { readFileSync, writeSync } from "node:fs";
import { Worker } from "node:worker_threads";
import { runWorkload } from "./workload.ts";

const [folder = "", backup = "", moment, delay] = process.argv.slice(2);

// With a delay, a second thread does the killing, so that it can land inside SQLite's own code.
const trigger = new Int32Array(new SharedArrayBuffer(8));
if (Number(delay) > 0) {
  const killer = new Worker(
    `const { parentPort, workerData } = require("node:worker_threads");
     parentPort.postMessage("ready");
     Atomics.wait(workerData.trigger, 0, 0);
     Atomics.store(workerData.trigger, 1, 1);
     for (const end = performance.now() + workerData.delay; performance.now() < end; );
     process.kill(process.pid, "SIGKILL");`,
    { eval: true, workerData: { trigger, delay: Number(delay) } },
  );
  await once(killer, "message");
}

let moments = 0;
await runWorkload(folder, readFileSync(backup), {
  onDone: () => writeSync(1, "."),
  onMoment: () => {
    if (moments++ !== Number(moment)) return;
    if (Number(delay) === 0) process.kill(process.pid, "SIGKILL");
    Atomics.store(trigger, 0, 1);
    Atomics.notify(trigger, 0);
    // The delay counts from when the other thread is awake.
    while (Atomics.load(trigger, 1) === 0);
  },
});
// A moment that never came must not leave the process waiting.
if (Atomics.load(trigger, 0) === 0) process.exit(1);
