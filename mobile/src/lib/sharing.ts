import { Linking } from "react-native";
import { shareText } from "../platform/files";
import { showError, showToast } from "../state/overlays";
import { useTranslator } from "../state/translator";

/** Hands a link to the app that takes it, and says so if there is none. True if it went. */
export function openLink(url: string): Promise<boolean> {
  return Linking.openURL(url).then(
    () => true,
    () => (showToast({ message: useTranslator.getState().t("reminders.cannotOpen"), isError: true }), false),
  );
}

/** Opens the share sheet with a text, or copies it where there is none. True unless it was called off. */
export async function shareMessage(text: string): Promise<boolean> {
  const outcome = await shareText(text).catch(showError);
  if (outcome === "copied") showToast({ message: useTranslator.getState().t("common.copied") });
  return outcome === "copied" || outcome === "shared";
}
