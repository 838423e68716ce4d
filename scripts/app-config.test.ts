// What a native build will be allowed to do, read from the config without any native SDK.
import { execFileSync } from "node:child_process";
import {
  cpSync,
  globSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import * as catalogues from "../apps/mobile/src/text/languages.ts";
import { expoEnv } from "./lib/expo.ts";
import { appDir } from "./lib/paths.ts";

function expo(program: string, ...args: string[]) {
  const path = join(appDir, "node_modules", "expo", "bin", program);
  const options = { cwd: appDir, env: { ...process.env, ...expoEnv }, encoding: "utf8" } as const;
  return execFileSync(process.execPath, [path, ...args], options);
}

const expoJson = (program: string, ...args: string[]) =>
  JSON.parse(expo(program, ...args, "--json"));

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

/** Generates the Android project from a copy of the config, and returns its `src/main`. */
function generateAndroid() {
  const copy = mkdtempSync(join(tmpdir(), "diary-android-"));
  onTestFinished(() => rmSync(copy, { recursive: true }));
  const { _internal, mods: _mods, ...settings } = config;
  // Drawing the icons would take most of the time.
  const withoutImages = (_, value) =>
    typeof value === "string" && value.endsWith(".png") ? undefined : value;
  writeFileSync(join(copy, "app.json"), JSON.stringify({ expo: settings }, withoutImages));
  for (const name of ["package.json", "plugins"])
    cpSync(join(appDir, name), join(copy, name), { recursive: true });
  for (const name of ["assets", "node_modules", "src"])
    symlinkSync(join(appDir, name), join(copy, name));
  expo("cli", "prebuild", copy, "--platform", "android", "--no-install");
  return join(copy, "android", "app", "src", "main");
}

test("Android hands the diary to a new phone, and on no version to its cloud backup", async () => {
  const main = generateAndroid();
  const { XML } = createRequire(join(appDir, "package.json"))("expo/config-plugins");
  const read = (path) => XML.readXMLAsync({ path: join(main, path) });
  const [{ $: app }] = (await read("AndroidManifest.xml")).manifest.application;
  const rulesOf = (attribute) => read(`${app[attribute].replace("@", "res/")}.xml`);
  const whole = (...domains) => domains.map((domain) => ({ $: { domain, path: "." } }));
  const everything = whole(
    "root",
    "file",
    "database",
    "sharedpref",
    "device_root",
    "device_file",
    "device_database",
    "device_sharedpref",
    "external",
  );

  expect(app["android:allowBackup"]).toBe("true");
  expect(await rulesOf("android:dataExtractionRules")).toEqual({
    "data-extraction-rules": {
      "cloud-backup": [{ exclude: everything }],
      "device-transfer": [
        { include: whole("file"), exclude: [{ $: { domain: "file", path: "this-installation" } }] },
      ],
    },
  });
  expect(await rulesOf("android:fullBackupContent")).toEqual({
    "full-backup-content": { exclude: everything },
  });
});

test("both systems offer each language for this app alone, and iOS asks for photos in it", () => {
  const languages = Object.keys(catalogues).sort();
  expect(ios.infoPlist.CFBundleLocalizations).toEqual(languages);
  expect(manifest.application[0].$["android:localeConfig"]).toBe("@xml/locales_config");
  for (const [language, { system, writing }] of Object.entries(catalogues)) {
    expect(writing.language).toBe(language);
    expect(config.locales[language].ios.NSPhotoLibraryUsageDescription).toBe(system.photoAccess);
  }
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
