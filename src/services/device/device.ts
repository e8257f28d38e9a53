import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import * as ExpoHaptics from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Weekday } from '@/domain/days';
import type { Device } from '../types/device';
import { systemClock } from './clock';

const stashFile = (key: string) => new File(Paths.document, `stash-${key}.json`);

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
  stash: {
    get(key) {
      const file = stashFile(key);
      return file.exists ? file.textSync() : null;
    },
    set(key, value) {
      const file = stashFile(key);
      if (value === null) {
        if (file.exists) file.delete();
        return;
      }
      // Written aside first, so that a write cut short never leaves half a value.
      const draft = stashFile(`${key}-draft`);
      draft.write(value);
      draft.moveSync(file, { overwrite: true });
    },
  },
  // A phone without a haptic engine refuses; there is nothing to tell the user.
  haptics: { play: (kind) => void FEEDBACK[kind]().catch(() => {}) },
  region: {
    // Expo counts from Sunday as 1.
    weekStart: () => ((getCalendars()[0].firstWeekday ?? 2) - 1) as Weekday,
    country: () => getLocales()[0].regionCode,
  },
};
