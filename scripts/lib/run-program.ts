import { spawn } from "node:child_process";
import { once } from "node:events";
import { delimiter, dirname, join } from "node:path";
import { rootDir } from "./paths.ts";

export interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
}

/** Runs a program or an installed package's command in this terminal. True if it succeeded. */
export async function runProgram(
  program: string,
  args: string[],
  { cwd = rootDir, env }: RunOptions = {},
): Promise<boolean> {
  const PATH = [join(cwd, "node_modules", ".bin"), dirname(process.execPath), process.env.PATH];
  const child = spawn(program, args, {
    cwd,
    env: { ...process.env, ...env, PATH: PATH.join(delimiter) },
    stdio: "inherit",
  });
  // Otherwise a command that is told to stop would leave Metro running on its port.
  const stop = (): never => {
    child.kill();
    process.exit(1);
  };
  process.once("SIGTERM", stop);
  const [status] = await once(child, "exit").finally(() => process.off("SIGTERM", stop));
  return status === 0;
}
