import { basics } from './v1/basics';
import { items } from './v1/items';
import { journal } from './v1/journal';
import { runs } from './v1/runs';
import { sync } from './v1/sync';
import { totals } from './v1/totals';
import { v2 } from './v2';
import { v3 } from './v3';

/** Append only: entry n takes a database from `user_version` n to n + 1. */
export const MIGRATIONS: readonly string[] = [
  [basics, items, totals, runs, journal, sync].join('\n'),
  v2,
  v3,
];
