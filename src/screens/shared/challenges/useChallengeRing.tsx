import { t } from 'i18next';
import { leadingRun } from '@/domain/challenges/status';
import { useDeferredLiveState } from '../hooks/useLiveState';
import { Countdown } from './Countdown';
import { useCurrentTime } from './useSprintClock';

/** The challenge that Home's ring shows, or null when none is running. */
export function useChallengeRing() {
  const runs = useDeferredLiveState(({ tally }) => tally.runs);
  const status = leadingRun(runs, useCurrentTime(runs));
  if (!status) return null;

  const { type, run, ring, fraction } = status;
  const values = { count: ring.done, day: ring.day ?? 0, category: run.categoryName ?? '' };
  const figures = t('common.xOfY', { x: ring.done, y: ring.target });
  return {
    type,
    fraction,
    categoryId: run.categoryId,
    title: t(`challenges.ring.${type}`, values),
    detail: run.endsAt ? <Countdown endsAt={run.endsAt} /> : figures,
  };
}
