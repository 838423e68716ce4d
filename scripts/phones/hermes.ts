import { createRequire } from "node:module";
import { devNull } from "node:os";
import { dirname, join } from "node:path";
import { appDir } from "../lib/paths.ts";
import { runProgram } from "../lib/run-program.ts";

const reactNative = createRequire(join(appDir, "index.ts")).resolve("react-native/package.json");
const compilers = dirname(createRequire(reactNative).resolve("hermes-compiler/package.json"));

/** Without the optimiser, which takes most of the time and refuses nothing. */
export async function hermesCompiles(bundles: string[]): Promise<boolean> {
  const isLinux = process.platform === "linux";
  if (isLinux && process.arch !== "x64") {
    console.log("Not compiled: React Native ships no Hermes compiler for Linux on Arm.");
    return true;
  }
  const hermesc = join(compilers, "hermesc", isLinux ? "linux64-bin" : "osx-bin", "hermesc");
  return runProgram(hermesc, ["-emit-binary", "-O0", "-w", "-out", devNull, ...bundles]);
}
