import { createStore } from 'zustand/vanilla';
import type { BrowserState, BrowserWatch } from '../types/browser';

/** Asks the browser to keep the data, and follows its answer and the offline copy of the app. */
export function watchBrowser(): BrowserWatch {
  // Some private windows have no service workers.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const state = createStore<BrowserState>(() => ({
    storage: 'asking',
    installed: matchMedia('(display-mode: standalone)').matches,
    offline: workers ? 'notYet' : 'unsupported',
    updateWaiting: false,
  }));

  async function askToKeep() {
    const kept = await navigator.storage.persist?.().catch(() => false);
    state.setState({ storage: kept ? 'kept' : 'refused' });
  }
  void askToKeep();
  // Installing is what most often changes the answer.
  window.addEventListener('appinstalled', () => {
    state.setState({ installed: true });
    void askToKeep();
  });

  // A worker becomes active only once it has saved every file.
  void workers?.ready.then((registration) => {
    const read = () => state.setState({ offline: 'saved', updateWaiting: !!registration.waiting });
    const follow = () => registration.installing?.addEventListener('statechange', read);
    registration.addEventListener('updatefound', follow);
    follow();
    read();
  });
  return state;
}
