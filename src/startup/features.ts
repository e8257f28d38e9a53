import type { StoreApi } from 'zustand/vanilla';
import type { App } from '@/application/app';
import type { Features } from '@/application/features';
import { expireDeletedItems } from '@/application/items/deleted';
import { openJournal } from '@/application/journal/journal';
import { createJournalExport } from '@/application/journalExport/journalExport';
import { openPhotos } from '@/application/photos/photos';
import { createPremium } from '@/application/premium/premium';
import { noteTimeForDeletions } from '@/application/deleted/recentlyDeleted';
import { createImporter } from '@/application/spreadsheet/importer';
import { createTransfer } from '@/application/transfer/transfer';
import { watchChallenges } from '@/screens/challenges/watchChallenges';
import type { NavigationRef } from '@/screens/routes';
import { createFileExchange } from '@/services/device/fileExchange';
import { createPhotoFiles } from '@/services/device/photoFiles';
import { photoSource } from '@/services/device/photoSource';
import { createWakeLock } from '@/services/device/wakeLock';
import { watchBrowser } from '@/services/device/watchBrowser';
import { chooseBilling } from './billing';
import { askForTap } from './FileReady';
import { startNudges } from './nudges';
import { reopenAfterPick } from './reopenAfterPick';
import { startSync } from './sync';

/** Lets the first taps and the first sync go ahead. */
const HOUSEKEEPING_DELAY_MS = 10_000;

/** A phone that locks would suspend long work. */
function keepAwakeDuring(name: string, status: Pick<StoreApi<{ phase: string }>, 'subscribe'>) {
  const wakeLock = createWakeLock(name);
  status.subscribe(({ phase }, before) => {
    if (phase === before.phase) return;
    if (phase === 'working') wakeLock.hold();
    else if (before.phase === 'working') wakeLock.release();
  });
}

export function startFeatures(app: App, navigation: NavigationRef): Features {
  // Ahead of sync, which can bring deletions. If it fails, they count from the time noted before.
  const noteTime = () => void noteTimeForDeletions(app).catch(() => {});
  noteTime();
  app.lifecycle.on('resumed', noteTime);

  const premium = createPremium(app, chooseBilling(app));
  // If the answer cannot be saved, the stored entitlement stands until the next check.
  const checkPremium = () => void premium.check().catch(() => {});
  checkPremium();
  // Google Play does not report a payment that cleared while the app was in the background.
  app.lifecycle.on('resumed', checkPremium);

  const photos = openPhotos(app, createPhotoFiles(), photoSource);
  const journal = openJournal(app);
  void reopenAfterPick(photos, journal, navigation);

  // If this fails, the next start tries again.
  app.clock.after(HOUSEKEEPING_DELAY_MS, () => void expireDeletedItems(app).catch(() => {}));

  const files = createFileExchange(askForTap);
  const transfer = createTransfer(app, photos.files, files);
  const importer = createImporter(app, files);
  const journalExport = createJournalExport(app, photos, files);
  keepAwakeDuring('journalExport', journalExport.task.status);
  keepAwakeDuring('backup', transfer.backup.status);
  keepAwakeDuring('import', importer.task.status);

  const sync = startSync(app, photos.files);
  const holdSummaries = watchChallenges(
    app,
    { sync, importer },
    createWakeLock('sprint'),
    navigation,
  );
  return {
    premium,
    photos,
    files,
    importer,
    journalExport,
    transfer,
    sync,
    holdSummaries,
    browser: watchBrowser(),
    nudges: startNudges(app, navigation),
    journal,
  };
}
