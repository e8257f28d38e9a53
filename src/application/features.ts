import type { ChallengeTools } from './challenges/tools';
import type { Journal } from './journal/journal';
import type { Photos } from './photos/photos';
import type { Premium } from './premium/premium';
import type { SyncLoop } from './sync/loop';
import type { Transfer } from './transfer/transfer';

/** What Home can start without. These load and start once Home is on screen. */
export interface Features {
  challenges: ChallengeTools;
  premium: Premium;
  journal: Journal;
  photos: Photos;
  transfer: Transfer;
  sync: SyncLoop;
}
