import { randomUUID } from 'expo-crypto';
import * as ExpoHaptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Weekday } from '@/domain/days';
import type { Device } from '../types/device';
import { systemClock } from './clock';
import { fileStash } from './fileStash';
import { offsetInZone } from './timeZone';

const FEEDBACK = {
  tap: () => ExpoHaptics.impactAsync(ExpoHaptics.ImpactFeedbackStyle.Medium),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  warning: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Warning),
};

export const device: Device = {
  clock: systemClock,
  newId: () => randomUUID(),
  lifecycle: {
    on(event, listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        if ((state === 'active') === (event === 'resumed')) listener();
      });
      return () => subscription.remove();
    },
  },
  stash: fileStash,
  // A phone without a haptic engine refuses; there is nothing to tell the user.
  haptics: { play: (kind) => void FEEDBACK[kind]().catch(() => {}) },
  region: {
    utcOffset: offsetInZone(() => getCalendars()[0].timeZone),
    // Expo counts from Sunday as 1.
    weekStart: () => ((getCalendars()[0].firstWeekday ?? 2) - 1) as Weekday,
    country: () => getLocales()[0].regionCode,
    languages: () => getLocales().map(({ languageTag }) => languageTag),
  },
};
