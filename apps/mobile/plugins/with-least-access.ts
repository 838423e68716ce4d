// Takes away the Android permissions that Expo's template and the libraries ask for and the diary
// has no use for. Without INTERNET, the system itself keeps a release build off the network.
import { join } from "node:path";
import { AndroidConfig, withDangerousMod } from "expo/config-plugins";
import type { ConfigPlugin } from "expo/config-plugins";

const INTERNET = "android.permission.INTERNET";

const UNUSED_PERMISSIONS = [
  INTERNET,
  "android.permission.ACCESS_NETWORK_STATE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // Firebase Messaging, which expo-notifications brings for remote notifications.
  "android.permission.WAKE_LOCK",
  "com.google.android.c2dm.permission.RECEIVE",
  // ShortcutBadger, which it brings for counts on the app's icon.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

/** A debug build loads its code from Metro, so its own manifest takes INTERNET back. */
const withInternetForDebugging: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    "android",
    async (mod) => {
      for (const variant of ["debug", "debugOptimized"]) {
        const sources = join(mod.modRequest.platformProjectRoot, "app", "src");
        const file = join(sources, variant, "AndroidManifest.xml");
        const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        const existing = xml.manifest["uses-permission"] ?? [];
        xml.manifest["uses-permission"] = [
          ...existing.filter(({ $ }) => $["android:name"] !== INTERNET),
          { $: { "android:name": INTERNET, "tools:node": "replace" } },
        ];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, xml);
      }
      return mod;
    },
  ]);

const withLeastAccess: ConfigPlugin = (config) =>
  withInternetForDebugging(
    AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_PERMISSIONS),
  );

export default withLeastAccess;
