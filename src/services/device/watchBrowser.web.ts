import { createStore } from 'zustand/vanilla';
import type { BrowserState, BrowserWatch } from '../types/browser';
import { askToKeepData, keepsData } from './keepData.web';

/** Follows whether the browser will keep the data, and its offline copy of the app. */
export function watchBrowser(): BrowserWatch {
  // Some private windows have no service workers.
  const workers = navigator.serviceWorker as ServiceWorkerContainer | undefined;
  const state = createStore<BrowserState>(() => ({
    storage: 'asking',
    installed: matchMedia('(display-mode: standalone)').matches,
    offline: workers ? 'notYet' : 'unsupported',
    updateWaiting: false,
  }));

  const showAnswer = (kept: boolean) => state.setState({ storage: kept ? 'kept' : 'refused' });
  void keepsData().then(showAnswer);
  // Installing is what most often changes the answer.
  window.addEventListener('appinstalled', () => {
    state.setState({ installed: true });
    void askToKeepData().then(showAnswer);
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
