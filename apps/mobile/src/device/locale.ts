import { getCalendars, getLocales } from "expo-localization";
import type { DeviceLocale } from "../text/formats";

export function readLocale(): DeviceLocale {
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  return {
    tag: getLocales()[0].languageTag,
    // Both systems count from Sunday as 1.
    firstWeekday: (firstWeekday ?? 1) - 1,
    uses24Hours: uses24hourClock ?? undefined,
  };
}
