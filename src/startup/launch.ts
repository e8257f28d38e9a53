import { QueryClient } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { type App, openApp } from '@/application/app';
import type { Features } from '@/application/features';
import { createNavigationRef } from '@/navigation/Navigation';
import { repeatReads } from '@/screens/shared/hooks/useRead';
import { openStore } from '@/services/sqlite/openStore';
import type { Sql } from '@/services/sqlite/sql';
import type { Device } from '@/services/types/device';
import { loadFeatures } from './loadFeatures';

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
  | { phase: 'ready'; app: App };

/** Starts opening the database at once, and holds all that outlives a crash of the screens. */
export function launch({ device, connect, restart }: Setup) {
  const state = createStore<Launch>(() => ({ phase: 'opening' }));
  const enter = (next: Launch) => state.setState(next, true);
  let sql: Sql | undefined;

  async function open() {
    enter({ phase: 'opening' });
    try {
      sql ??= await connect(() => enter({ phase: 'openElsewhere' }));
      const store = await openStore(sql, (fraction) => enter({ phase: 'upgrading', fraction }));
      const app = await openApp(store, device);
      app.onChange((changed) => repeatReads(queries, changed));
      enter({ phase: 'ready', app });
    } catch (error) {
      enter({ phase: state.getState().phase === 'upgrading' ? 'upgradeFailed' : 'failed', error });
    }
  }
  void open();

  const queries = new QueryClient({
    // Reads are local: they work offline, and only a write makes one stale.
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 600_000, retry: 1 },
    },
  });
  const navigation = createNavigationRef();
  const features = createStore<Features | null>(() => null);
  let startFeatures!: (app: App) => void;
  const featuresPromise = new Promise<App>((resolve) => (startFeatures = resolve)).then(
    async (app) => {
      const started = (await loadFeatures()).startFeatures(app, navigation);
      features.setState(started, true);
      return started;
    },
  );
  return {
    state,
    queries,
    navigation,
    features,
    featuresPromise,
    startFeatures,
    saveBackup: async () => sql && (await loadFeatures()).rescueBackup(sql, device),
    retry: restart ?? open,
  };
}
