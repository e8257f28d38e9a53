import i18next from 'i18next';
import type { StepBook } from '@/domain/nudges/steps';
import english from './en/steps.json';

/** A step is remembered by its place in its list, so add new ones at the end, in every language. */
export const stepBook = (): StepBook =>
  i18next.getResource(i18next.language, 'translation', 'steps') ?? english;
