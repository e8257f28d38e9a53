import type { ComponentType } from 'react';
import { createStore } from 'zustand/vanilla';
import { type App, openApp } from '@/application/app';
import { followLanguage, speakAsSet } from '@/application/language';
import { openStore } from '@/services/sqlite/openStore';
import type { Sql } from '@/services/sqlite/sql';
import type { Device } from '@/services/types/device';
import { createScreens, rescueBackup } from './loadScreens';

export interface Setup {
  device: Device;
  connect(onOpenElsewhere: () => void): Promise<Sql>;
  /** Where a failed start cannot be tried again in place, this starts the whole program anew. */
  restart?(): void;
}

type Launch =
  | { phase: 'opening' | 'openElsewhere' }
  | { phase: 'upgrading'; fraction: number }
  | { phase: 'failed' | 'upgradeFailed'; error: unknown }
  | { phase: 'ready'; app: App; Screens: ComponentType };

/** Starts opening the database at once, and holds all that outlives a crash of the screens. */
export function launch({ device, connect, restart }: Setup) {
  const state = createStore<Launch>(() => ({ phase: 'opening' }));
  const enter = (next: Launch) => state.setState(next, true);
  const language = speakAsSet(device);
  let sql: Sql | undefined;

  async function open() {
    enter({ phase: 'opening' });
    try {
      sql ??= await connect(() => enter({ phase: 'openElsewhere' }));
      const store = await openStore(sql, (fraction) => enter({ phase: 'upgrading', fraction }));
      await language;
      const app = await openApp(store, device);
      followLanguage(app);
      enter({ phase: 'ready', app, Screens: createScreens(app) });
    } catch (error) {
      enter({ phase: state.getState().phase === 'upgrading' ? 'upgradeFailed' : 'failed', error });
    }
  }
  void open();

  return {
    state,
    language,
    saveBackup: async () => sql && rescueBackup(sql, device),
    retry: restart ?? open,
  };
}
