import { ERASED, isBareTap } from '@/domain/items';
import type { App } from '../app';
import { editRecords } from '../records';

/** Undo of a tap is not a deletion. An item that holds more than a tap waits in Recently deleted. */
export const takeBackItem = (app: App, id: string) =>
  editRecords(app, 'item', [id], (item) => (isBareTap(item) ? ERASED : { deleted: true }));
