import { expect, test } from 'vitest';
import { EVENTS } from '@/domain/challenges/events';
import { EVENT_LOOKS, eventLook } from '@/screens/shared/challenges/eventLook';

test('each event has colours and a pattern of its own, and an unknown one has a look too', () => {
  expect(Object.keys(EVENT_LOOKS)).toEqual(EVENTS.map(({ id }) => id));
  const looks = EVENTS.map(({ id }) => eventLook(`${id}-2027`));
  for (const part of ['ground', 'tones', 'pattern']) {
    expect(new Set(looks.map((look) => String(look[part]))).size).toBe(EVENTS.length);
  }
  expect(looks).toContain(eventLook('monsoon-2031'));
});
