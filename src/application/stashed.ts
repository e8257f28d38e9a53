import type { Stash } from '@/services/types/device';

/** A list that was set aside. One that cannot be read must not keep the app from opening. */
export function readStashed<T>(stash: Stash, key: string): T[] {
  try {
    const list: unknown = JSON.parse(stash.get(key) ?? '[]');
    return Array.isArray(list) ? (list as T[]).filter((one) => one !== null) : [];
  } catch {
    return [];
  }
}

/** Sets a list aside. Returns false when storage is full, and the list is then only in memory. */
export function writeStashed(stash: Stash, key: string, list: readonly unknown[]): boolean {
  try {
    stash.set(key, list.length ? JSON.stringify(list) : null);
    return true;
  } catch {
    return false;
  }
}
