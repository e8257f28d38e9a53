import type { Stash } from '@/services/types/device';

/** A list that was set aside. One that cannot be read must not keep the app from opening. */
export function readStashed<T>(stash: Stash, key: string): T[] {
  try {
    return JSON.parse(stash.get(key) ?? '[]') as T[];
  } catch {
    return [];
  }
}
