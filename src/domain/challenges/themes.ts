import { daysBetween, type Day } from '../days';
import { monthEnd } from '../insights/periods';
import { ATTACK_TARGET, type AttackPlan } from './attack';

/** By month: one of a fresh install's categories, and the target for a whole month. */
const THEMES = [
  ['january', 'storage', 30],
  ['february', 'kitchen', 30],
  ['march', 'clothes', 40],
  ['april', 'kids', 30],
  ['may', 'paperwork', 30],
  ['june', 'storage', 40],
  ['july', 'books', 25],
  ['august', 'kids', 30],
  ['september', 'clothes', 40],
  ['october', 'books', 25],
  ['november', 'kitchen', 30],
  ['december', 'paperwork', 20],
] as const;

type Theme = (typeof THEMES)[number];

export interface MonthTheme extends AttackPlan {
  month: Theme[0];
  deadline: Day;
}

/** This month's ready-made attack, scaled to the days that are left. */
export function monthTheme(today: Day): MonthTheme {
  const [month, category, whole] = THEMES[Number(today.slice(5, 7)) - 1] as Theme;
  const deadline = monthEnd(today);
  const share = (daysBetween(today, deadline) + 1) / Number(deadline.slice(8));
  const target = Math.max(ATTACK_TARGET.min, Math.round(whole * share));
  return { month, categoryId: `category-${category}`, target, deadline };
}
