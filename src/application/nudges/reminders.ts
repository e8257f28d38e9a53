import { t } from 'i18next';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { type DailyReminder, planReminders } from '@/domain/nudges/reminderPlan';
import { isTimeToTakeOut } from '@/domain/nudges/steps';
import { createQueue } from '@/domain/queue';
import type { Settings } from '@/domain/settings';
import type { Notifier } from '@/services/types/notifier';
import { createAlarm } from '../alarm';
import { type App, saveSettings } from '../app';
import { readStashed, writeStashed } from '../stashed';
import { notificationsFor } from './notifications';
import type { SmallSteps } from './smallSteps';

const HANDED_OVER_KEY = 'reminders';
/** Travel can bring back yesterday, and no earlier day. */
const PAST_KEPT = 2;
/** Planning waits for a pause this long, to stay out of the way of taps. Leaving the app ends it. */
const SETTLE_MS = 1500;

type HandedOver = Pick<DailyReminder, 'day' | 'at'>;
export type ReminderKind = keyof Pick<Settings, 'dailyReminder' | 'sprintReminder'>;

export interface Reminders {
  /** Why a reminder that the user asked for will not come. */
  state: StoreApi<{ problem: 'refused' | 'failed' | null }>;
  /** Asks for permission if need be. Resolves to false, with nothing switched on, if it is refused. */
  turnOn(kinds: readonly ReminderKind[]): Promise<boolean>;
  openSettings(): void;
}

/** Keeps the phone's waiting notifications equal to the plan. */
export function startReminders(app: App, notifier: Notifier, steps: SmallSteps): Reminders {
  const state: Reminders['state'] = createStore(() => ({ problem: null }));
  let handedOver = readStashed<HandedOver>(app.stash, HANDED_OVER_KEY);
  /** What the phone is known to hold. Null when that has to be made sure of. */
  let held: string | null = null;
  /** Asked for and refused. They are switched on if the user comes back with permission. */
  let awaited: readonly ReminderKind[] = [];
  const enqueue = createQueue();

  const switchOn = (kinds: readonly ReminderKind[]) =>
    saveSettings(app, Object.fromEntries(kinds.map((kind) => [kind, true])));

  async function handOver() {
    const { dailyReminder } = app.liveState.getState().settings;
    const waiting = dailyReminder && (await app.store.read(({ items }) => items.waiting()));
    const { settings, tally } = app.liveState.getState();
    const now = app.clock.now();
    const past = handedOver.filter(({ at }) => at <= now).slice(-PAST_KEPT);
    const reminded = past.map(({ day }) => day);
    const plan = planReminders({ now, calendar: app.calendar, settings, tally, reminded });
    const notifications = notificationsFor(plan, tally.runs, (day) =>
      waiting && isTimeToTakeOut(waiting.since, day)
        ? t('items.waiting.step', { count: waiting.things })
        : steps.textOn(day),
    );
    const wanted = JSON.stringify(notifications);
    if (wanted === held) return;

    held = null;
    const next = [...past, ...plan.daily.map(({ day, at }) => ({ day, at }))];
    if (next.length || handedOver.length) writeStashed(app.stash, HANDED_OVER_KEY, next);
    handedOver = next;
    await notifier.schedule(notifications);
    held = wanted;
  }

  async function update() {
    const { dailyReminder, sprintReminder } = app.liveState.getState().settings;
    const isWanted = dailyReminder || sprintReminder || awaited.length > 0;
    if (isWanted && (await notifier.permission()) !== 'granted') {
      // iOS may refuse to schedule without permission. All is handed over again once it is given.
      held = null;
      return 'refused';
    }
    if (awaited.length) await switchOn(awaited);
    awaited = [];
    await handOver();
    return null;
  }

  function refresh() {
    soon.clear();
    return enqueue(update)
      .catch(() => 'failed' as const)
      .then((problem) => state.setState({ problem }));
  }

  function opened() {
    notifier.clearShown().catch(() => {});
    held = null;
    void refresh();
  }

  const soon = createAlarm(app.clock, refresh);
  function refreshSoon() {
    soon.clear();
    soon.set(SETTLE_MS);
  }
  app.liveState.subscribe(refreshSoon);
  steps.state.subscribe(refreshSoon);
  app.lifecycle.on('left', refresh);
  app.lifecycle.on('resumed', opened);
  opened();

  return {
    state,
    openSettings: notifier.openSettings,
    async turnOn(kinds) {
      const before = await notifier.permission();
      const granted = (before === 'askable' ? await notifier.ask() : before) === 'granted';
      if (granted) await switchOn(kinds);
      else awaited = kinds;
      await refresh();
      return granted;
    },
  };
}
