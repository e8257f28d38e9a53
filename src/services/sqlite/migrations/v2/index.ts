import { imports } from './imports';
import { items } from './items';
import { journal } from './journal';
import { records } from './records';
import { runs } from './runs';
import { totals } from './totals';

export const v2 = [records, items, journal, runs, totals, imports].join('\n');
