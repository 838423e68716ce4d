import { hash } from "node:crypto";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { build } from "rolldown";
import type { PrecacheEntry } from "workbox-precaching";

const WORKER_NAME = "sw.js";

/** With a digest on every file, a version that is only half uploaded is never installed. */
async function entryOf(dir: string, name: string): Promise<PrecacheEntry> {
  const digest = hash("sha256", await readFile(join(dir, name)), "base64");
  return { url: name, revision: digest, integrity: `sha256-${digest}` };
}

/** Adds the service worker that keeps the files of the site in `dir` on the device. */
export async function writeServiceWorker(dir: string): Promise<void> {
  const names = (await readdir(dir)).filter(
    (name) => name !== WORKER_NAME && !name.endsWith(".map"),
  );
  const files = await Promise.all(names.sort().map((name) => entryOf(dir, name)));
  await build({
    input: join(import.meta.dirname, "service-worker.ts"),
    transform: {
      target: "es2020",
      define: { SITE_FILES: JSON.stringify(files), "process.env.NODE_ENV": '"production"' },
    },
    output: { file: join(dir, WORKER_NAME), format: "iife", minify: true },
  });
}
