import { t } from 'i18next';
import type { RunType } from '@/domain/challenges/counts';
import type { RunStatus } from '@/domain/challenges/rules';
import { formatDay, formatNumber } from '@/i18n/format';
import { attackView } from './attack';
import { gameView } from './game';
import { seasonView } from './season';
import { sprintView } from './sprint';
import type { ChallengeView } from './types';

export const VIEWS: { [T in RunType]: ChallengeView<T> } = {
  sprint: sprintView,
  minimalist30: gameView,
  categoryAttack: attackView,
  seasonal: seasonView,
};

/** The view of a run's own type. */
export const viewOf = ({ type }: RunStatus) => VIEWS[type] as ChallengeView<RunType>;

export const progressText = (status: RunStatus) =>
  status.upcoming
    ? t('challenges.upcoming', { date: formatDay(status.run.startDay) })
    : viewOf(status).progressText(status);

/** An ended run in words. `finished` earns a trophy: it was played to its end, and scored above 0. */
export function describeRun(status: RunStatus) {
  const view = viewOf(status);
  const completed = status.state === 'completed';
  const { verdict, finished } = view.ending?.(status) || {
    verdict: t(`challenges.verdicts.${completed ? 'completed' : 'abandoned'}`),
    finished: completed,
  };
  const unit = view.unitText(status);
  const result = `${formatNumber(status.count)} ${unit}`;
  return { unit, result, verdict, finished: finished && status.count > 0 };
}
