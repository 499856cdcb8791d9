import type { Translator } from "@daybook/i18n";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { colorScheme } from "nativewind";
import { I18nManager } from "react-native";
import type { Settings } from "../state/settings";
import type { Scheme } from "../theme";

/** Setting a scheme hides the system's from the app, so `system` is passed on as it is. */
export function applyTheme({ preference }: { preference: Settings["theme"]; resolved: Scheme }): void {
  colorScheme.set(preference);
}

const LAST_DIRECTION = "daybook.direction";

/**
 * A phone lays out in a new direction only after a reload, and a first launch may start in the wrong one. Each
 * direction gets one try, since a host that resets it, as Expo Go does, would otherwise reload for ever.
 */
export async function applyLanguage({ direction }: Translator): Promise<void> {
  const isRtl = direction === "rtl";
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
  if ((await AsyncStorage.getItem(LAST_DIRECTION)) === direction) return;
  // AsyncStorage works in order, so after this the chosen language is on disk too.
  await AsyncStorage.setItem(LAST_DIRECTION, direction);
  if (I18nManager.isRTL !== isRtl) await reloadAppAsync();
}
