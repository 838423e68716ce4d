import { createContext, use } from "react";
import type { Catalogue } from "./en";
import type { Region } from "./formats";
import * as catalogues from "./languages";

export type { Catalogue };

export type Language = keyof typeof catalogues;

export interface DeviceLocale extends Region {
  language: Language;
}

// oxlint-disable-next-line import/namespace -- the type checks the key
export const catalogueOf = (language: Language): Catalogue => catalogues[language];

const isSpoken = (code: string): code is Language => Object.hasOwn(catalogues, code);

/**
 * The first of the device's languages that the app speaks, and the tag to spell dates by. English
 * also stands in for every other language, so it keeps the dates of the device's first.
 */
export function chooseLanguage(tags: readonly string[]): Pick<DeviceLocale, "language" | "tag"> {
  for (const tag of tags) {
    const language = tag.replace(/-.*/, "");
    if (language === "en") break;
    if (isSpoken(language)) return { language, tag };
  }
  return { language: "en", tag: tags[0] ?? "en" };
}

export const TextContext = createContext<Catalogue | null>(null);

export const useText = (): Catalogue => use(TextContext) ?? catalogues.en;
