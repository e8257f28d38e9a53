import { createCalendar, offsetFromDate } from '@/domain/calendar';

/** Follows the process's time zone. */
export const calendar = createCalendar(offsetFromDate);

let devices = 0;

/** Lets queued database jobs finish. */
export const settle = () => new Promise((resolve) => setImmediate(resolve));

/** A clock that moves only when told to. Times without a zone are in the process's zone. */
function fakeClock(start) {
  let now = new Date(start).getTime();
  let elapsed = 0;
  const timers = new Set<{ due: number; callback(): void }>();
  return {
    now: () => now,
    after(delayMs, callback) {
      const timer = { due: elapsed + delayMs, callback };
      timers.add(timer);
      return () => void timers.delete(timer);
    },
    /** Changes the time without running timers, as a user or a long sleep does. */
    set(time) {
      now = new Date(time).getTime();
    },
    /** Lets time pass, running each timer as it falls due. */
    async advance(ms) {
      const end = elapsed + ms;
      for (;;) {
        await settle();
        const [next] = [...timers].filter(({ due }) => due <= end).sort((a, b) => a.due - b.due);
        const step = (next?.due ?? end) - elapsed;
        elapsed += step;
        now += step;
        if (!next) return;
        timers.delete(next);
        next.callback();
      }
    },
  };
}

export function fakeDevice({
  now = '2027-01-06T10:00',
  name = `d${++devices}`,
  weekStart = 1,
  country = 'GB',
  languages = ['en-GB'],
  utcOffset = offsetFromDate,
} = {}) {
  const listeners = { resumed: new Set<() => void>(), left: new Set<() => void>() };
  const stashed = new Map();
  const played = [];
  let ids = 0;
  return {
    clock: fakeClock(now),
    newId: () => `${name}-${++ids}`,
    lifecycle: {
      on(event, listener) {
        listeners[event].add(listener);
        return () => void listeners[event].delete(listener);
      },
      emit: (event) => listeners[event].forEach((listener) => listener()),
    },
    stash: {
      get: (key) => stashed.get(key) ?? null,
      set: (key, value) => void stashed.set(key, value),
    },
    haptics: { played, play: (kind) => void played.push(kind) },
    region: {
      utcOffset,
      weekStart: () => weekStart,
      country: () => country,
      languages: () => languages,
    },
  };
}
