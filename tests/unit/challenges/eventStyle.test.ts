import { expect, test } from 'vitest';
import { EVENTS } from '@/domain/challenges/events';
import { EVENT_STYLES, eventStyle } from '@/screens/shared/challenges/eventStyle';

test('each event has colours and a pattern of its own, and an unknown one has a look too', () => {
  expect(Object.keys(EVENT_STYLES)).toEqual(EVENTS.map(({ id }) => id));
  const looks = EVENTS.map(({ id }) => eventStyle(`${id}-2027`));
  for (const part of ['ground', 'tones', 'pattern']) {
    expect(new Set(looks.map((look) => String(look[part]))).size).toBe(EVENTS.length);
  }
  expect(looks).toContain(eventStyle('monsoon-2031'));
});
