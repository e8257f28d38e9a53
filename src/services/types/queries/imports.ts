import type { Destination, Presence } from '@/domain/spreadsheet/plan.types';

export interface PastImport {
  id: number;
  fileName: string;
  importedAt: number;
  things: number;
  /** Any but `done` was cut short, unless it is running now. */
  state: 'importing' | 'done' | 'takingBack';
}

/** The records that one transaction of an import added. */
export interface ImportBatch {
  kind: 'item' | 'category' | 'tag' | 'startingCount';
  things: number;
  /** Each record as the import stamped it. */
  stamps: [id: string, updatedAt: number, createdAt?: number][];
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
  addCounted(id: number, rowIds: readonly string[]): Promise<void>;
  forget(id: number): Promise<void>;
  /** Ids that are items, in Recently deleted or in a starting count. An erased item is none of these. */
  findItems(ids: readonly string[]): Promise<Map<string, Presence>>;
  /** The items on these days that were imported from rows with no id. */
  importedOn: Destination['importedOn'];
  /** Those of these categories or tags that no item or challenge has. */
  unused(kind: 'category' | 'tag', ids: readonly string[]): Promise<string[]>;
}
