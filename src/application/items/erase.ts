import { ERASED } from '@/domain/items';
import type { App } from '../app';
import { editRecords } from '../records';

/** Takes items off the count for good, without a stay in Recently deleted. */
export const eraseItems = (app: App, ids: readonly string[]) =>
  editRecords(app, 'item', ids, () => ERASED);
