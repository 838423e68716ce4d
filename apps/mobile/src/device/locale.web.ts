import type { DeviceLocale } from "../text/formats";

// expo-localization reports no first weekday in a browser. Intl counts from Monday as 1.
interface LocaleWithWeek extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

export function readLocale(): DeviceLocale {
  // Chromium on a bare Linux appends "@posix", which is not part of a language tag.
  const tag = navigator.language.replace(/@.*/, "");
  // oxlint-disable-next-line no-restricted-properties -- this file never runs on Hermes
  const locale: LocaleWithWeek = new Intl.Locale(tag);
  return { tag, firstWeekday: (locale.getWeekInfo?.().firstDay ?? 7) % 7, uses24Hours: undefined };
}
