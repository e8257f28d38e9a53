import { t } from 'i18next';
import { handOver } from '@/application/transfer/handOver';
import { writeBackup } from '@/application/transfer/saveBackup';
import { Stopped } from '@/application/transfer/task';
import { utcDayOf } from '@/domain/days';
import { backupFileName } from '@/domain/transfer/backupFormat';
import { loadTranslations } from '@/i18n';
import { causeText } from '@/i18n/phrases';
import { backupResultText } from '@/screens/shared/transfer/backupResultText';
import { createFileExchange } from '@/services/device/fileExchange';
import { createPhotoFiles } from '@/services/device/photoFiles';
import { readUpgradedInMemory } from '@/services/sqlite/openStore';
import type { Sql } from '@/services/sqlite/sql';
import type { Device } from '@/services/types/device';
import { askForTap } from './FileReady';

/** Saves a backup of a database whose upgrade failed, and says how that ended. */
export async function rescueBackup(sql: Sql, { clock, region }: Device) {
  loadTranslations();
  const name = backupFileName(utcDayOf(clock.now() + region.utcOffset(clock.now())));
  try {
    const [photosLeftOut, { fileName }] = await handOver(
      createFileExchange(askForTap),
      name,
      'zip',
      (sink) =>
        readUpgradedInMemory(sql, (store) =>
          writeBackup({ store, clock }, createPhotoFiles(), sink, () => {}),
        ),
    );
    return backupResultText({ phase: 'saved', fileName, photosLeftOut });
  } catch (error) {
    return error instanceof Stopped
      ? t('transfer.stopped.saving')
      : t('common.labelled', { label: t('transfer.failedTitle.saving'), value: causeText(error) });
  }
}
