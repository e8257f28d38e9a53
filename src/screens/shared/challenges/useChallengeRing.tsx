import { t } from 'i18next';
import type { ReactNode } from 'react';
import { presetsOn } from '@/application/logging';
import type { RunType } from '@/domain/challenges/facts';
import { sprintEnd } from '@/domain/challenges/sprint';
import { leadingStanding, type Standing } from '@/domain/challenges/standing';
import { useBoardTrailing } from '../hooks/useBoard';
import { Countdown } from './Countdown';
import { RUN_ROUTES } from './runRoutes';
import { useMoment } from './useSprintClock';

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
  standing: Standing,
  chipCategoryId: string | null,
): Pick<RingTarget, 'title' | 'detail'> {
  const { run, count } = standing;
  switch (standing.type) {
    case 'sprint':
      return {
        title: t('challenges.ring.sprint', { count }),
        detail: <Countdown endsAt={sprintEnd(run)} />,
      };
    case 'minimalist30':
      return {
        title: t('challenges.ring.game', { day: standing.day }),
        detail: outOf(standing.todayCount, standing.day),
      };
    case 'categoryAttack':
      return {
        title: t(
          chipCategoryId === run.categoryId
            ? 'challenges.attackName'
            : 'challenges.ring.attackElsewhere',
          { category: run.categoryName ?? '' },
        ),
        detail: outOf(count, standing.target),
      };
    case 'seasonal':
      return {
        title: t('challenges.ring.season', { day: Math.min(standing.day, standing.length) }),
        detail: outOf(count, standing.taskCount),
      };
  }
}

/** The challenge that Home's ring shows, or null when none is running. */
export function useChallengeRing(): RingTarget | null {
  const runs = useBoardTrailing((board) => board.tally.runs);
  const chipCategoryId = useBoardTrailing((board) => presetsOn(board, board.today).categoryId);
  const standing = leadingStanding(runs, useMoment(runs));
  if (!standing) return null;
  return {
    ...ringWords(standing, chipCategoryId),
    fraction: standing.fraction,
    route: RUN_ROUTES[standing.type],
  };
}
