import { createStore, type StoreApi } from 'zustand/vanilla';
import { categoryOf } from '@/domain/catalog';
import type { Day } from '@/domain/days';
import { statusOn } from '@/domain/nudges/asks';
import {
  areasOf,
  type ShownStep,
  shownOn,
  type StepBook,
  type StepLog,
  areaOf,
  withNextStep,
  withStepFor,
} from '@/domain/nudges/steps';
import type { App } from '../app';
import { presetsOn } from '../logging/commands';
import { readStashed, writeStashed } from '../stashed';

const LOG_KEY = 'small-steps';

export interface SmallSteps {
  /** Today's step, and the name of the category that it follows. */
  state: StoreApi<{ text: string; category: string | null }>;
  shuffle(): void;
  /** What the card will say on a day, if the app stays closed until then. */
  textOn(day: Day): string;
}

/** The steps shown are kept in the stash, so that opening Home writes nothing to the database. */
export function openSmallSteps(app: App, currentBook: () => StepBook): SmallSteps {
  const textOf = (shown?: ShownStep) =>
    (shown && currentBook()[shown.topic]?.steps[shown.index]) ?? '';
  let log: StepLog = readStashed<ShownStep>(app.stash, LOG_KEY).filter(textOf);
  const state: SmallSteps['state'] = createStore(() => ({ text: '', category: null }));

  /** The chip leads, and then a running attack. */
  function choiceOn(day: Day) {
    const [book, live] = [currentBook(), app.liveState.getState()];
    const attack = statusOn(live.tally.runs, 'categoryAttack', day);
    const chipId = day === app.today() ? presetsOn(live, day).categoryId : null;
    const category = categoryOf(
      live.catalog,
      chipId ?? (attack?.live ? attack.run.categoryId : null),
    );
    const focus = category ? areaOf(book, category) : null;
    return { book, focus, areas: areasOf(book, live.catalog), category: category?.name ?? null };
  }

  function show(pick: typeof withStepFor) {
    const today = app.today();
    const choice = choiceOn(today);
    const next = pick(log, choice, today);
    // If storage is full the log lasts until the app closes, and a step may come back early.
    if (next !== log) writeStashed(app.stash, LOG_KEY, next);
    log = next;
    const shown = { text: textOf(shownOn(log, choice.focus, today)), category: choice.category };
    const { text, category } = state.getState();
    if (shown.text !== text || shown.category !== category) state.setState(shown);
  }

  show(withStepFor);
  app.liveState.subscribe(({ tally }, before) => {
    // Nothing is added to a tap. The read that follows it comes through here too.
    if (tally.total <= before.tally.total) show(withStepFor);
  });
  app.lifecycle.on('resumed', () => show(withStepFor));

  return {
    state,
    shuffle: () => show(withNextStep),
    textOn(day) {
      const choice = choiceOn(day);
      return textOf(shownOn(withStepFor(log, choice, day), choice.focus, day));
    },
  };
}
