import type { Mood } from '@/domain/journal/content';

const HEAD = 'M1.5 12a10.5 10.5 0 0 1 21 0a10.5 10.5 0 0 1-21 0';
const EYES = 'M8.75 9.2v1M15.25 9.2v1';

const FEATURES: Record<Mood, string> = {
  1: 'M7.4 10.2l2.3-1.1M16.6 10.2l-2.3-1.1M8 16.8Q12 11.8 16 16.8',
  2: `${EYES}M8.6 16.1Q12 13.7 15.4 16.1`,
  3: `${EYES}M8.6 15.2h6.8`,
  4: `${EYES}M8.2 14.2Q12 17.8 15.8 14.2`,
  5: 'M7.3 10q1.4-2 2.8 0M13.9 10q1.4-2 2.8 0M7.6 13.4h8.8a4.4 4.2 0 0 1-8.8 0z',
};

/** A mood's face, as an SVG path in a box of 24. */
export const facePath = (mood: Mood) => HEAD + FEATURES[mood];
