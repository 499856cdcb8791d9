import { create } from "zustand";
import { useTranslator } from "./translator";

export interface Toast {
  message: string;
  isError?: boolean;
  /** It tells of something due, and not of something done. */
  isReminder?: boolean;
  action?: { label: string; run: () => void };
}

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Overlays {
  toast: Toast | null;
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  /** Set while the app is locked. Sheets, dialogs and toasts then hide, as they would draw above the lock. */
  covered: boolean;
}

export const useOverlays = create<Overlays>(() => ({ toast: null, question: null, covered: false }));

export const showToast = (toast: Toast | null): void => useOverlays.setState({ toast });

export const showError = (error: unknown): void =>
  showToast({ message: useTranslator.getState().explain(error), isError: true });

/** Asks in the app's own dialog, since `Alert` does nothing in a browser. Close any sheet first. */
export function confirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}
