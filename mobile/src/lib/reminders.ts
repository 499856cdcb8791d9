import { localMoment, REMINDER_HOUR, type Day, type DueReminder } from "@daybook/core";
import type { Translator } from "@daybook/i18n";
import type { PushService } from "../platform/push";

/** iOS keeps no more than 64. */
const MOST_SCHEDULED = 60;

export interface Alert {
  id: string;
  at: Date;
  title: string;
  body: string;
}

export const reminderTitle = ({ t }: Translator, { about, name }: DueReminder): string =>
  t(`alerts.about.${about}`, { name });

/** The record that a tapped notification is about. */
export function subjectOf(alertId: string): { bookId: string; recordId: string; isBill: boolean } {
  const [about, bookId = "", recordId = ""] = alertId.split("/");
  return { bookId, recordId, isBill: about === "bill" };
}

/** The notifications for the soonest reminders. They name no amount, as they show outside the PIN lock. */
export function alertsFor(
  reminders: (DueReminder & { bookName: string })[],
  today: Day,
  translator: Translator,
): Alert[] {
  return reminders
    .filter(({ remindOn }) => remindOn >= today)
    .slice(0, MOST_SCHEDULED)
    .map((reminder) => {
      const { about, bookId, recordId, dueDate, remindOn, bookName } = reminder;
      return {
        id: [about, bookId, recordId, dueDate, remindOn].join("/"),
        at: localMoment(remindOn, REMINDER_HOUR),
        title: reminderTitle(translator, reminder),
        body: `${translator.t("parties.dueOn", { day: translator.day(dueDate) })} · ${bookName}`,
      };
    });
}

/** The ids that the system has been given, kept across restarts. */
export interface HandedOver {
  getState: () => { ids: string[] };
  setState: (state: { ids: string[] }) => void;
}

/**
 * Gives a function that makes the system's schedule equal to a list. One whose time has passed today goes
 * off at once, unless it was handed over before. Its first call hands over all that is ahead, since Android
 * drops the alarms of an app that was stopped by force.
 */
export function scheduler(
  service: Pick<PushService, "schedule" | "cancel">,
  handedOver: HandedOver,
): (alerts: Alert[]) => Promise<void> {
  const contents = new Map<string, string>();
  const ids = (): string[] => handedOver.getState().ids;
  return async (alerts) => {
    for (const id of ids().filter((old) => !alerts.some((alert) => alert.id === old))) {
      await service.cancel(id);
      contents.delete(id);
      handedOver.setState({ ids: ids().filter((other) => other !== id) });
    }
    for (const alert of alerts) {
      const { id, at, title, body } = alert;
      const [isKnown, content] = [ids().includes(id), JSON.stringify(alert)];
      if (isKnown && (at.getTime() <= Date.now() || contents.get(id) === content)) continue;
      await service.schedule(id, at, title, body);
      contents.set(id, content);
      if (!isKnown) handedOver.setState({ ids: [...ids(), id] });
    }
  };
}
