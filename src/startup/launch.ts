import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { type App, openApp } from '@/application/app';
import type { LaterLoader } from '@/navigation/later';
import { openStore } from '@/services/sqlite/openStore';
import type { Sql } from '@/services/sqlite/sql';
import type { Device } from '@/services/types/device';

export interface Setup {
  device: Device;
  connect(onOpenElsewhere: () => void): Promise<Sql>;
  /** Where a failed start cannot be tried again in place, this starts the whole program anew. */
  restart?(): void;
}

export type Launch =
  | { phase: 'opening' | 'openElsewhere' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; app: App };

function createLaterLoader(opened: Promise<App>, restart: Setup['restart']): LaterLoader {
  const state: LaterLoader['state'] = createStore(() => ({}));
  let loading = false;
  async function load() {
    if (loading) return;
    loading = true;
    try {
      const [{ startLaterPart }, app] = await Promise.all([import('./laterPart'), opened]);
      state.setState({ part: startLaterPart(app) }, true);
    } catch (cause) {
      state.setState({ error: new Error(t('startup.downloadFailed'), { cause }) }, true);
    }
  }
  return { state, load, retry: restart };
}

/** Opens the database and the app on it. */
export function createLauncher({ device, connect, restart }: Setup) {
  const state = createStore<Launch>(() => ({ phase: 'opening' }));
  const enter = (launch: Launch) => state.setState(launch, true);
  const opened = new Promise<App>((resolve) =>
    state.subscribe((launch) => launch.phase === 'ready' && resolve(launch.app)),
  );
  let sql: Sql | undefined;

  async function open() {
    sql ??= await connect(() => enter({ phase: 'openElsewhere' }));
    return openApp(await openStore(sql), device);
  }

  async function start() {
    enter({ phase: 'opening' });
    try {
      enter({ phase: 'ready', app: await open() });
    } catch (error) {
      enter({ phase: 'failed', error });
    }
  }

  return { state, start, retry: restart ?? start, later: createLaterLoader(opened, restart) };
}
