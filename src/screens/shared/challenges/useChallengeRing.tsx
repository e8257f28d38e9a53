import type { ReactNode } from 'react';

export interface RingTarget {
  /** One short line, such as "30-day game · day 12". */
  title: string;
  /** A few characters, such as "9 of 12". It is placed inside a text element. */
  detail: ReactNode;
  fraction: number;
  route: 'Sprint' | 'Game' | 'Attack' | 'Season';
}

/** The challenge that Home's ring shows, or null when none is running. */
export const useChallengeRing = (): RingTarget | null => null;
