import { useRef, useState } from "react";
import { showError } from "../state/overlays";

/** Work behind a button outside a form: whether it is running, and a toast if it fails. */
export function useTask(work: () => Promise<unknown>): { busy: boolean; onPress: () => void } {
  const [busy, setBusy] = useState(false);
  const isRunning = useRef(false);
  function onPress(): void {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    void work()
      .catch(showError)
      .finally(() => setBusy((isRunning.current = false)));
  }
  return { busy, onPress };
}
