import type { ComponentType, ReactNode } from 'react';
import type { IconName } from '@/components/common/Icon';
import type { RunType } from '@/domain/challenges/counts';
import type { StatusOf } from '@/domain/challenges/rules';
import type { Run } from '@/domain/records';

export interface SummaryProps<T extends RunType> {
  /** With its state and result, whether or not they are stored yet. */
  run: Run;
  /** Given while the run is not closed. */
  status?: StatusOf<T>;
  /** The card with the result. `cheer` is its headline if the run was completed. */
  hero(cheer: string): ReactNode;
  /** The row that starts a journal entry. */
  write: ReactNode;
}

/** How one type of challenge looks and reads. */
export interface ChallengeView<T extends RunType> {
  /** The last part of its screen's address. */
  slug: string;
  icon: IconName;
  /** Its own screen, which offers to start a run while it is given none. */
  Screen: ComponentType<{ status?: StatusOf<T> }>;
  Summary: ComponentType<SummaryProps<T>>;
  /** One line on a run in play. */
  progressText(status: StatusOf<T>): string;
  /** The words that follow an ended run's result, such as "of 465 items". */
  unitText(run: Run): string;
  /** What to call a failed run, and whether it was still seen through. Null if it cannot fail. */
  failure(run: Run): { verdict: string; finished: boolean } | null;
}
