import { useEffect, useState } from "react";
import { applyLanguage, applyTheme } from "../platform/appearance";
import { showError } from "../state/overlays";
import { restoring, useSettings } from "../state/settings";
import { followTheClock } from "../state/today";
import { translatorFor, useTranslator } from "../state/translator";
import { useScheme } from "../theme";

async function speakChosenLanguage(): Promise<void> {
  const translator = await translatorFor(useSettings.getState().language);
  if (translator.language !== useSettings.getState().language) return;
  useTranslator.setState(translator, true);
  await applyLanguage(translator);
}

/** Restores the settings and keeps theme, language and date in step with them. True once the app can draw. */
export function useStartUp(): boolean {
  const [isReady, setReady] = useState(false);
  const preference = useSettings(({ theme }) => theme);
  const resolved = useScheme();

  useEffect(() => applyTheme({ preference, resolved }), [preference, resolved]);
  useEffect(followTheClock, []);
  useEffect(() => {
    if (!isReady) {
      void Promise.all(restoring)
        .then(() => speakChosenLanguage())
        .catch(showError)
        .then(() => setReady(true));
      return;
    }
    return useSettings.subscribe(({ language }, before) => {
      if (language !== before.language) speakChosenLanguage().catch(showError);
    });
  }, [isReady]);
  return isReady;
}
