import { globSync, readFileSync } from "node:fs";
import { dirname, join } from "node:path";
import type SystemText from "../src/text/en/system.json";

/** By language: what a phone or a browser shows while none of the app's code runs. */
export function readSystemTexts(appDir: string): Record<string, typeof SystemText> {
  const textDir = join(appDir, "src", "text");
  return Object.fromEntries(
    globSync("*/system.json", { cwd: textDir })
      .sort()
      .map((path) => [dirname(path), JSON.parse(readFileSync(join(textDir, path), "utf8"))]),
  );
}
