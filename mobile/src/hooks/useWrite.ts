import { undo, type Store, type Writer } from "@daybook/store";
import { showError, showToast } from "../state/overlays";
import { useTranslator } from "../state/translator";
import { useStore } from "./useStore";

/** Writes, then says `message` with an Undo beside it. A failure is thrown, for a form to show. */
export async function writeWithUndo<T>(
  store: Store,
  message: string,
  work: (writer: Writer) => Promise<T>,
): Promise<T> {
  const { result, changes } = await store.write(async (writer) => ({
    result: await work(writer),
    changes: writer.changes,
  }));
  const takeBack = (): void => void store.write((writer) => undo(writer, changes)).catch(showError);
  // The second tap of a double tap changes nothing, and must not replace the Undo of the first.
  if (changes.length > 0)
    showToast({ message, action: { label: useTranslator.getState().t("common.undo"), run: takeBack } });
  return result;
}

/**
 * For changes made outside a form's Save. A failure shows as a toast, and the answer says whether it worked.
 * With `undoableAs`, success shows that message with an Undo.
 */
export function useWrite(): (
  work: (writer: Writer) => Promise<unknown>,
  undoableAs?: string,
) => Promise<boolean> {
  const store = useStore();
  return (work, undoableAs) =>
    (undoableAs ? writeWithUndo(store, undoableAs, work) : store.write(work)).then(
      () => true,
      (error: unknown) => (showError(error), false),
    );
}
