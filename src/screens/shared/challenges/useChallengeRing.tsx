import { t } from 'i18next';
import type { ReactNode } from 'react';
import { presetsOn } from '@/application/logging';
import type { RunType } from '@/domain/challenges/counts';
import { sprintEnd } from '@/domain/challenges/sprint';
import { leadingRun, type RunStatus } from '@/domain/challenges/status';
import { useDeferredLiveState } from '../hooks/useLiveState';
import { Countdown } from './Countdown';
import { RUN_ROUTES } from './runRoutes';
import { useCurrentTime } from './useSprintClock';

export interface RingTarget {
  /** One short line, such as "30-day game · day 12". */
  title: string;
  /** A few characters, such as "9 of 12". It is placed inside a text element. */
  detail: ReactNode;
  fraction: number;
  route: (typeof RUN_ROUTES)[RunType];
}

const outOf = (x: number, y: number) => t('common.xOfY', { x, y });

/** `chipCategoryId` is where Home's taps go, which need not be where an attack counts them. */
function ringWords(
  status: RunStatus,
  chipCategoryId: string | null,
): Pick<RingTarget, 'title' | 'detail'> {
  const { run, count } = status;
  switch (status.type) {
    case 'sprint':
      return {
        title: t('challenges.ring.sprint', { count }),
        detail: <Countdown endsAt={sprintEnd(run)} />,
      };
    case 'minimalist30':
      return {
        title: t('challenges.ring.game', { day: status.day }),
        detail: outOf(status.todayCount, status.day),
      };
    case 'categoryAttack':
      return {
        title: t(
          chipCategoryId === run.categoryId
            ? 'challenges.attackName'
            : 'challenges.ring.attackElsewhere',
          { category: run.categoryName ?? '' },
        ),
        detail: outOf(count, status.target),
      };
    case 'seasonal':
      return {
        title: t('challenges.ring.season', { day: Math.min(status.day, status.length) }),
        detail: outOf(count, status.taskCount),
      };
  }
}

/** The challenge that Home's ring shows, or null when none is running. */
export function useChallengeRing(): RingTarget | null {
  const runs = useDeferredLiveState((liveState) => liveState.tally.runs);
  const chipCategoryId = useDeferredLiveState(
    (liveState) => presetsOn(liveState, liveState.today).categoryId,
  );
  const status = leadingRun(runs, useCurrentTime(runs));
  if (!status) return null;
  return {
    ...ringWords(status, chipCategoryId),
    fraction: status.fraction,
    route: RUN_ROUTES[status.type],
  };
}
