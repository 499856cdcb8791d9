import type { Translator } from "@daybook/i18n";
import { colorScheme } from "nativewind";
import type { Scheme } from "../theme";

/** nativewind's `system` stays light in a browser, so it is given the resolved scheme. */
export function applyTheme({ resolved }: { resolved: Scheme }): void {
  colorScheme.set(resolved);
  document.documentElement.style.colorScheme = resolved;
}

export async function applyLanguage({ language, direction }: Translator): Promise<void> {
  Object.assign(document.documentElement, { lang: language, dir: direction });
}
