import { availableParallelism } from "node:os";
import { join } from "node:path";
import { flattenSite } from "../site/flatten.ts";
import { writeServiceWorker } from "../site/write-service-worker.ts";
import { appDir, cacheDir } from "./paths.ts";
import { runProgram } from "./run-program.ts";

/** The demo edition opens on a generated diary; the release edition has no such code. */
export type Edition = "release" | "demo";
export type Platform = "web" | "ios" | "android";

export const webBuildDirs: Record<Edition, string> = {
  release: join(appDir, "dist"),
  demo: join(cacheDir, "web-demo"),
};

const hasDisplay =
  process.platform !== "linux" || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);
// React Native ships no Hermes compiler for Linux on Arm.
const hasHermesCompiler = process.platform !== "linux" || process.arch === "x64";

/** Expo's command line, kept from calling Expo's servers. */
export const expoEnv: NodeJS.ProcessEnv = {
  EXPO_NO_TELEMETRY: "1",
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? "1",
  ...(hasDisplay ? {} : { EXPO_UNSTABLE_HEADLESS: "1", EXPO_UNSTABLE_BONJOUR: "0" }),
};

export function runExpo(args: string[], env: NodeJS.ProcessEnv): Promise<boolean> {
  return runProgram("expo", args, { cwd: appDir, env: { ...expoEnv, ...env } });
}

/** Writes a production build into `dir`. */
export async function exportApp(
  platform: Platform,
  edition: Edition,
  dir: string,
  options: string[] = [],
): Promise<void> {
  const args = ["export", "--platform", platform, "--output-dir", dir, ...options];
  // On two cores Metro would use only one.
  args.push("--max-workers", String(Math.min(availableParallelism(), 8)));
  if (!hasHermesCompiler) args.push("--no-bytecode");
  // Relative addresses let the site run from any folder of a server.
  const env = { DIARY_EDITION: edition, DIARY_BASE_URL: platform === "web" ? "." : undefined };
  if (!(await runExpo(args, env))) throw new Error(`The ${platform} export failed.`);
  if (platform !== "web") return;
  await flattenSite(dir);
  await writeServiceWorker(dir);
}

/** Writes an edition's static site, and returns its folder. */
export async function exportWeb(edition: Edition, dir = webBuildDirs[edition]): Promise<string> {
  await exportApp("web", edition, dir);
  return dir;
}
