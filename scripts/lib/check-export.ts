import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { exportApp } from "./expo.ts";
import type { Edition, Platform } from "./expo.ts";
import { tallyCheck } from "./tally.ts";
import type { Tally } from "./tally.ts";

type SourceMap = { sources: string[] } | { sections: { map: SourceMap }[] };

function sourcesOf(map: SourceMap): string[] {
  return "sources" in map ? map.sources : map.sections.flatMap((section) => sourcesOf(section.map));
}

/** Exports the app, and checks that the sample generator is in the demo edition and no other. */
export async function checkExport(
  platform: Platform,
  edition: Edition,
  dir: string,
): Promise<Tally> {
  await exportApp(platform, edition, dir, ["--source-maps"]);
  const sources = globSync("**/*.map", { cwd: dir }).flatMap((name) =>
    sourcesOf(JSON.parse(readFileSync(join(dir, name), "utf8"))),
  );
  const holds = (name: string): boolean =>
    sources.some((file) => file.includes(`packages/${name}/`));

  // Finding the model shows that the search can find a package at all.
  const right = holds("model") && holds("sample") === (edition === "demo");
  if (!right) {
    const joiner = edition === "demo" ? "and" : "but not";
    console.error(
      `The ${edition} ${platform} export must hold packages/model ${joiner} packages/sample.`,
    );
  }
  return tallyCheck(right);
}
