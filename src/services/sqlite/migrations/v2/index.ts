import { imports } from './imports';
import { items } from './items';
import { journal } from './journal';
import { records } from './records';
import { runs } from './runs';
import { tags } from './tags';
import { totals } from './totals';
import { words } from './words';

export const v2 = [records, items, words, tags, journal, runs, totals, imports].join('\n');
