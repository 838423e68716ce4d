import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";
import { renderUnicodeCompact } from "uqr";
import { expoEnv, runExpo } from "./expo.ts";
import type { Edition } from "./expo.ts";

const DEFAULT_PORT = "8081";

function printQrCode(args: string[]): void {
  const { port } = parseArgs({
    args,
    options: { port: { type: "string", short: "p", default: DEFAULT_PORT } },
    strict: false,
  }).values;
  const lan = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === "IPv4" && !entry.internal);
  if (!lan) return console.log("This computer is on no network, so a phone can't reach it.");

  const url = `exp://${lan.address}:${port}`;
  console.log(`${renderUnicodeCompact(url)}\nOn a phone with Expo Go, scan this or open ${url}`);
}

/** Serves the app to phones and browsers until it is stopped. */
export async function startDevServer(edition: Edition, args: string[]): Promise<void> {
  // Expo prints its own code only in an interactive terminal on a desktop.
  if (expoEnv.EXPO_UNSTABLE_HEADLESS || process.env.CI || !process.stdout.isTTY) printQrCode(args);
  const succeeded = await runExpo(["start", "--go", ...args], { DIARY_EDITION: edition });
  process.exitCode = succeeded ? 0 : 1;
}
