import { HOUR_MS } from '@/domain/calendar';
import { DAY_MS } from '@/domain/days';
import { keptSince } from '@/domain/recentlyDeleted';
import type { App } from './app';
import { readStashed, writeStashed } from './stashed';

const STASH_KEY = 'clock-readings';

/**
 * What was deleted before this moment can be erased; null when that is not known yet. It goes by a
 * time that the clock showed at least a day ago, so opening the app with the clock ahead erases nothing.
 */
export function erasableBefore({ stash, clock }: App): number | null {
  const now = clock.now();
  const stashed = readStashed<number>(stash, STASH_KEY);
  const past = stashed.filter((time) => time <= now);
  const trusted = past.filter((time) => now - time >= DAY_MS).at(-1);
  const readings = past.filter((time) => time >= (trusted ?? 0));
  if (now - (readings.at(-1) ?? 0) >= HOUR_MS) readings.push(now);
  if (readings.join() !== stashed.join()) writeStashed(stash, STASH_KEY, readings);
  return trusted === undefined ? null : keptSince(trusted);
}
