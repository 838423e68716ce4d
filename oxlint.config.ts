import { defineConfig, type OxlintOverride } from "oxlint";

// Each imports only those after it.
const PACKAGES = ["mobile", "sample", "diary", "backup", "storage", "import", "files", "model"];
const LAYERS = ["app", "screens", "backup", "components", "state", "device", "theme", "text"];

/** These only draw, or only compute. Any other package is for src/device/ until it is listed. */
const FREE_TO_USE = [
  "@gorhom/bottom-sheet",
  "@legendapp/list/*",
  "@meetup/backup",
  "@meetup/diary",
  "@meetup/files",
  "@meetup/import",
  "@meetup/model",
  "@react-navigation/*",
  "@reduxjs/**",
  "expo-image",
  "expo-status-bar",
  "react",
  "react-error-boundary",
  "react-native",
  "react-native-gesture-handler",
  "react-native-reanimated",
  "react-native-reanimated-carousel",
  "react-native-safe-area-context",
  "react-native-svg",
  "react-native-worklets",
  "react-native-zoom-toolkit",
  "react-redux",
  "svgpath",
];

interface Ban {
  regex?: string;
  group?: string[];
  message: string;
}

const NATIVE: Ban = {
  // Whatever is not relative. Without a slash, a glob would match the end of any path.
  group: ["{[a-z]*,/}", "[a-z@]*/**", ...FREE_TO_USE.map((name) => `!${name}`)],
  message: "Only src/device/ may use a native module. List a harmless package in FREE_TO_USE.",
};
const NATIVE_CALLS = {
  name: "react-native",
  importNames: [
    "AccessibilityInfo",
    "Alert",
    "AppState",
    "BackHandler",
    "Linking",
    "NativeModules",
    "Share",
  ],
  message: "Only src/device/ may use a native module.",
};
const BARE_INPUT = {
  name: "react-native",
  importNames: ["TextInput"],
  message: "Use TextField, SearchBox or LimitedInput, which refuse a huge paste.",
};
const SAMPLE: Ban = {
  regex: "^@meetup/sample(/|$)",
  message: "Only edition.demo.ts may use the sample generator.",
};

/** An override replaces the rule, so each one repeats the bans that hold everywhere. */
function ban(files: string, ...bans: Ban[]): OxlintOverride {
  const patterns = [
    ...bans,
    {
      regex: "^node:|^@meetup/[^/]+/testing$",
      message: "This code runs on a phone, where there is no Node.",
    },
    {
      regex: `(^|/)(packages|apps)/|^(\\.\\./)+(${PACKAGES.join("|")})/(src|testing)/`,
      message: "Import a package by its name.",
    },
  ];
  const paths = bans.includes(NATIVE) ? [NATIVE_CALLS, BARE_INPUT] : [];
  return { files: [files], rules: { "no-restricted-imports": ["error", { paths, patterns }] } };
}

const above = (order: string[], name: string): string =>
  order.slice(0, order.indexOf(name)).join("|");

const packageBans = PACKAGES.slice(1).map((name) =>
  ban(`packages/${name}/src/**`, {
    regex: `^(@meetup/(${above(PACKAGES, name)})|react|expo|@react-)`,
    message: `Imports run one way: ${PACKAGES.join(" → ")}.`,
  }),
);

const layerBans = LAYERS.slice(1).map((name) =>
  ban(`apps/mobile/src/${name}/**`, name === "device" ? SAMPLE : NATIVE, {
    regex: `^(\\.\\./)+(${above(LAYERS, name)})/`,
    message: `Imports run one way: ${LAYERS.join(" → ")}.`,
  }),
);

const notInHermes = { message: "Hermes lacks it." };

const LOCAL_TIME = [
  "getTimezoneOffset",
  "getFullYear",
  "getMonth",
  "getDate",
  "getDay",
  "getHours",
  "toLocaleDateString",
  "toLocaleTimeString",
];
const staleInHermes = { message: "Hermes keeps the old zone after travel. Use wallTimeAt." };
const MISSING_INTL = [
  "Segmenter",
  "PluralRules",
  "RelativeTimeFormat",
  "ListFormat",
  "Locale",
  "DisplayNames",
];

export default defineConfig({
  plugins: ["eslint", "typescript", "oxc", "unicorn", "import", "react"],
  categories: { correctness: "error" },
  rules: {
    eqeqeq: ["error", "smart"],
    "typescript/no-explicit-any": "error",
    "typescript/ban-ts-comment": "error",
    "react/rules-of-hooks": "error",
    "import/no-self-import": "error",
  },
  overrides: [
    {
      files: ["apps/mobile/index.ts", "apps/mobile/src/**", "packages/*/src/**"],
      rules: {
        "react/forbid-elements": [
          "error",
          {
            forbid: [
              {
                element: "Pressable",
                message: "Use Touch or Press, which take a double tap once.",
              },
            ],
          },
        ],
        "react/forbid-component-props": [
          "error",
          {
            forbid: ["aria-live", "accessibilityLiveRegion"].map((propName) => ({
              propName,
              message: "Use useAnnouncement: iOS has no live regions.",
            })),
          },
        ],
        "import/no-cycle": ["error", { ignoreTypes: false }],
        "no-restricted-globals": ["error", { name: "Temporal", ...notInHermes }],
        "no-restricted-properties": [
          "error",
          { property: "toSorted", ...notInHermes },
          { object: "Array", property: "fromAsync", ...notInHermes },
          ...MISSING_INTL.map((property) => ({ object: "Intl", property, ...notInHermes })),
          ...LOCAL_TIME.map((property) => ({ property, ...staleInHermes })),
        ],
      },
    },
    ...packageBans,
    ban("apps/mobile/index.ts", SAMPLE),
    ban("apps/mobile/src/**", NATIVE),
    ...layerBans,
    ban("apps/mobile/src/components/{controls,hooks}/**", NATIVE, {
      regex: `^(\\.\\./)+(${above(LAYERS, "device")}|diary|form|lists|period|screen)/`,
      message: "A plain control or hook knows nothing of the diary, the store or a screen.",
    }),
    ban("apps/mobile/src/app/edition.demo.ts"),
    ban("apps/mobile/src/app/failure/**", NATIVE, {
      regex: "/screens/",
      message: "A failure screen must work when the other screens don't.",
    }),
    {
      files: ["**/*.test.{ts,tsx}"],
      rules: { "no-restricted-imports": "off", "no-restricted-properties": "off" },
    },
  ],
});
