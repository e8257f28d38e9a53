import { Platform } from 'react-native';

// Written from the Swift and Kotlin sources of expo-notifications 57. The comments name the files.

const RESPONSE = 'onDidReceiveNotificationResponse';
const onAndroid = () => Platform.OS === 'android';

const freshState = () => ({
  /** `undetermined`, `granted` or `denied`. */
  status: 'undetermined',
  /** What the user will answer when asked. */
  answer: 'granted',
  /** Android only: allowed once, and then switched off in the system's settings. */
  switchedOff: false,
  asked: [],
  waiting: new Map(),
  shown: [],
  channels: new Map(),
  lastResponse: null,
  listeners: new Set(),
});

export const phone = {
  ...freshState(),
  reset: () => Object.assign(phone, freshState()),
  /** Shows what has fallen due. */
  deliver() {
    for (const [identifier, request] of phone.waiting) {
      if (request.trigger.timestamp > Date.now()) continue;
      phone.waiting.delete(identifier);
      phone.shown.push(request);
    }
  },
  /** EmitterModule.swift and NotificationsEmitter.kt keep the response, and send it too. */
  tap(request) {
    phone.lastResponse = {
      actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
      notification: { date: Date.now(), request: serialized(request) },
    };
    phone.listeners.forEach((listener) => listener(phone.lastResponse));
  },
};

/** NotificationSerializer.java hands the data back as text. */
function serialized({ content: { data, ...content }, ...request }) {
  const carried = onAndroid() ? { dataString: JSON.stringify(data) } : { data };
  return { ...request, content: { ...content, ...carried } };
}

function permissions() {
  const granted = phone.status === 'granted';
  const canAskAgain = phone.status !== 'denied';
  if (!onAndroid()) return { status: phone.status, granted, canAskAgain };
  // NotificationPermissionsModule.kt: "denied" until allowed, and `granted` ignores the switch.
  return { status: granted && !phone.switchedOff ? 'granted' : 'denied', granted, canAskAgain };
}

export const nativeModules = {
  permissions: {
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync(options) {
      phone.asked.push(options);
      if (phone.status === 'undetermined') phone.status = phone.answer;
      return permissions();
    },
  },
  scheduler: {
    getAllScheduledNotificationsAsync: async () => [...phone.waiting.values()].map(serialized),
    cancelScheduledNotificationAsync: async (identifier) => void phone.waiting.delete(identifier),
    async scheduleNotificationAsync(identifier, content, trigger) {
      if (trigger?.type !== 'date') throw new Error('This would be shown at once');
      // TriggerRecords.swift drops the milliseconds, and throws on an interval that is not positive.
      // ExpoSchedulingDelegate.kt drops a past request without a word.
      const timestamp = onAndroid()
        ? trigger.timestamp
        : trigger.timestamp - (trigger.timestamp % 1000);
      if (timestamp > Date.now()) {
        phone.waiting.set(identifier, { identifier, content, trigger: { ...trigger, timestamp } });
      } else if (onAndroid()) phone.waiting.delete(identifier);
      else throw new Error('Failed to schedule notification');
      return identifier;
    },
  },
  presenter: { dismissAllNotificationsAsync: async () => void (phone.shown = []) },
  channels: {
    setNotificationChannelAsync: async (id, channel) => void phone.channels.set(id, channel),
  },
  emitter: {
    __expo_module_name__: 'ExpoNotificationsEmitter',
    getLastNotificationResponse: () => phone.lastResponse,
    clearLastNotificationResponse: () => void (phone.lastResponse = null),
    addListener(event, listener) {
      if (event === RESPONSE) phone.listeners.add(listener);
      return { remove: () => phone.listeners.delete(listener) };
    },
    emit() {},
  },
};
