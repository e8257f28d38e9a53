import fc from 'fast-check';
import { expect, test } from 'vitest';
import { carryOn, closeRun, startGame } from '@/application/challenges/commands';
import { closedRun, runStatus, upTo } from '../../support/challenges';
import { addItems } from '../../support/testApp';
import { dayEnd, localDay, moveClock, openWithDayEnd, plusDays, STARTS, ZONES } from './clocks';

/** The game as a person would keep it on paper: thirty lines, redated on carrying on. */
function paperGame(startDay) {
  const lines = upTo(30).map((day) => ({ day, date: plusDays(startDay, day - 1), brought: 0 }));
  const totals = {};
  let [from, unofficial, stop] = [1, false, null];

  function standing(today, counted) {
    const countOf = ({ date, brought }) => brought + (counted[date] ?? 0);
    const met = lines.filter((line) => countOf(line) >= line.day);
    const missed = lines.filter((line) => line.date < today && !met.includes(line));
    const day = lines.find(({ date }) => date >= today)?.day ?? 30;
    const next = (met.at(-1)?.day ?? 0) + 1;
    const halted = missed.some((line) => line.day >= from);
    const state = next > 30 ? 'completed' : halted ? 'failed' : 'active';
    return {
      state,
      day,
      days: lines.map((line) => ({ date: line.date, count: countOf(line) })),
      count: lines.reduce((all, line) => all + Math.min(line.day, countOf(line)), 0),
      unofficial: unofficial || missed.length > 0,
      resumeDay: state === 'failed' ? Math.min(next, day) : null,
    };
  }

  return {
    /** The dates since the game was last carried on. An item on an earlier one could undo that. */
    openDates: () => lines.slice(from - 1).map(({ date }) => date),
    read(today) {
      if (!stop) return standing(today, totals);
      const { state, ...rest } = standing(stop.day, stop.totals);
      return {
        ...rest,
        state: state === 'active' ? 'abandoned' : state,
        live: false,
        waiting: false,
      };
    },
    log(date, count, today) {
      totals[date] = (totals[date] ?? 0) + count;
      if (stop && date <= stop.day && date < today)
        stop.totals[date] = (stop.totals[date] ?? 0) + count;
    },
    stop: (today) => (stop ??= { day: today, totals: { ...totals } }),
    carryOn(today) {
      if (stop && standing(today, stop.totals).state === 'completed') return;
      stop = null;
      const { resumeDay } = standing(today, totals);
      if (!resumeDay) return;
      for (const line of lines.slice(resumeDay - 1)) {
        const earlier = line.brought + (line.date < today ? (totals[line.date] ?? 0) : 0);
        line.brought = line.day === resumeDay ? earlier : 0;
        line.date = plusDays(today, line.day - resumeDay);
      }
      [from, unofficial] = [resumeDay, true];
    },
  };
}

const gameSteps = fc.array(
  fc.oneof(
    { weight: 6, arbitrary: fc.record({ play: fc.constantFrom(0, 0, 0, 0, 3, -1) }) },
    { weight: 2, arbitrary: fc.record({ hours: fc.oneof(fc.nat(50), fc.nat(1200)) }) },
    { weight: 3, arbitrary: fc.constantFrom({ carryOn: true }) },
    fc.constantFrom({ stop: true }),
    {
      weight: 2,
      arbitrary: fc.record({ late: fc.nat(9), quantity: fc.integer({ min: 1, max: 12 }) }),
    },
  ),
  { minLength: 20, maxLength: 70 },
);

test('a game that lapses, is stopped and is carried on agrees with one kept on paper', () =>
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

        for (const step of steps) {
          const today = localDay(app.clock.now());
          const log = (day, quantity) => {
            paper.log(day, quantity, today);
            return addItems(app, [{ day, quantity }]);
          };
          // `play` meets today's target, give or take, and then lets the day pass.
          const played = paper.read(today).day + step.play;
          if (played > 0) await log(today, played);
          const lateDate = paper.openDates()[step.late];
          if (lateDate <= today) await log(lateDate, step.quantity);
          if (step.stop) {
            paper.stop(today);
            await closeRun(app, id);
          }
          if (step.carryOn) {
            paper.carryOn(today);
            await carryOn(app, id);
          }
          moveClock(app, { minutes: 1 + 60 * ('play' in step ? 24 : (step.hours ?? 0)) });
          await app.settled();
          const status = runStatus(app, 'minimalist30') ?? (await closedRun(app, id));
          expect(status).toMatchObject(paper.read(localDay(app.clock.now())));
        }
      },
    ),
    { numRuns: 60 },
  ));
