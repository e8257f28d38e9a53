import type { Catalog, Label } from '../catalog';
import { addDays, type Day, daysBetween } from '../days';
import type { Category } from '../records';
import { foldForSearch } from '../text';

/** In the order in which the days visit them. */
const AREAS = [
  'kitchen',
  'wardrobe',
  'paperwork',
  'bathroom',
  'kids',
  'hall',
  'books',
  'storage',
] as const;

/** The steps of `any` suit every category. */
export type StepArea = (typeof AREAS)[number] | 'any';

/** `names` holds the words, with spaces between, by which a category is known to be of that topic. */
export type StepBook = Record<StepArea, { names: string; steps: string[] }>;

export interface ShownStep {
  topic: StepArea;
  index: number;
  day: Day;
  /** The topic that was asked for. Null is the whole home. */
  focus: StepArea | null;
}

/** Each step's last showing, oldest first. */
export type StepLog = readonly ShownStep[];

/** A step that has rested this long is as good as new. */
const REST_DAYS = 120;

/** Days away use up steps too, as far as a reminder can have named them. */
export const LOOK_AHEAD_DAYS = 14;

/** Once things have stood in the house for two weeks, taking them out is the day's step. */
export const isTimeToTakeOut = (since: Day, day: Day) => daysBetween(since, day) >= 14;

const STARTER_AREAS: Partial<Record<string, StepArea>> = {
  'category-clothes': 'wardrobe',
  'category-kitchen': 'kitchen',
  'category-books': 'books',
  'category-kids': 'kids',
  'category-paperwork': 'paperwork',
  'category-storage': 'storage',
};

/** The first known word of its name decides. A starter category keeps its topic under any other name. */
export function areaOf(book: StepBook, { name, ids }: Label<Category>): StepArea {
  const topics = Object.keys(book) as StepArea[];
  const knows = (topic: StepArea, word: string) =>
    book[topic].names.split(' ').some((known) => word === known || word === `${known}s`);
  const named = foldForSearch(name)
    .split(/[^a-z]+/)
    .map((word) => topics.find((topic) => knows(topic, word)));
  return [...named, ...ids.map((id) => STARTER_AREAS[id])].find(Boolean) ?? 'any';
}

/** A home with no category for children's things is not sent to the toy box. */
export function areasOf(book: StepBook, { categories }: Catalog): StepArea[] {
  const hasKids = categories.some((category) => areaOf(book, category) === 'kids');
  return AREAS.filter((area) => hasKids || area !== 'kids');
}

export interface StepChoice {
  book: StepBook;
  areas: readonly StepArea[];
  focus: StepArea | null;
}

type Step = Pick<ShownStep, 'topic' | 'index'>;

const keyOf = ({ topic, index }: Step) => `${topic} ${index}`;

/** A focus has its own steps and then the general ones. The whole home takes its areas in turn. */
function candidates({ book, areas, focus }: StepChoice): Step[] {
  const stepsOf = (topic: StepArea) => book[topic].steps.map((_, index) => ({ topic, index }));
  if (focus) return [...new Set<StepArea>([focus, 'any'])].flatMap(stepsOf);
  const turn = ({ topic, index }: Step) => index * areas.length + areas.indexOf(topic);
  return areas.flatMap(stepsOf).sort((a, b) => turn(a) - turn(b));
}

/** Adds the step that has waited longest, preferring a rested one of the focus itself. */
export function withNextStep(log: StepLog, choice: StepChoice, day: Day): StepLog {
  const places = new Map(log.map((shown, place) => [keyOf(shown), place]));
  const placeOf = (step: Step) => places.get(keyOf(step)) ?? -1;
  const restedBy = addDays(day, -REST_DAYS);
  const all = candidates(choice);
  const rested = all.filter(
    (step) => step.topic === choice.focus && (log[placeOf(step)]?.day ?? '') <= restedBy,
  );
  const next = (rested.length ? rested : all).reduce((first, step) =>
    placeOf(step) < placeOf(first) ? step : first,
  );
  const others = log.filter((shown) => keyOf(shown) !== keyOf(next));
  return [...others, { ...next, day, focus: choice.focus }];
}

export const shownOn = (log: StepLog, focus: StepArea | null, day: Day) =>
  log.filter((shown) => shown.day === day && shown.focus === focus).at(-1);

/**
 * The log once it has a step for this day. A reminder works that out ahead and the card on the day,
 * from the same log, so both name the same step.
 */
export function withStepFor(log: StepLog, choice: StepChoice, day: Day): StepLog {
  if (shownOn(log, choice.focus, day)) return log;
  const daysGone = daysBetween(log.at(-1)?.day ?? day, day);
  let next = log;
  for (let ago = Math.min(Math.max(1, daysGone), LOOK_AHEAD_DAYS) - 1; ago >= 0; ago--) {
    next = withNextStep(next, choice, addDays(day, -ago));
  }
  return next;
}
