import type { Translator } from "@daybook/i18n";
import { reloadAppAsync } from "expo";
import { colorScheme } from "nativewind";
import { I18nManager } from "react-native";
import type { Settings } from "../state/settings";
import type { Scheme } from "../theme";

/** Setting a scheme hides the system's from the app, so `system` is passed on as it is. */
export function applyTheme({ preference }: { preference: Settings["theme"]; resolved: Scheme }): void {
  colorScheme.set(preference);
}

/** A phone lays out in a new direction only after a reload, which is made only for a choice of the user's. */
export async function applyLanguage({ direction }: Translator, wasJustChosen: boolean): Promise<void> {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if (wasJustChosen && I18nManager.isRTL !== isRtl) await reloadAppAsync();
}
