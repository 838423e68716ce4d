import { useEffect, useState } from "react";
import { chooseLanguage, type DeviceLocale } from "../../text/catalogue";

// expo-localization reports no first weekday in a browser. Intl counts from Monday as 1.
interface LocaleWithWeek extends Intl.Locale {
  getWeekInfo?(): { firstDay: number };
}

export function readLocale(): DeviceLocale {
  // Chromium on a bare Linux appends "@posix", which is not part of a language tag.
  const chosen = chooseLanguage(navigator.languages.map((tag) => tag.replace(/@.*/, "")));
  // oxlint-disable-next-line no-restricted-properties -- this file never runs on Hermes
  const locale: LocaleWithWeek = new Intl.Locale(chosen.tag);
  const firstWeekday = (locale.getWeekInfo?.().firstDay ?? 7) % 7;
  return { ...chosen, firstWeekday, uses24Hours: undefined };
}

export function useLocale(): DeviceLocale {
  const [locale, setLocale] = useState(readLocale);
  useEffect(() => {
    const follow = (): void => setLocale(readLocale());
    window.addEventListener("languagechange", follow);
    return () => window.removeEventListener("languagechange", follow);
  }, []);
  return locale;
}

/** A screen reader takes its voice from this, and the browser its fonts and line breaks. */
export function declareLanguage(language: string): void {
  document.documentElement.lang = language;
}
