import { jest } from '@jest/globals';

// The library's JavaScript runs as it is, over a stand-in for its native modules.
const mockNative = (name) => ({
  __esModule: true,
  default: jest.requireActual('../fakeNotifications').nativeModules[name],
});

jest.mock('expo-notifications/build/NotificationScheduler', () => mockNative('scheduler'));
jest.mock('expo-notifications/build/NotificationPermissionsModule', () =>
  mockNative('permissions'),
);
jest.mock('expo-notifications/build/NotificationPresenterModule', () => mockNative('presenter'));
jest.mock('expo-notifications/build/NotificationsEmitterModule', () => mockNative('emitter'));
jest.mock('expo-notifications/build/NotificationChannelManager', () => mockNative('channels'));

// The preset would choose the iOS file, which does nothing.
jest.mock('expo-notifications/build/setNotificationChannelAsync', () =>
  jest.requireActual('expo-notifications/build/setNotificationChannelAsync.android'),
);
