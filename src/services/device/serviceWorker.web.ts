const BASE = process.env.EXPO_BASE_URL ?? '';

/** Lets Home and the first taps go ahead of the download. */
const REGISTER_DELAY_MS = 1000;

/**
 * Has the browser keep every file of this build, so that the app starts with no network. A newer
 * build is downloaded whole beside it, and takes over only once the app has been closed.
 */
export function keepForOffline() {
  // Some private windows have no service workers. After a failure, the next start tries again.
  const register = () => navigator.serviceWorker?.register(`${BASE}/sw.js`).catch(() => {});
  setTimeout(register, REGISTER_DELAY_MS);
  // An installed app can stay open for weeks, and the browser looks for an update only as it loads.
  const update = async () => (await register())?.update().catch(() => {});
  document.addEventListener('visibilitychange', () => document.hidden || update());
}

/**
 * A plain reload would reuse a wrong answer that the browser has cached under a file's address.
 * While the host is down the app stays, since a reload would show only an error page.
 */
export async function reloadPastCache() {
  const download = (file: string) => fetch(`${BASE}/${file}`, { cache: 'reload' });
  const list = download('scripts.json').then((file) => file.json() as Promise<string[]>);
  const scripts = await list.catch(() => null);
  if (!scripts) return;
  await Promise.allSettled(scripts.map(async (file) => (await download(file)).blob()));
  location.reload();
}
