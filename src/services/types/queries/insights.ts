import type { Day } from '@/domain/days';
import type { CategoryTotal } from '@/domain/insights/shares';
import type { Outcome } from '@/domain/outcomes';

/** Read from totals that the database keeps current, never from the items. */
export interface InsightQueries {
  /** Outcomes with nothing are left out. */
  byOutcome(): Promise<Partial<Record<Outcome, number>>>;
  /** By the id that items hold, which may be a deleted or merged category's. */
  byCategory(): Promise<CategoryTotal[]>;
  /** The first and last days with an item, or null when there are none. */
  span(): Promise<{ first: Day; last: Day } | null>;
}
