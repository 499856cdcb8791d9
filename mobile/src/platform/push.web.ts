import { localDay } from "@daybook/core";
import { showToast, useOverlays } from "../state/overlays";
import { keptState } from "../state/settings";
import { useTranslator } from "../state/translator";
import type { PushService } from "./push";

// A page cannot schedule anything for when it is closed, so it keeps the list and watches the clock.

interface Waiting {
  id: string;
  at: number;
  title: string;
  body: string;
}

const CHECK_MS = 1_000;

const kept = keptState<{ waiting: Waiting[] }>("daybook.waitingReminders", { waiting: [] });
const shown = new Map<string, Notification>();

const without = (id: string): Waiting[] => kept.getState().waiting.filter((waiting) => waiting.id !== id);

const isGranted = (): boolean => globalThis.Notification?.permission === "granted";

function notifySystem({ id, title, body }: Waiting, open: () => void): void {
  try {
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => (window.focus(), open());
    shown.set(id, notification);
  } catch {
    // Chrome on Android grants the permission but has no such constructor. The toast still shows.
  }
}

/** One at a time and after any other toast, since a toast replaces the one before it. */
function showNextDue(onTap: (id: string) => void): void {
  const due = kept
    .getState()
    .waiting.find(({ at }) => at <= Date.now() && localDay(new Date(at)) === localDay());
  if (!due || (document.hidden ? !isGranted() : useOverlays.getState().toast)) return;
  kept.setState({ waiting: without(due.id) });
  const run = (): void => onTap(due.id);
  if (isGranted()) notifySystem(due, run);
  const label = useTranslator.getState().t("alerts.open");
  showToast({ message: `${due.title} · ${due.body}`, isReminder: true, action: { label, run } });
}

export const push: PushService = {
  needsPermission: false,
  schedule: async (id, at, title, body) =>
    kept.setState({ waiting: [...without(id), { id, at: at.getTime(), title, body }] }),
  async cancel(id) {
    kept.setState({ waiting: without(id) });
    shown.get(id)?.close();
    shown.delete(id);
  },
  async permission() {
    const permission = globalThis.Notification?.permission ?? "denied";
    return permission === "default" ? "unasked" : permission;
  },
  ask: async () => void (await Notification.requestPermission()),
  listen(onTap) {
    const timer = setInterval(() => showNextDue(onTap), CHECK_MS);
    return () => clearInterval(timer);
  },
};
