// The benchmarks and most commands run too seldom for anyone to notice that a file has moved.
import { execFileSync } from "node:child_process";
import { existsSync, globSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { run } from "../bench/backup/run-job.ts";
import { appDir, rootDir } from "./lib/paths.ts";

test("every command and benchmark loads", () => {
  const { scripts } = JSON.parse(readFileSync(join(rootDir, "package.json"), "utf8"));
  const commands = Object.values(scripts).map((line) => line.split(" ").at(-1));
  const files = [
    ...commands.filter((name) => name !== "pnpm").map((name) => `scripts/commands/${name}.ts`),
    ...globSync("bench/*/run.ts", { cwd: rootDir }),
  ];
  // Node finds, parses and links every import before it runs the first, which ends the process.
  const stop = "data:text/javascript,console.log('linked'); process.exit()";
  const imports = [stop, ...files.map((file) => `./${file}`)].map((path) => `import "${path}";`);
  const args = ["--input-type=module", "--eval", imports.join("")];
  expect(execFileSync(process.execPath, args, { cwd: rootDir, encoding: "utf8" })).toBe("linked\n");
});

test("the backup benchmark, which loads the app's adapters by their paths, can fill a phone", () => {
  const folder = mkdtempSync(join(tmpdir(), "diary-bench-"));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  run("fill", { checkout: rootDir, folder, photos: 2, isInterpreted: false });
  expect(readdirSync(join(folder, "old", "photos"))).toHaveLength(2);
});

test("the bare app's libraries, which the type check doesn't follow, are all there", () => {
  const file = join(rootDir, "bench/diary/bare/BareApp.tsx");
  const names = [...readFileSync(file, "utf8").matchAll(/require\("(.+?)"\)/g)];
  const missing = names.filter(([, name]) => {
    if (name.startsWith(".")) return !existsSync(join(file, "..", name));
    const [packageName] = /^(@[^/]+\/)?[^/]+/.exec(name);
    return !existsSync(join(appDir, "node_modules", packageName));
  });
  expect(names).not.toEqual([]);
  expect(missing).toEqual([]);
});
