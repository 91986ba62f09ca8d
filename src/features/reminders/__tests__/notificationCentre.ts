const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

/** What the system holds, behind the stand-in for expo-notifications below. */
export const centre = {
  requests: new Map(),
  mostPending: 0,
  permission: GRANTED,
  answer: GRANTED,
  lastResponse: null,
  onResponse: undefined,
  handler: undefined,
};

export const notificationsModule = {
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: async () => centre.permission,
  requestPermissionsAsync: jest.fn(async () => (centre.permission = centre.answer)),
  getAllScheduledNotificationsAsync: async () => [...centre.requests.values()],
  cancelScheduledNotificationAsync: async (identifier) => centre.requests.delete(identifier),
  async scheduleNotificationAsync(request) {
    centre.requests.set(request.identifier, request);
    centre.mostPending = Math.max(centre.mostPending, centre.requests.size);
  },
  setNotificationHandler: (handler) => (centre.handler = handler),
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => (centre.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    centre.onResponse = listener;
    return { remove: () => (centre.onResponse = undefined) };
  },
};

export function resetCentre(fields = {}) {
  Object.assign(
    centre,
    { requests: new Map(), mostPending: 0, permission: GRANTED, answer: GRANTED },
    fields,
  );
  notificationsModule.requestPermissionsAsync.mockClear();
}
