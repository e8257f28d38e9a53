import { stepBook } from '@/i18n/steps';
import type { Notifier } from '@/services/types/notifier';
import type { WakeLock } from '@/services/types/wakeLock';
import type { App } from '../app';
import { linkOf, type ReminderLink } from './notifications';
import { type Reminders, startReminders } from './reminders';
import { openSmallSteps, type SmallSteps } from './smallSteps';
import { createTwoMinutes, type TwoMinutes } from './twoMinutes';

export interface Nudges {
  steps: SmallSteps;
  twoMinutes: TwoMinutes;
  /** Null in a browser. */
  reminders: Reminders | null;
}

export function openNudges(
  app: App,
  notifier: Notifier | null,
  wakeLock: WakeLock,
  open: (link: ReminderLink) => void,
): Nudges {
  const steps = openSmallSteps(app, stepBook);
  notifier?.onTap((data) => open(linkOf(data)));
  return {
    steps,
    twoMinutes: createTwoMinutes(app, wakeLock),
    reminders: notifier && startReminders(app, notifier, steps),
  };
}
