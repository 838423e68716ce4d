import {
  getCalendars,
  getLocales,
  useCalendars,
  useLocales,
  type Calendar,
  type Locale,
} from "expo-localization";
import { chooseLanguage, type DeviceLocale } from "../../text/catalogue";

// A language chosen for this app alone comes first in the list.
function localeOf(locales: Locale[], { firstWeekday, uses24hourClock }: Calendar): DeviceLocale {
  return {
    ...chooseLanguage(locales.map(({ languageTag }) => languageTag)),
    // Both systems count from Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
    uses24Hours: uses24hourClock ?? undefined,
  };
}

export const readLocale = (): DeviceLocale => localeOf(getLocales(), getCalendars()[0]);

/** iOS restarts an app whose language changes. Android leaves it running. */
export const useLocale = (): DeviceLocale => localeOf(useLocales(), useCalendars()[0]);

/** Only a page has to say what language it is in. */
export function declareLanguage(_language: string): void {}
