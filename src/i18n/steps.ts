import type { StepBook } from '@/domain/nudges/steps';
import english from './en/steps.json';

/**
 * Apart from the other words, to keep it out of the web's first bundle. A step is remembered by
 * its place in its list, so add new ones at the end.
 */
export const stepBook: StepBook = english;
