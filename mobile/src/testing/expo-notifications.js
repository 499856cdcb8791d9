// The part of expo-notifications that the app calls. It records what is scheduled, and delivers by the clock.

/** What a test reads, and sets to play the user. */
const phone = {
  permission: { granted: false, canAskAgain: true },
  allows: true,
  /** Each request by its identifier. */
  scheduled: new Map(),
  handler: null,
  listeners: new Set(),
  /** The requests whose time has come. */
  delivered: () => [...phone.scheduled.values()].filter(({ trigger }) => trigger.date <= Date.now()),
  tap: (request) => phone.listeners.forEach((listener) => listener({ notification: { request } })),
};

module.exports = {
  phone,
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: (handler) => void (phone.handler = handler),
  getPermissionsAsync: async () => phone.permission,
  requestPermissionsAsync: async () => (phone.permission = { granted: phone.allows, canAskAgain: false }),
  scheduleNotificationAsync: async (request) => void phone.scheduled.set(request.identifier, request),
  cancelScheduledNotificationAsync: async (id) => void phone.scheduled.delete(id),
  dismissNotificationAsync: async () => {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse: () => {},
  addNotificationResponseReceivedListener(listener) {
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};
