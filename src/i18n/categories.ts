import type { Category } from '@/domain/records';
import { nameStarter } from '@/domain/starters';
import { LANGUAGES, spoken } from './spoken';

const ALL = Object.values(LANGUAGES);

/** English comes first, since a CSV always has that. */
export const UNCATEGORISED_NAMES = [...new Set([LANGUAGES.en, ...ALL])].map(
  ({ uncategorised }) => uncategorised,
);

/** Stored categories under the names that the user sees. */
export function translateCategories(stored: readonly Category[]) {
  const names = {
    stored: LANGUAGES.en.categories,
    shown: LANGUAGES[spoken.getState()].categories,
    all: ALL.map(({ categories }) => categories),
  };
  return stored.map((category) => nameStarter(category, names));
}
