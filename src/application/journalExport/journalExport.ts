import { createStore, type StoreApi } from 'zustand/vanilla';
import type { FileExchange } from '@/services/types/fileExchange';
import type { App } from '../app';
import type { Photos } from '../photos/photos';
import { readStashed, writeStashed } from '../stashed';
import { handOver } from '../transfer/handOver';
import { createTask, type Task } from '../transfer/task';
import type { ExportChoices } from './choices';
import type { JournalPages } from './pages.types';
import { writeJournal } from './writeJournal';

const STASH_KEY = 'journal-export';

export interface JournalExported {
  phase: 'exported';
  fileName: string;
  entries: number;
  missingPhotos: number;
}

/** The journal as one HTML file. It needs no premium: the words are the user's. */
export interface JournalExport {
  task: Omit<Task<JournalExported>, 'run'>;
  /** Kept on this device, so that what was left out of one copy does not slip into the next. */
  remembered: StoreApi<Pick<ExportChoices, 'title' | 'leftOutIds' | 'withoutThings'>>;
  /** Never rejects: it ends in the task's status. */
  run(pages: JournalPages, choices?: ExportChoices): Promise<void>;
}

export function createJournalExport(
  app: App,
  photos: Pick<Photos, 'files' | 'small'>,
  files: FileExchange,
): JournalExport {
  const task = createTask<JournalExported>();
  const readers = { full: photos.files.read, small: photos.small.read, none: null };
  const remembered = createStore(() => ({
    ...readStashed<ExportChoices>(app.stash, STASH_KEY)[0],
  }));
  remembered.subscribe((choices) => writeStashed(app.stash, STASH_KEY, [choices]));
  return {
    task,
    remembered,
    run: (pages, choices = {}) =>
      task.run('exportingJournal', async (onProgress) => {
        const { range } = choices;
        const name = `declutter-journal-${range ? `${range.from}-to-${range.to}` : app.today()}.html`;
        const options = { choices, pages, readers, onProgress };
        const [written, { fileName }] = await handOver(files, name, 'html', (sink) =>
          writeJournal(app, sink, options),
        );
        return { phase: 'exported', fileName, ...written };
      }),
  };
}
