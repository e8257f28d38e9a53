import { t } from 'i18next';
import type { RunCounts } from '@/domain/challenges/counts';
import { type EventTask, type Need, taskOn } from '@/domain/nudges/asks';
import type { DailyReminder, ReminderPlan } from '@/domain/nudges/reminderPlan';
import { eventText } from '@/i18n/phrases';
import type { LocalNotification } from '@/services/types/notifier';

/** Where a tap on a notification leads. */
export type ReminderLink = { to: 'home' | 'game' | 'event' } | { to: 'summary'; runId: string };

/** A waiting game is picked up on Home, which greets first. */
const LINKS: Record<Need['kind'], ReminderLink> = {
  gameDay: { to: 'game' },
  task: { to: 'event' },
  waitingGame: { to: 'home' },
  oneThing: { to: 'home' },
};

export function linkOf({ to, runId }: Record<string, unknown>): ReminderLink {
  if (to === 'summary' && typeof runId === 'string') return { to, runId };
  return { to: to === 'game' || to === 'event' ? to : 'home' };
}

/** Undefined for an event that only a later release knows. */
export function taskTitleAndText({ run, day }: EventTask) {
  const wording = eventText(run.eventId);
  const text = wording?.tasks[day - 1];
  return wording && text
    ? { title: t('nudges.task', { event: wording.title, day }), text }
    : undefined;
}

function titleOf(need: Need, taskTitle?: string) {
  if (need.kind === 'gameDay') return t('reminders.gameTitle', { day: need.day, count: need.left });
  if (need.kind === 'waitingGame') return t('reminders.waitingTitle', { day: need.day });
  return taskTitle ?? t('nudges.step');
}

/** A lock screen is public, so these hold only the app's own words and never the user's. */
export function notificationsFor(
  { daily, sprint }: ReminderPlan,
  runs: readonly RunCounts[],
  stepOn: (day: DailyReminder['day']) => string,
): LocalNotification[] {
  const notifications = daily.map(({ day, at, need, last }): LocalNotification => {
    const task = taskOn(runs, day);
    const wording = task && !task.done ? taskTitleAndText(task) : undefined;
    const step = wording?.text ?? stepOn(day);
    return {
      id: `daily-${day}`,
      at,
      channel: 'daily',
      title: last ? t('reminders.lastTitle') : titleOf(need, wording?.title),
      body: last ? t('reminders.lastBody', { step }) : step,
      data: LINKS[need.kind],
    };
  });
  if (sprint) {
    notifications.push({
      id: 'sprint',
      at: sprint.at,
      channel: 'sprint',
      title: t('reminders.sprintTitle'),
      body: t('reminders.sprintBody'),
      data: { to: 'summary', runId: sprint.runId } satisfies ReminderLink,
    });
  }
  return notifications;
}
