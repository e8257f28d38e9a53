import type { BrowserWatch } from '@/services/types/browser';
import type { FileExchange } from '@/services/types/fileExchange';
import type { Journal } from './journal/journal';
import type { JournalExport } from './journalExport/journalExport';
import type { Nudges } from './nudges/nudges';
import type { Photos } from './photos/photos';
import type { Premium } from './premium/premium';
import type { Importer } from './spreadsheet/importer';
import type { SyncLoop } from './sync/loop';
import type { Transfer } from './transfer/transfer';

/** What Home can start without. These start once Home is on screen. */
export interface Features {
  premium: Premium;
  journal: Journal;
  photos: Photos;
  browser: BrowserWatch;
  nudges: Nudges;
  importer: Importer;
  journalExport: JournalExport;
  files: FileExchange;
  transfer: Transfer;
  sync: SyncLoop;
  /** Keeps challenge summaries from opening until the returned function is called. */
  holdSummaries(): () => void;
}
