import type { ComponentType, ReactNode } from 'react';
import type { IconName } from '@/components/common/Icon';
import type { Catalog } from '@/domain/catalog';
import type { RunType } from '@/domain/challenges/counts';
import type { StatusOf } from '@/domain/challenges/rules';
import type { Run } from '@/domain/records';
import type { WonItem } from '@/services/types/queries/runs';
import type { Tables } from '@/services/types/store';
import type { StartCommand } from '../hooks/useRunActions';
import type { RunTiles } from '../logic/runTiles';

export interface SummaryProps<T extends RunType> {
  /** With its state and result, whether or not they are stored yet. */
  run: Run;
  /** Given while the run is not closed. */
  status?: StatusOf<T>;
  /** The personal best of its type; 0 for none. */
  best: number;
  /** The row that starts a journal entry. */
  journalRow: ReactNode;
}

/** How one type of challenge looks and reads. A `run` here has ended, and holds its result. */
export interface ChallengeView<T extends RunType> {
  /** The last part of its screen's address. */
  slug: string;
  icon: IconName;
  /** Its own screen, which offers to start a run while it is given none. */
  Screen: ComponentType<{ status?: StatusOf<T> }>;
  /** What a summary shows under the result and the comparison. */
  Summary: ComponentType<SummaryProps<T>>;
  /** One line on a run in play. */
  progressText(status: StatusOf<T>): string;
  /** The words that follow a result, such as "of 465 items". */
  unitText(run: Run): string;
  /** The words under the result in a picture to send. They hold nothing that the user wrote. */
  pictureCaption(run: Run): string;
  /** When the run began, where its date alone does not say enough. */
  beganText?(run: Run): string;
  /** The headline of a completed run. `otherBest` is the best of the other runs; 0 for none. */
  cheer(run: Run, otherBest: number): string;
  /** What to call a failed run, and whether it was still seen through. Null if it cannot fail. */
  failure(run: Run): { verdict: string; finished: boolean } | null;
  tiles(run: Run): RunTiles;
  /** The items whose categories colour those tiles, in order. */
  readItems?(run: Run, tables: Tables): Promise<WonItem[]>;
  /** What "Go again" starts, or null when there is nothing like this run to start now. */
  again(run: Run, now: { catalog: Catalog; openEventId: string | null }): StartCommand | null;
}
