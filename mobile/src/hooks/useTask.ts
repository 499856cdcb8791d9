import { useState } from "react";
import { showError } from "../state/overlays";

/** Work behind a button outside a form: whether it is running, and a toast if it fails. */
export function useTask(work: () => Promise<unknown>): { busy: boolean; onPress: () => void } {
  const [busy, setBusy] = useState(false);
  function onPress(): void {
    if (busy) return;
    setBusy(true);
    void work()
      .catch(showError)
      .finally(() => setBusy(false));
  }
  return { busy, onPress };
}
