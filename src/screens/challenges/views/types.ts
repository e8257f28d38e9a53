import type { ComponentType } from 'react';
import type { Catalog } from '@/domain/catalog';
import type { RunType } from '@/domain/challenges/counts';
import type { StatusOf } from '@/domain/challenges/rules';
import type { Run } from '@/domain/records';
import type { WonItem } from '@/services/types/queries/runs';
import type { Tables } from '@/services/types/store';
import type { StartCommand } from '../hooks/useRunActions';
import type { RunTiles } from '../logic/runTiles';

export interface Face {
  pattern: number;
  color: string;
}

/** How one type of challenge looks and reads. */
export interface ChallengeView<T extends RunType> {
  /** Four tiles that stand for the type in a list. */
  face: Face;
  /** The tiles of a run in play, where they differ from its summary's. */
  strip?(status: StatusOf<T>): RunTiles;
  /** Its own screen, which offers to start a run while it is given none. */
  Screen: ComponentType<{ status?: StatusOf<T> }>;
  /** What a summary shows under the result. */
  Summary: ComponentType<{ status: StatusOf<T> }>;
  /** The figure that a summary sets beside the personal best. */
  figure?(status: StatusOf<T>): { label: string; value: string } | false;
  /** One line on a run in play. */
  progressText(status: StatusOf<T>): string;
  /** The words that follow a result, such as "of 465 items". */
  unitText(status: StatusOf<T>): string;
  /** The words under the result in a picture to send. They hold nothing that the user wrote. */
  pictureCaption(status: StatusOf<T>): string;
  /** When the run began, where its date alone does not say enough. */
  beganText?(run: Run): string;
  /** The headline of a completed run. `earlierBest` is the best of the runs before it; 0 for none. */
  cheer(status: StatusOf<T>, earlierBest: number): string;
  /** What to call an ending that is no plain win or stop, and whether the run was still seen through. */
  ending?(status: StatusOf<T>): { verdict: string; finished: boolean } | false;
  tiles(status: StatusOf<T>): RunTiles;
  /** The items whose categories colour those tiles, in order. */
  readItems?(status: StatusOf<T>, tables: Tables): Promise<WonItem[]>;
  /** What "Go again" starts, or null when there is nothing like this run to start now. */
  again(run: Run, now: { catalog: Catalog; openEventId: string | null }): StartCommand | null;
}
