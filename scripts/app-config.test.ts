// What a native build will be allowed to do, read from the config without any native SDK.
import { execFileSync } from "node:child_process";
import { globSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { expect, test } from "vitest";
import { expoEnv } from "./lib/expo.ts";
import { appDir } from "./lib/paths.ts";

function expoJson(program: string, ...args: string[]) {
  const path = join(appDir, "node_modules", "expo", "bin", program);
  const options = { cwd: appDir, env: { ...process.env, ...expoEnv }, encoding: "utf8" } as const;
  return JSON.parse(execFileSync(process.execPath, [path, ...args, "--json"], options));
}

const config = expoJson("cli", "config", "--type", "introspect");
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

/** Gradle merges in the manifest of every linked library, which the introspection leaves out. */
function libraryPermissions() {
  const { modules } = expoJson("autolinking", "resolve", "--platform", "android");
  const { dependencies } = expoJson("autolinking", "react-native-config", "--platform", "android");
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  return projects
    .flatMap(({ sourceDir }) =>
      globSync("src/main/AndroidManifest.xml", { cwd: sourceDir }).map((name) =>
        join(sourceDir, name),
      ),
    )
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
}

test("an Android release build may only vibrate, remind and, up to Android 12, read photos", () => {
  const own = manifest["uses-permission"].map(({ $ }) => $);
  const blocked = own
    .filter((entry) => entry["tools:node"] === "remove")
    .map((entry) => entry["android:name"]);
  const asked = new Set([...own.map((entry) => entry["android:name"]), ...libraryPermissions()]);

  expect([...asked].filter((name) => !blocked.includes(name)).sort()).toEqual([
    "android.permission.POST_NOTIFICATIONS",
    "android.permission.READ_EXTERNAL_STORAGE",
    "android.permission.RECEIVE_BOOT_COMPLETED",
    "android.permission.VIBRATE",
    // The photo picker asks for this together with reading, and fails without it.
    "android.permission.WRITE_EXTERNAL_STORAGE",
  ]);
  const storage = own.filter((entry) => entry["android:name"].endsWith("_EXTERNAL_STORAGE"));
  expect(storage.map((entry) => entry["android:maxSdkVersion"])).toEqual(["32", "32"]);
  expect(blocked).toContain("android.permission.INTERNET");
});

test("Android doesn't upload the diary to its cloud backup", () => {
  expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("iOS asks for the photo library and nothing else", () => {
  const prompts = Object.keys(ios.infoPlist).filter((key) => key.endsWith("UsageDescription"));
  expect(prompts).toEqual(["NSPhotoLibraryUsageDescription"]);
  expect(ios.infoPlist.NSPhotoLibraryUsageDescription).toContain("never uploads");
});

test("iOS has no push, background work or file sharing", () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist).not.toHaveProperty("UIBackgroundModes");
  expect(ios.infoPlist).not.toHaveProperty("UIFileSharingEnabled");
  expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});
