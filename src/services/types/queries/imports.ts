import type { Item, StartingCount } from '@/domain/records';
import type { Destination } from '@/domain/spreadsheet/plan.types';

export interface PastImport {
  id: number;
  fileName: string;
  importedAt: number;
  things: number;
  /** Any but `done` was cut short, unless it is running now. */
  state: 'importing' | 'done' | 'takingBack';
}

/** The records that one transaction of an import wrote. */
export interface ImportBatch {
  kind: 'item' | 'category' | 'tag' | 'startingCount';
  things: number;
  log: {
    /** What the added records call this import. */
    key?: string;
    added: string[];
    updated?: [before: Item | StartingCount, after: Item | StartingCount][];
  };
}

export interface ImportQueries {
  /** Newest first. */
  list(): Promise<PastImport[]>;
  /** Carries on an import of this file that was cut short, or else starts one. Returns its id. */
  begin(fileName: string, now: number): Promise<number>;
  setState(id: number, state: PastImport['state']): Promise<void>;
  addBatch(id: number, batch: ImportBatch): Promise<void>;
  /** Removes the latest batch and returns it. */
  takeBatch(id: number): Promise<ImportBatch | undefined>;
  forget(id: number): Promise<void>;
  importedOn: Destination['importedOn'];
  /** Those of these categories or tags that no item or challenge has. */
  unused(kind: 'category' | 'tag', ids: readonly string[]): Promise<string[]>;
}
