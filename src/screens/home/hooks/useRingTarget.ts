import { createElement } from 'react';
import { Countdown } from '../../shared/challenges/Countdown';
import type { RingTarget } from '../../shared/logging/ringTarget';
import { useRing } from '../../shared/progress/useRing';
import { useNudgeTarget } from '../nudges/useNudgeTarget';

/** What Home's ring fills towards. Null until there is a first thing or something to aim at. */
export function useRingTarget(): RingTarget | null {
  const ring = useRing();
  const nudge = useNudgeTarget();
  if (!ring || (nudge && ring.kind !== 'sprint')) return nudge;
  const { sentence, endsAt, fraction, open } = ring;
  const detail = endsAt ? createElement(Countdown, { endsAt }) : '';
  return { title: sentence, detail, fraction, onPress: open };
}
