import type { Day } from './days';

/** A longer pause between two taps starts a new cluster. */
export const CLUSTER_PAUSE_MS = 60 * 60 * 1000;

/** An item's place in the list. `seq`, the order of storing, settles ties. */
export interface ItemKey {
  day: Day;
  removedAt: number;
  seq: number;
}

/** A stretch of the list, with both its ends. */
export interface Span {
  newest: ItemKey;
  oldest: ItemKey;
}

/** Bare taps that follow each other and say the same, which a list shows as one row. */
export interface Cluster extends Span {
  count: number;
}

const compare = (a: ItemKey, b: ItemKey) =>
  a.day === b.day ? a.removedAt - b.removedAt || a.seq - b.seq : a.day < b.day ? -1 : 1;

export const spans = ({ newest, oldest }: Span, key: ItemKey) =>
  compare(oldest, key) <= 0 && compare(key, newest) <= 0;

/** Whether an item that looks the same as this end of a cluster carries the cluster on. */
export const followsOn = (end: ItemKey, next: ItemKey) =>
  next.day === end.day && Math.abs(end.removedAt - next.removedAt) <= CLUSTER_PAUSE_MS;
