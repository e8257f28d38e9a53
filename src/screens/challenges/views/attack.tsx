import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { repeatAttack } from '@/application/challenges/commands';
import { LinkRow } from '@/components/common/LinkRow';
import { categoryOf } from '@/domain/catalog';
import { formatDay, formatNumber } from '@/i18n/format';
import { Screen } from '../../shared/Screen';
import { AttackPlanner } from '../components/AttackPlanner';
import { AttackPlay } from '../components/AttackPlay';
import { FigureTiles } from '../components/FigureTiles';
import { countTiles, patternOfRun } from '../logic/runTiles';
import { newBestText, pair, runName } from '../logic/runWords';
import type { ChallengeView } from './types';

export const attackView: ChallengeView<'categoryAttack'> = {
  slug: 'attack',
  icon: 'locate-outline',
  progressText({ count, target, pace }) {
    const figures = t('common.xOfY', { x: count, y: target });
    return pace
      ? pair(figures, t('challenges.attack.daysLeft', { count: pace.daysLeft }))
      : figures;
  },
  unitText({ result, target }) {
    const count = target ?? 0;
    return t(`challenges.summary.${(result ?? 0) > count ? 'itemsPast' : 'itemsOf'}`, { count });
  },
  pictureCaption: ({ result }) => t('challenges.picture.categoryAttack', { count: result ?? 0 }),
  cheer: (run, otherBest) => newBestText(run, otherBest) ?? t('challenges.summary.cheers.attack'),
  tiles: (run) => countTiles(run.result ?? 0, run.target ?? 0, patternOfRun(run)),
  readItems: async ({ categoryId, result }) => [{ categoryId, quantity: result ?? 0 }],
  again: (run, { catalog }) =>
    categoryOf(catalog, run.categoryId)
      ? (app, replacing) => repeatAttack(app, run, replacing)
      : null,
  failure: () => ({ verdict: t('challenges.verdicts.attackFailed'), finished: false }),

  Screen({ status }) {
    const [planning, setPlanning] = useState(false);
    const plan = () => setPlanning(true);
    const stopPlanning = () => setPlanning(false);
    return !status || planning ? (
      <AttackPlanner onCancel={status && stopPlanning} onStarted={stopPlanning} />
    ) : (
      <Screen title={runName(status.run)}>
        <AttackPlay status={status} onPlanAnother={plan} />
      </Screen>
    );
  },

  Summary({ run, status, best, journalRow }) {
    const navigation = useNavigation();
    const { categoryId } = run;
    const day = status?.failedOn;
    return (
      <>
        {best > 0 && (
          <FigureTiles
            tiles={[
              { label: t('challenges.summary.target'), value: formatNumber(run.target ?? 0) },
              { label: t('challenges.summary.best'), value: formatNumber(best) },
            ]}
          />
        )}
        {day && categoryId && (
          <LinkRow
            testID="attack-repair"
            icon="add-circle-outline"
            title={t('challenges.summary.repair')}
            detail={t('challenges.summary.repairHint', { date: formatDay(day, 'short') })}
            onPress={() => navigation.navigate('ItemEdit', { day, categoryId })}
          />
        )}
        {journalRow}
      </>
    );
  },
};
