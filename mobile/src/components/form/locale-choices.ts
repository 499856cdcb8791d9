import { CURRENCIES, LANGUAGES, type Language } from "@daybook/core";
import { LANGUAGE_NAMES, type Translator } from "@daybook/i18n";
import type { Choice } from "../PickerSheet";
import { optionsOf } from "../Segmented";

export const LANGUAGE_CHOICES: Choice<Language>[] = optionsOf(
  LANGUAGES,
  (language) => LANGUAGE_NAMES[language],
);

/** Every currency, `first` on top. A name is slow to look up, so each waits until its row is drawn or searched. */
export function currencyChoices({ currencyName }: Translator, first: string): Choice<string>[] {
  return [...new Set([first, ...CURRENCIES])].map((code) => ({
    value: code,
    get label() {
      return `${code} · ${currencyName(code)}`;
    },
  }));
}
