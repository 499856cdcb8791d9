import type { Language } from "@daybook/core";
import {
  ar,
  bn,
  de,
  en as enPlural,
  es,
  fr,
  hi,
  id,
  it,
  ja,
  pt,
  ru,
  sw,
  tr,
  ur,
  vi,
  zh,
} from "make-plural/cardinals";
import type { Catalog } from "./catalog";
import { en } from "./locales/en";
import { createTranslator, type Translator } from "./translator";

const PLURALS = { en: enPlural, es, pt, fr, de, it, ru, tr, ar, ur, hi, bn, id, vi, sw, zh, ja };

/** Every language but English is fetched when it is first used. */
export const CATALOGS: Partial<Record<Language, () => Promise<Catalog>>> = {
  en: async () => en,
};

export const english: Translator = createTranslator("en", en, PLURALS.en);

export async function loadTranslator(language: Language, region?: string | null): Promise<Translator> {
  return createTranslator(language, (await CATALOGS[language]?.()) ?? en, PLURALS[language], region);
}
