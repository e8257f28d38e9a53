import { createStore } from 'zustand/vanilla';
import { type App, openApp } from '@/application/app';
import type { LaterLoader } from '@/navigation/later';
import { openStore } from '@/services/sqlite/openStore';
import type { Sql } from '@/services/sqlite/sql';
import type { Device } from '@/services/types/device';
import { loadFonts } from '@/theme/fonts';

export interface Setup {
  device: Device;
  connect(onOpenElsewhere: () => void): Promise<Sql>;
}

export type Launch =
  | { phase: 'opening' | 'openElsewhere' }
  | { phase: 'failed'; error: unknown }
  | { phase: 'ready'; app: App };

function createLaterLoader(opened: Promise<App>): LaterLoader {
  const state: LaterLoader['state'] = createStore(() => ({}));
  let loading = false;
  async function load() {
    if (loading) return;
    loading = true;
    try {
      const [{ startLaterPart }, app] = await Promise.all([import('./laterPart'), opened]);
      state.setState({ part: startLaterPart(app) }, true);
    } catch (error) {
      loading = false;
      state.setState({ error }, true);
    }
  }
  return { state, load };
}

/** Opens the database and the app on it. `start` can be called again after a failure. */
export function createLauncher({ device, connect }: Setup) {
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
      const [app] = await Promise.all([open(), loadFonts()]);
      enter({ phase: 'ready', app });
    } catch (error) {
      enter({ phase: 'failed', error });
    }
  }

  return { state, start, later: createLaterLoader(opened) };
}
