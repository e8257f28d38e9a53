import { t } from 'i18next';
import type { App } from '@/application/app';
import { openNudges } from '@/application/nudges/nudges';
import type { NavigationRef } from '@/screens/routes';
import { openReminder } from '@/screens/shared/reminders/openReminder';
import { createNotifier } from '@/services/device/notifier';
import { createWakeLock } from '@/services/device/wakeLock';

export function startNudges(app: App, navigation: NavigationRef) {
  // Read at each use, so that Android's channels are renamed with the language.
  const notifier = createNotifier({
    get daily() {
      return t('reminders.daily');
    },
    get sprint() {
      return t('reminders.sprint');
    },
  });
  return openNudges(app, notifier, createWakeLock('twoMinutes'), (link) =>
    openReminder(navigation, link),
  );
}
