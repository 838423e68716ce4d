import { Platform } from "react-native";
import { doubleNativeModule } from "../support/native";

// Weekdays count from Sunday, which is 1.
const UNITED_STATES = {
  languageTag: "en-US",
  furtherLanguages: [] as string[],
  uses24hourClock: false,
  firstWeekday: 1,
  timeZone: process.env.TZ,
};

let settings = UNITED_STATES;
const listeners = new Set<() => void>();

export const localization = {
  /**
   * The phone's language and region settings. Set them before launching the app, but for the time
   * zone, which can change at any moment. As on Hermes, `Date` does not follow it.
   */
  set(changes: Partial<typeof UNITED_STATES>) {
    settings = { ...settings, ...changes };
  },
  /** As Android does when a setting changes under a running app. Call it inside `act`. */
  announce() {
    for (const listener of listeners) listener();
  },
};

doubleNativeModule("ExpoLocalization", {
  getLocales: () =>
    [settings.languageTag, ...settings.furtherLanguages].map((languageTag) => {
      const { language, region = null } = new Intl.Locale(languageTag);
      return { languageTag, languageCode: language, regionCode: region };
    }),
  getCalendars() {
    const { timeZone, uses24hourClock, firstWeekday } = settings;
    return [{ calendar: "gregory", timeZone, uses24hourClock, firstWeekday }];
  },
  addListener(_event: string, listener: () => void) {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  },
});

// Hermes takes the calendar from the language and region alone, and on iOS the digits too.
const ON_HERMES = {
  construct(Real, [tag, options]) {
    const numberingSystem = Platform.OS === "ios" ? undefined : options?.numberingSystem;
    const asked = (tag ?? settings.languageTag).replace(/-u-.*/, "");
    // The phones' data still gives Saudi Arabia the Islamic calendar, and Node's no longer does.
    const calendar = asked === "ar-SA" ? "islamic-umalqura" : undefined;
    return new Real(asked, { ...options, calendar, numberingSystem });
  },
};

beforeEach(() => {
  settings = UNITED_STATES;
  // The fake timers have just made a new `Intl`.
  Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, ON_HERMES);
});
