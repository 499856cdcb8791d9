import { showError } from "../state/overlays";
import { useOneAtATime } from "./useOneAtATime";

/** Work behind a button outside a form: whether it is running, and a toast if it fails. */
export function useTask(work: () => Promise<unknown>): { busy: boolean; onPress: () => void } {
  const [busy, start] = useOneAtATime();
  return { busy, onPress: () => void start(work).catch(showError) };
}
