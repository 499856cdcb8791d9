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

/** Every language but English is machine-made, and is fetched when it is first used. */
export const CATALOGS: Record<Language, () => Promise<{ default: Catalog }>> = {
  en: async () => ({ default: en }),
  es: () => import("./locales/es.json"),
  pt: () => import("./locales/pt.json"),
  fr: () => import("./locales/fr.json"),
  de: () => import("./locales/de.json"),
  it: () => import("./locales/it.json"),
  ru: () => import("./locales/ru.json"),
  tr: () => import("./locales/tr.json"),
  ar: () => import("./locales/ar.json"),
  ur: () => import("./locales/ur.json"),
  hi: () => import("./locales/hi.json"),
  bn: () => import("./locales/bn.json"),
  id: () => import("./locales/id.json"),
  vi: () => import("./locales/vi.json"),
  sw: () => import("./locales/sw.json"),
  zh: () => import("./locales/zh.json"),
  ja: () => import("./locales/ja.json"),
};

export const english: Translator = createTranslator("en", en, PLURALS.en);

export async function loadTranslator(language: Language, region?: string | null): Promise<Translator> {
  const catalog = (await CATALOGS[language]()).default;
  return createTranslator(language, catalog, PLURALS[language], region);
}
