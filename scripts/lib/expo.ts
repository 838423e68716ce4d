import { availableParallelism } from "node:os";
import { join } from "node:path";
import { compileAhead } from "../site/compile-ahead.ts";
import { flattenSite } from "../site/flatten.ts";
import { translatePage } from "../site/translate-page.ts";
import { writeServiceWorker } from "../site/write-service-worker.ts";
import { appDir, cacheDir } from "./paths.ts";
import { runProgram } from "./run-program.ts";

/** The demo edition opens on a generated diary; the release edition has no such code. */
export type Edition = "release" | "demo";
type Platform = "web" | "ios" | "android";

export const webBuildDirs: Record<Edition, string> = {
  release: join(appDir, "dist"),
  demo: join(cacheDir, "web-demo"),
};

const hasDisplay =
  process.platform !== "linux" || Boolean(process.env.DISPLAY ?? process.env.WAYLAND_DISPLAY);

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
  platforms: readonly Platform[],
  dir: string,
  options: string[],
  env: NodeJS.ProcessEnv,
): Promise<void> {
  const args = ["export", "--output-dir", dir, ...options];
  for (const platform of platforms) args.push("--platform", platform);
  if (!(await runExpo(args, env)))
    throw new Error(`The export for ${platforms.join(" and ")} failed.`);
}

/** Writes an edition's static site, and returns its folder. */
export async function exportWeb(
  edition: Edition,
  dir = webBuildDirs[edition],
  options: string[] = [],
): Promise<string> {
  // On two cores Metro would use only one.
  const workers = String(Math.min(availableParallelism(), 8));
  // Relative addresses let the site run from any folder of a server.
  const env = { DIARY_EDITION: edition, DIARY_BASE_URL: "." };
  await exportApp(["web"], dir, ["--max-workers", workers, ...options], env);
  await flattenSite(dir);
  await compileAhead(dir);
  await translatePage(dir);
  await writeServiceWorker(dir);
  return dir;
}
