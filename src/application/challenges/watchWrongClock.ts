import { isFromFuture, openAt } from '@/domain/challenges/wrongClock';
import type { App } from '../app';
import { reviseRecords } from '../records';

/**
 * A game that was closed under a fast clock reads as open only until that time really comes, and
 * unlike other runs it may still be going then. A closing cannot be taken back, so the game moves
 * to a new record, whose id is the same on every device.
 */
const reopenGames = (app: App) =>
  app.write(async (tables) => {
    const time = { now: app.clock.now(), today: app.today() };
    for (const stored of await tables.runs.open(time.now)) {
      const run = stored.type === 'minimalist30' && stored.closedAt && openAt(stored, time);
      if (!run) continue;
      await reviseRecords(tables, 'run', [run.id], () => ({ deleted: true }), time.now);
      const id = `${run.id}-r`;
      if ((await tables.records.get('run', [id])).length > 0) continue;
      await tables.records.put('run', [{ ...run, id, updatedAt: time.now, completedDays: [] }]);
    }
  });

/** Looks once at each open game that was last written in the future. */
export function watchWrongClock(app: App) {
  const tried = new Set<string>();
  function look() {
    for (const { run } of app.liveState.getState().tally.runs) {
      if (run.type !== 'minimalist30' || !isFromFuture(run.updatedAt, app.clock.now())) continue;
      const version = `${run.id} ${run.updatedAt}`;
      if (tried.has(version)) continue;
      tried.add(version);
      // If this cannot be saved, the game still reads as open, and the next launch tries again.
      reopenGames(app).catch(() => {});
    }
  }
  look();
  return app.ticker.subscribe(look);
}
