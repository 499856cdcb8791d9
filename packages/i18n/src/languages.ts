import { LANGUAGES, type Language } from "@daybook/core";

/** Each language by the name that its own speakers look for. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: "English",
  es: "Español",
  pt: "Português",
  fr: "Français",
  de: "Deutsch",
  it: "Italiano",
  ru: "Русский",
  tr: "Türkçe",
  ar: "العربية",
  ur: "اردو",
  hi: "हिन्दी",
  bn: "বাংলা",
  id: "Bahasa Indonesia",
  vi: "Tiếng Việt",
  sw: "Kiswahili",
  zh: "简体中文",
  ja: "日本語",
};

export type Direction = "ltr" | "rtl";

export const directionOf = (language: Language): Direction =>
  language === "ar" || language === "ur" ? "rtl" : "ltr";

export const isLanguage = (code: unknown): code is Language =>
  LANGUAGES.some((language) => language === code);
