import { backupFileName } from '@/domain/transfer/backupFormat';
import { type Backup, openBackup } from '@/domain/transfer/backupReader';
import { csvFileName } from '@/domain/transfer/csv';
import type { FileExchange, PickedFile } from '@/services/types/fileExchange';
import type { PhotoFiles } from '@/services/types/photoFiles';
import { type App, saveSettings } from '../app';
import { writeCsv } from './exportCsv';
import { handOver } from './handOver';
import { type BackupReport, inspectBackup } from './inspectBackup';
import { restoreBackup, type Restored } from './restoreBackup';
import { writeBackup } from './saveBackup';
import { backupAt, noteBackup, type LastBackup } from './secondCopy';
import { createTask, type Task } from './task';

export interface Exported {
  phase: 'exported';
  fileName: string;
  rows: number;
}

interface Saved {
  phase: 'saved';
  fileName: string;
  photosLeftOut: number;
}

export type BackupResult =
  | Saved
  /** A share sheet does not say whether it kept the file, so this waits for `confirmSaved` or `decline`. */
  | { phase: 'shared'; saved: Saved; begun: LastBackup }
  /** The file is sound, and waits for `restore` or `decline`. */
  | { phase: 'found'; findings: BackupReport }
  | { phase: 'restored'; restored: Restored };

/** CSV export, backup and restore. No command rejects: each ends in its task's status. */
export interface Transfer {
  csv: Omit<Task<Exported>, 'run'>;
  backup: Omit<Task<BackupResult>, 'run'>;
  exportCsv(): Promise<void>;
  saveBackup(): Promise<void>;
  confirmSaved(): Promise<void>;
  /** Opens the file picker and checks the whole file, without changing anything. */
  chooseBackup(): Promise<void>;
  restore(options: { bringBack: boolean }): Promise<void>;
  decline(): void;
}

export function createTransfer(app: App, photoFiles: PhotoFiles, files: FileExchange): Transfer {
  const csv = createTask<Exported>();
  const backup = createTask<BackupResult>();
  if (app.liveState.getState().settings.restoreUnfinished)
    backup.status.setState({ phase: 'stopped', kind: 'restoring' }, true);
  let found: { file: PickedFile; contents: Backup } | undefined;

  function decline() {
    found?.file.close();
    found = undefined;
    backup.clear();
  }

  const check = (file: PickedFile) =>
    backup.run('checking', async (onProgress) => {
      const contents = await openBackup(file);
      const findings = await inspectBackup(app, contents, onProgress);
      found = { file, contents };
      return { phase: 'found', findings };
    });

  return {
    csv,
    backup,
    decline,

    exportCsv: () =>
      csv.run('exporting', async (onProgress) => {
        const name = csvFileName(app.today());
        const [rows, { fileName }] = await handOver(files, name, 'csv', (sink) =>
          writeCsv(app, sink, onProgress),
        );
        return { phase: 'exported', fileName, rows };
      }),

    saveBackup: () =>
      backup.run('saving', async (onProgress) => {
        const name = backupFileName(app.today());
        const begun = await backupAt(app, app.clock.now());
        const [photosLeftOut, { fileName, shared }] = await handOver(files, name, 'zip', (sink) =>
          writeBackup(app, photoFiles, sink, onProgress),
        );
        const saved: Saved = { phase: 'saved', fileName, photosLeftOut };
        if (shared) return { phase: 'shared', saved, begun };
        await noteBackup(app, begun);
        return saved;
      }),

    async confirmSaved() {
      const status = backup.status.getState();
      if (status.phase !== 'shared') return;
      backup.status.setState(status.saved, true);
      await noteBackup(app, status.begun);
    },

    async chooseBackup() {
      const file = await files.pick().catch(async (error: unknown) => {
        await backup.run('checking', () => Promise.reject(error));
      });
      if (!file) return;
      decline();
      await check(file);
      if (found?.file !== file) file.close();
    },

    async restore({ bringBack }) {
      if (!found) return;
      const { file, contents } = found;
      found = undefined;
      await backup.run('restoring', async (onProgress) => {
        const { total, startingCount } = app.liveState.getState().tally;
        const wasEmpty = total === startingCount;
        await saveSettings(app, { restoreUnfinished: true });
        const restored = await restoreBackup(app, photoFiles, contents, { bringBack, onProgress });
        await saveSettings(app, { restoreUnfinished: false });
        // On a new device, the file that was restored is the second copy.
        if (wasEmpty) await noteBackup(app, await backupAt(app, contents.manifest.createdAt));
        return { phase: 'restored', restored };
      });
      file.close();
    },
  };
}
