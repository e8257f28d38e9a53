import type { Item, Run } from '../records';

/** A run with what the items say about it. */
export interface RunFacts {
  run: Run;
}

/** The facts as they will read once this item is stored. */
export const addRunItem = (facts: RunFacts, _item: Item): RunFacts => facts;
