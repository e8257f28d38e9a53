import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { repeatAttack } from '@/application/challenges/commands';
import { LinkRow } from '@/components/common/LinkRow';
import { categoryOf, LABEL_COLORS } from '@/domain/catalog';
import { formatDay, formatNumber } from '@/i18n/format';
import { Screen } from '../../shared/Screen';
import { AttackPlanner } from '../components/AttackPlanner';
import { AttackPlay } from '../components/AttackPlay';
import { RunMenu } from '../components/RunMenu';
import { countTiles, patternOfRun } from '../logic/runTiles';
import { newBestText, pair, runName } from '../logic/runText';
import type { ChallengeView } from './types';

export const attackView: ChallengeView<'categoryAttack'> = {
  face: { pattern: 4, color: LABEL_COLORS.fern },
  progressText({ count, target, pace }) {
    const figures = t('common.xOfY', { x: count, y: target });
    return pace
      ? pair(figures, t('challenges.attack.daysLeft', { count: pace.daysLeft }))
      : figures;
  },
  unitText: ({ count, target }) =>
    t(`challenges.summary.${count > target ? 'itemsPast' : 'itemsOf'}`, { count: target }),
  pictureCaption: ({ count }) => t('challenges.picture.categoryAttack', { count }),
  cheer: ({ count }, earlierBest) =>
    newBestText(count, earlierBest) ?? t('challenges.summary.cheers.attack'),
  tiles: ({ run, count, target }) => countTiles(count, target, patternOfRun(run)),
  readItems: async ({ run: { categoryId }, count }) => [{ categoryId, quantity: count }],
  again: (run, { catalog }) =>
    categoryOf(catalog, run.categoryId)
      ? (app, replacing) => repeatAttack(app, run, replacing)
      : null,
  ending: ({ state }) =>
    state === 'failed' && { verdict: t('challenges.verdicts.attackFailed'), finished: false },
  figure: ({ target }) => ({ label: t('challenges.attack.target'), value: formatNumber(target) }),

  Screen({ status }) {
    const [planning, setPlanning] = useState(false);
    const another = {
      testID: 'attack-another',
      label: t('challenges.attack.another'),
      onPress: () => setPlanning(true),
    };
    const stopPlanning = () => setPlanning(false);
    return !status || planning ? (
      <AttackPlanner onCancel={status && stopPlanning} onStarted={stopPlanning} />
    ) : (
      <Screen title={runName(status.run)} actions={<RunMenu status={status} anew={another} />}>
        <AttackPlay status={status} />
      </Screen>
    );
  },

  Summary({ status: { run, failedOn: day } }) {
    const navigation = useNavigation();
    const { categoryId } = run;
    if (!day || !categoryId) return null;
    return (
      <LinkRow
        testID="attack-repair"
        icon="add-circle-outline"
        title={t('challenges.summary.repair')}
        detail={t('challenges.summary.repairHint', { date: formatDay(day, 'short') })}
        onPress={() => navigation.navigate('ItemEdit', { day, categoryId })}
      />
    );
  },
};
