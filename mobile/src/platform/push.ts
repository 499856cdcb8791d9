import * as Notifications from "expo-notifications";
import { useTranslator } from "../state/translator";

export type PushPermission = "granted" | "denied" | "unasked";

/** Local notifications. No server or vendor takes part. */
export interface PushService {
  /** Replaces the one with this id. If `at` has passed, it goes off at once. */
  schedule: (id: string, at: Date, title: string, body: string) => Promise<void>;
  /** Also takes it away if it has gone off. */
  cancel: (id: string) => Promise<void>;
  permission: () => Promise<PushPermission>;
  /** False in a browser, where the page shows them itself. */
  needsPermission: boolean;
  /** Has the system ask the user. */
  ask: () => Promise<void>;
  /** Shows notifications while the app is open, and reports taps, also the one that launched it. Returns the way to stop. */
  listen: (onTap: (id: string) => void) => () => void;
}

const channelId = "reminders";
/** iOS refuses a date that is less than a second ahead by the time that it gets it. */
const LEAST_DELAY_MS = 3_000;

/** Android needs one before it asks or shows anything. On iOS this does nothing. */
const openChannel = (): Promise<unknown> =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: useTranslator.getState().t("alerts.title"),
    importance: Notifications.AndroidImportance.HIGH,
  });

export const push: PushService = {
  needsPermission: true,
  async schedule(identifier, at, title, body) {
    await openChannel();
    const date = new Date(Math.max(at.getTime(), Date.now() + LEAST_DELAY_MS));
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId },
    });
  },
  async cancel(id) {
    await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.dismissNotificationAsync(id);
  },
  async permission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android's `status` says "denied" before it has ever asked.
    return granted ? "granted" : canAskAgain ? "unasked" : "denied";
  },
  async ask() {
    await openChannel();
    await Notifications.requestPermissionsAsync();
  },
  listen(onTap) {
    Notifications.setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    });
    const take = (response: Notifications.NotificationResponse | null): void => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.identifier);
    };
    take(Notifications.getLastNotificationResponse());
    const taps = Notifications.addNotificationResponseReceivedListener(take);
    return () => taps.remove();
  },
};
