import type { Language } from "@daybook/core";
import { english, loadTranslator, type Translator } from "@daybook/i18n";
import { create } from "zustand";
import { deviceRegion } from "./settings";

/** Words, numbers and dates in the app's language. Outside a component, use `useTranslator.getState()`. */
export const useTranslator = create<Translator>(() => english);

const loaded = new Map<Language, Translator>();

/** Any language, with this device's region: for statements and reminders in a party's own. */
export async function translatorFor(language: Language): Promise<Translator> {
  if (!loaded.has(language)) loaded.set(language, await loadTranslator(language, deviceRegion()));
  return loaded.get(language)!;
}
