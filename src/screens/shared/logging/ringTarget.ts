import type { ReactNode } from 'react';

/** What Home's ring is filling towards. */
export interface RingTarget {
  title: string;
  /** Short figures, such as "3 of 12" or a countdown. They are never cut. */
  detail: ReactNode;
  /** From 0 to 1. */
  fraction: number;
  /** What a press on the caption does. Without it, the press opens Progress. */
  onPress?(): void;
}
