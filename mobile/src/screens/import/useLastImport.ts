import type { Change, ImportKind } from "@daybook/core";
import type { Store } from "@daybook/store";
import { undoImport } from "@daybook/store/import";
import { create } from "zustand";
import { useBook } from "../../hooks/useBook";
import { useStore } from "../../hooks/useStore";
import { confirm, showError, showToast } from "../../state/overlays";
import { useTranslator } from "../../state/translator";

export interface LastImport {
  store: Store;
  bookId: string;
  fileName: string;
  kind: ImportKind;
  saved: number;
  rejected: number;
  /** Shares the rejected rows as a file. */
  shareRejected: () => void;
  changes: readonly Change[];
}

// It outlives the screen, since a mistake is often seen only in the lists.
const useLast = create<{ last: LastImport | null }>(() => ({ last: null }));

export const keepLastImport = (last: LastImport): void => useLast.setState({ last });

/** The last import since the app was opened, if it went into the open book. */
export function useLastImport(): LastImport | null {
  const { last } = useLast();
  const [store, book] = [useStore(), useBook()];
  return last?.store === store && last.bookId === book.id ? last : null;
}

export async function undoLastImport({ store, changes, saved }: LastImport): Promise<void> {
  const { t } = useTranslator.getState();
  const question = {
    title: t("imports.undo"),
    message: t("imports.undoWarning", { count: saved }),
    confirmLabel: t("common.undo"),
  };
  if (!(await confirm({ ...question, destructive: true }))) return;
  try {
    await store.write((writer) => undoImport(writer, changes));
    useLast.setState({ last: null });
    showToast({ message: t("imports.undone") });
  } catch (error) {
    showError(error);
  }
}
