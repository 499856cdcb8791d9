import { Refusal } from "@daybook/core";
import { listReminders } from "@daybook/store";
import { StackActions } from "@react-navigation/native";
import { useEffect, useState, type ReactNode } from "react";
import { AppState } from "react-native";
import { create } from "zustand";
import { useAllBooks, useBook } from "../hooks/useBook";
import { useStore } from "../hooks/useStore";
import { alertsFor, scheduler, subjectOf } from "../lib/reminders";
import { rootNavigation } from "../navigation/useNavigator";
import { push } from "../platform/push";
import { checkPushPermission, usePushPermission } from "../state/notifications";
import { showError } from "../state/overlays";
import { keptState, openBook } from "../state/settings";
import { useToday } from "../state/today";
import { useTranslator } from "../state/translator";

/** Lets the screen's own read go first, and a burst of writes end. */
const SETTLE_MS = 250;

const reschedule = scheduler(push, keptState("daybook.reminders", { ids: [] as string[] }));
let lastRun = Promise.resolve();

const useTapped = create<{ id: string | null }>(() => ({ id: null }));

/**
 * Keeps the system's notifications equal to the open database's reminders. Signing out opens another
 * database, whose first run cancels those of the last.
 */
export function Reminders(): ReactNode {
  const [store, today, translator, permission] = [
    useStore(),
    useToday(),
    useTranslator(),
    usePushPermission(),
  ];

  useEffect(() => push.listen((id) => useTapped.setState({ id })), []);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    let isCurrent = true;
    async function run(): Promise<void> {
      await checkPushPermission();
      if (permission === null || !isCurrent) return;
      const isAllowed = permission === "granted" || !push.needsPermission;
      const reminders = isAllowed ? await listReminders(store, today) : [];
      await reschedule(alertsFor(reminders, today, translator));
    }
    function runSoon(): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        lastRun = lastRun
          .then(run)
          .catch(() => void (isCurrent && showError(new Refusal("remindersFailed"))));
      }, SETTLE_MS);
    }
    runSoon();
    const unsubscribe = store.subscribe(runSoon);
    // The permission and the time zone can change while the app is away.
    const returns = AppState.addEventListener("change", (state) => state === "active" && runSoon());
    return () => {
      isCurrent = false;
      clearTimeout(timer);
      unsubscribe();
      returns.remove();
    };
  }, [store, today, translator, permission]);
  return null;
}

const hasScreensOpen = (): boolean => Boolean(rootNavigation.getRootState()?.index);

/** Opens the bill or loan of a tapped notification, after its book. It stands after the navigator. */
export function ReminderOpener(): ReactNode {
  const [books, open, tapped] = [useAllBooks(), useBook(), useTapped(({ id }) => id)];
  const [isReady, setReady] = useState(false);
  useEffect(
    () =>
      rootNavigation.isReady() ? setReady(true) : rootNavigation.addListener("ready", () => setReady(true)),
    [],
  );

  useEffect(() => {
    if (!tapped || !isReady) return;
    const { bookId, recordId, isBill } = subjectOf(tapped);
    if (open.id === bookId || !books.some(({ id, deletedAt }) => id === bookId && !deletedAt)) {
      useTapped.setState({ id: null });
      if (open.id === bookId) rootNavigation.navigate(isBill ? "Bill" : "Loan", { id: recordId });
      return;
    }
    // Switching books would empty an open form, so that is closed first, which asks about what was typed.
    const switchWhenClear = (): void => void (hasScreensOpen() || openBook(bookId));
    if (!hasScreensOpen()) return switchWhenClear();
    const stop = rootNavigation.addListener("state", switchWhenClear);
    rootNavigation.dispatch(StackActions.popToTop());
    return stop;
  }, [tapped, isReady, books, open.id]);
  return null;
}
