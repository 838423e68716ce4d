import { globSync, readFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import { join } from "node:path";
import { hermesCompiles } from "../phones/hermes.ts";
import { exportApp, exportWeb, webBuildDirs } from "./expo.ts";
import type { Edition } from "./expo.ts";
import { cacheDir, rootDir } from "./paths.ts";
import { sumTallies, tallyCheck } from "./tally.ts";
import type { Tally } from "./tally.ts";

const PHONES = ["ios", "android"] as const;

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function sourcesOf(map: SourceMap): string[] {
  return "sources" in map ? map.sources : map.sections.flatMap((section) => sourcesOf(section.map));
}

/** The sample generator must be in the demo edition and no other. */
function holdsRightPackages(edition: Edition, dir: string): boolean {
  const sources = globSync("**/*.map", { cwd: dir }).flatMap((name) =>
    sourcesOf(JSON.parse(readFileSync(join(dir, name), "utf8"))),
  );
  const holds = (name: string): boolean =>
    sources.some((file) => file.includes(`packages/${name}/`));

  // Finding the model shows that the search can find a package at all.
  const right = holds("model") && holds("sample") === (edition === "demo");
  if (!right) {
    const joiner = edition === "demo" ? "and" : "but not";
    console.error(`${dir} must hold packages/model ${joiner} packages/sample.`);
  }
  return right;
}

export async function checkSite(edition: Edition): Promise<Tally> {
  // Another step has the other cores, and each worker must warm up Babel for itself.
  const options = ["--source-maps", "--max-workers", String(Math.ceil(availableParallelism() / 2))];
  const dir = await exportWeb(edition, webBuildDirs[edition], options);
  return tallyCheck(holdsRightPackages(edition, dir));
}

/** Bundles the app for both phones, and has Hermes compile each bundle. */
export async function checkPhoneBundles(): Promise<Tally> {
  const dir = join(cacheDir, "export-phones");
  const options = ["--source-maps", "--no-bytecode", "--no-minify", "--max-workers", "1"];
  await exportApp(PHONES, dir, options, {
    DIARY_EDITION: "release",
    EXPO_OVERRIDE_METRO_CONFIG: join(rootDir, "scripts", "phones", "metro.config.cjs"),
  });

  const tallies: Tally[] = [];
  for (const platform of PHONES) {
    const folder = join(dir, "_expo", "static", "js", platform);
    const bundles = globSync(join(folder, "*.js"));
    tallies.push(
      tallyCheck(holdsRightPackages("release", folder) && (await hermesCompiles(bundles))),
    );
  }
  return sumTallies(tallies);
}
