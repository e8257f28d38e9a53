import { isFromFuture } from '@/domain/clockSlack';
import { openAt } from '@/domain/challenges/wrongClock';
import type { Run } from '@/domain/records';
import type { App } from '../app';
import { reviseRecords } from '../records';
import { readStashed, writeStashed } from '../stashed';

const OWN_SPRINT = 'own-sprint';

/** Notes, on this device alone, the sprint that it has just started. */
export const noteOwnSprint = ({ stash }: App, { id, startedAt }: Run) =>
  writeStashed(stash, OWN_SPRINT, [{ id, startedAt }]);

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

/**
 * A sprint whose start the clock has gone back past would run again when that time came. Only the
 * device that started it stops it: to any other, its own clock might be the wrong one.
 */
const stopSprint = (app: App, id: string) =>
  app.write(async (tables) => {
    const now = app.clock.now();
    const { count } = await tables.runs.sprintCounts(id);
    const stopped = {
      state: 'abandoned',
      closedAt: now,
      result: count,
      deleted: count === 0,
    } as const;
    await reviseRecords(tables, 'run', [id], (run) => (run.closedAt === null ? stopped : {}), now);
    writeStashed(app.stash, OWN_SPRINT, []);
  });

/** Undoes what a fast clock did, where ignoring it on reading would not last. */
export function watchWrongClock(app: App) {
  const tried = new Set<string>();
  let lastLook = Infinity;
  function look() {
    const now = app.clock.now();
    // The stash is read only at launch and when the clock has gone back.
    const own =
      now < lastLook ? readStashed<Pick<Run, 'id' | 'startedAt'>>(app.stash, OWN_SPRINT) : [];
    lastLook = now;
    for (const { id, startedAt } of own) {
      if (isFromFuture(startedAt, now)) stopSprint(app, id).catch(() => {});
    }
    for (const { run } of app.liveState.getState().tally.runs) {
      if (run.type !== 'minimalist30' || !isFromFuture(run.updatedAt, now)) continue;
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
