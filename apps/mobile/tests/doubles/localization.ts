import { doubleNativeModule } from "../support/native";

// Weekdays count from Sunday, which is 1.
const UNITED_STATES = { languageTag: "en-US", uses24hourClock: false, firstWeekday: 1 };

let settings = UNITED_STATES;

export const localization = {
  /** The phone's language and region settings. Set them before launching the app. */
  set(changes: Partial<typeof UNITED_STATES>) {
    settings = { ...settings, ...changes };
  },
};

doubleNativeModule("ExpoLocalization", {
  getLocales() {
    const { language, region = null } = new Intl.Locale(settings.languageTag);
    return [{ languageTag: settings.languageTag, languageCode: language, regionCode: region }];
  },
  getCalendars() {
    const { uses24hourClock, firstWeekday } = settings;
    return [{ calendar: "gregory", timeZone: process.env.TZ, uses24hourClock, firstWeekday }];
  },
  addListener: () => ({ remove() {} }),
});

beforeEach(() => void (settings = UNITED_STATES));
