import { t } from 'i18next';
import type { RunType } from '@/domain/challenges/counts';
import type { StatusOf } from '@/domain/challenges/rules';
import type { Run } from '@/domain/records';
import { formatNumber } from '@/i18n/format';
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

export const progressText = <T extends RunType>(type: T, status: StatusOf<T>) =>
  VIEWS[type].progressText(status);

/** An ended run in words. `finished` earns a trophy: it was played to its end, and scored above 0. */
export function describeRun(run: Run) {
  const view = VIEWS[run.type];
  const completed = run.state === 'completed';
  const failure = run.state === 'failed' ? view.failure(run) : null;
  const unit = view.unitText(run);
  return {
    icon: view.icon,
    unit,
    result: `${formatNumber(run.result ?? 0)} ${unit}`,
    verdict: failure?.verdict ?? t(`challenges.verdicts.${completed ? 'completed' : 'abandoned'}`),
    finished: !!run.result && (failure?.finished ?? completed),
  };
}
