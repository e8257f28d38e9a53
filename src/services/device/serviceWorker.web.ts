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
}

/**
 * A plain reload would reuse a wrong answer that the browser has cached under a file's address.
 * While the host cannot be reached the app stays, since the browser would show only its error page.
 */
export async function reloadPastCache() {
  const download = (file: string) => fetch(`${BASE}/${file}`, { cache: 'reload' });
  const list = await download('scripts.json').catch(() => null);
  if (!list) return;
  const scripts = (await list.json().catch(() => [])) as string[];
  await Promise.allSettled(scripts.map(async (file) => (await download(file)).blob()));
  location.reload();
}
