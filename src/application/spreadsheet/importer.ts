import { createStore } from 'zustand/vanilla';
import { createRest, wait } from '@/domain/rest';
import { planImport } from '@/domain/spreadsheet/plan';
import type { Answers, Plan } from '@/domain/spreadsheet/plan.types';
import { withAnswers } from '@/domain/spreadsheet/questions';
import { readSpreadsheet, type Spreadsheet } from '@/domain/spreadsheet/readSpreadsheet';
import type { Pause } from '@/domain/spreadsheet/worksheet';
import type { FileExchange } from '@/services/types/fileExchange';
import type { PastImport } from '@/services/types/queries/imports';
import type { App } from '../app';
import { createTask, type TaskKind } from '../transfer/task';
import { applyPlan } from './applyPlan';
import { destinationOf, deviceLocale } from './destination';
import { takeBack } from './takeBack';

export type ImportResult =
  /** The preview is up to date, and waits for `confirm` or `discard`. */
  | { phase: 'planned' }
  | { phase: 'imported'; things: number }
  | { phase: 'takenBack'; fileName: string; staying: number };

export interface Preview {
  fileName: string;
  spreadsheet: Spreadsheet;
  /** Ahead of the plan's own while it is worked out again. */
  answers: Answers;
  plan: Plan;
}

export type Importer = ReturnType<typeof createImporter>;

/** Parsing holds the screen, so a file this large first lets it open and say that it is reading. */
const LARGE_FILE = { bytes: 100_000, waitMs: 400 };

/** Importing a spreadsheet. No command rejects: each ends in the task's status. */
export function createImporter(app: App, files: FileExchange, locale = deviceLocale) {
  const task = createTask<ImportResult>();
  const preview = createStore<Preview | null>(() => null);
  const show = (next: Preview | null) => preview.setState(() => next, true);
  const phase = () => task.status.getState().phase;

  const run = (kind: TaskKind, work: (pause: Pause) => Promise<ImportResult>) =>
    task.run(kind, (onProgress) => {
      const rest = createRest();
      return work(async (fraction) => {
        await rest();
        onProgress(fraction);
      });
    });

  return {
    task,
    preview,

    /** Opens the file picker and reads the file, without changing anything. */
    async choose(onPicked?: () => void) {
      if (phase() === 'working') return onPicked?.();
      const picking = files.pick();
      if ((await picking.catch(() => {})) === null) return;
      onPicked?.();
      await run('reading', async (pause) => {
        show(null);
        const file = (await picking)!;
        if (file.size > LARGE_FILE.bytes) await wait(LARGE_FILE.waitMs);
        const spreadsheet = await readSpreadsheet(file, locale()).finally(() => file.close());
        const plan = await planImport(spreadsheet, {}, destinationOf(app), pause);
        await pause(1);
        show({ fileName: file.name, spreadsheet, answers: {}, plan });
        return { phase: 'planned' };
      });
    },

    async answer(changes: Answers) {
      const shown = preview.getState();
      if (!shown) return;
      // What was said about one sheet's cells does not hold for another's.
      const earlier = 'worksheet' in changes ? {} : shown.answers;
      show({ ...shown, answers: withAnswers(earlier, changes) });
      await run('reading', async (pause) => {
        // An answer given meanwhile finds the task busy, and is picked up here.
        for (let asked = preview.getState(); asked; asked = preview.getState()) {
          const { spreadsheet, answers } = asked;
          const plan = await planImport(spreadsheet, answers, destinationOf(app), pause);
          if (preview.getState() !== asked) continue;
          show({ ...asked, plan });
          break;
        }
        return { phase: 'planned' };
      });
    },

    async confirm() {
      const shown = preview.getState();
      if (!shown?.plan.things || phase() !== 'planned') return;
      await run('importing', async (pause) => {
        show(null);
        await applyPlan(app, shown.fileName, shown.plan, pause).finally(app.showWrites);
        return { phase: 'imported', things: shown.plan.things };
      });
    },

    /** Drops the preview, or the file being read. An import that has begun carries on. */
    discard() {
      const status = task.status.getState();
      if (status.phase === 'working' && status.kind === 'reading') task.stop();
      task.clear();
      show(null);
    },

    takeBack: (past: PastImport) =>
      run('takingBack', async (pause) => {
        const staying = await takeBack(app, past, pause).finally(app.showWrites);
        return { phase: 'takenBack', fileName: past.fileName, staying };
      }),
  };
}
