import type { ExpoConfig } from "expo/config";
import { readSystemTexts } from "./plugins/system-texts.mts";

const APP_ID = "app.friendmeetuplog.diary";
const PAPER = { light: "#FBF7F0", dark: "#1C1916" };
const ACCENT = "#1B62D1";
const TEXTS = readSystemTexts(__dirname);

const config: ExpoConfig = {
  name: "Friend Meetup Log",
  slug: "friend-meetup-log",
  version: "3.0.0",
  platforms: ["ios", "android", "web"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: Object.fromEntries(
    Object.entries(TEXTS).map(([language, { photoAccess }]) => [
      language,
      { ios: { NSPhotoLibraryUsageDescription: photoAccess } },
    ]),
  ),
  updates: { enabled: false },
  experiments: { reactCompiler: true, baseUrl: process.env.DIARY_BASE_URL },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    // Plain HTTP is for Metro on the local network, in a debug build.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // The rules of with-direct-transfer keep the diary out of the cloud.
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      monochromeImage: "./assets/adaptive-icon-monochrome.png",
      backgroundColor: PAPER.light,
    },
  },
  web: { output: "single", favicon: "./assets/favicon.png" },
  plugins: [
    "./plugins/with-least-access.ts",
    "./plugins/with-direct-transfer.ts",
    "@react-native-community/datetimepicker",
    // A mirrored grid would part the numbers from the faces. The list turns on the per-app setting.
    ["expo-localization", { supportsRTL: false, supportedLocales: Object.keys(TEXTS) }],
    [
      "expo-image-picker",
      {
        photosPermission: TEXTS.en?.photoAccess,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      "expo-notifications",
      { icon: "./assets/notification-icon.png", color: ACCENT, enableRemoteNotifications: false },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash.png",
        imageWidth: 180,
        backgroundColor: PAPER.light,
        dark: { image: "./assets/splash.png", backgroundColor: PAPER.dark },
      },
    ],
  ],
};

export default config;
