import fc from 'fast-check';
import { expect, test } from 'vitest';
import { carryOn, startGame, closeRun } from '@/application/challenges/commands';
import { runStatus, upTo } from '../../support/challenges';
import { addItems } from '../../support/testApp';
import { dayEnd, localDay, moveClock, openWithDayEnd, plusDays, STARTS, ZONES } from './clocks';

/** The game as a person would keep it on paper: thirty dates, rewritten on picking up. */
function paperGame(startDay) {
  const dates = upTo(30).map((day) => plusDays(startDay, day - 1));
  const totals = {};
  const isMet = (day) => (totals[dates[day - 1]] ?? 0) >= day;
  let [pickedUp, stopped, excused] = [false, false, []];

  function read(today) {
    const missed = upTo(30).filter((day) => !isMet(day) && dates[day - 1] < today);
    const going = missed.length === 0 || missed.some((day) => excused.includes(dates[day - 1]));
    const scored = going ? upTo(30) : upTo(missed[0]);
    const won = upTo(30).every(isMet);
    const open = missed.length > 0 && (going ? !isMet(30) : !stopped);
    return {
      dates: [...dates],
      state: missed.length > 0 || pickedUp ? 'failed' : won ? 'completed' : 'active',
      live: going && today <= dates[29] && !isMet(30),
      count: scored.reduce((all, day) => all + Math.min(day, totals[dates[day - 1]] ?? 0), 0),
      resumeDay: open ? missed[0] : null,
      canKeepGoing: open && !going && (today <= dates[29] || isMet(30)),
    };
  }

  return {
    read,
    dates,
    log: (date, count) => (totals[date] = (totals[date] ?? 0) + count),
    pickUp(today) {
      const { resumeDay } = read(today);
      if (resumeDay === null) return;
      for (let day = resumeDay; day <= 30; day++) dates[day - 1] = plusDays(today, day - resumeDay);
      pickedUp = true;
    },
    keepGoing(today) {
      if (read(today).canKeepGoing) excused = dates.filter((date) => date < today);
    },
    stop(today) {
      stopped ||= read(today).canKeepGoing;
      return stopped;
    },
  };
}

const gameSteps = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: fc.record({ play: fc.constantFrom(0, 0, 0, 0, 3, -1) }) },
    { weight: 2, arbitrary: fc.record({ hours: fc.oneof(fc.nat(50), fc.nat(1200)) }) },
    { weight: 3, arbitrary: fc.constantFrom({ pickUp: true }) },
    fc.constantFrom({ keepGoing: true }, { keepGoing: true }, { stop: true }),
    {
      weight: 2,
      arbitrary: fc.record({ late: fc.nat(29), quantity: fc.integer({ min: 1, max: 12 }) }),
    },
  ),
  { minLength: 20, maxLength: 70 },
);

/** Takes one step. `play` meets today's target, give or take, and then lets the day pass. */
async function takeStep(app, id, step, log) {
  const { day } = runStatus(app, 'minimalist30');
  if (day + step.play > 0) await log(app.today(), day + step.play);
  if (step.pickUp) await carryOn(app, id);
  if (step.keepGoing) await carryOn(app, id);
  moveClock(app, { minutes: 60 * ('play' in step ? 24 : (step.hours ?? 0)) });
  await app.settled();
}

test('a game that lapses, is picked up, kept going or stopped agrees with one kept on paper', () =>
  fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...ZONES),
      fc.constantFrom(...STARTS, '2027-03-13T01:30'),
      dayEnd,
      gameSteps,
      async (zone, start, hour, steps) => {
        process.env.TZ = zone;
        const app = await openWithDayEnd(start, hour);
        const { id } = await startGame(app);
        const paper = paperGame(localDay(app.clock.now()));
        const log = (day, count) =>
          paper.log(day, count) && addItems(app, [{ day, quantity: count }]);

        for (const step of steps) {
          const today = localDay(app.clock.now());
          if (step.pickUp) paper.pickUp(today);
          if (step.keepGoing) paper.keepGoing(today);
          if (paper.dates[step.late] <= today) await log(paper.dates[step.late], step.quantity);
          if (step.stop && paper.stop(today)) {
            await closeRun(app, id);
            expect(runStatus(app, 'minimalist30')?.resumeDay ?? null).toBeNull();
            return;
          }
          await takeStep(app, id, step, log);
          const right = paper.read(localDay(app.clock.now()));
          expect(runStatus(app, 'minimalist30')).toMatchObject(right);
        }
      },
    ),
    { numRuns: 60 },
  ));
