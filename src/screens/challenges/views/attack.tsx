import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useCallback, useState } from 'react';
import { LinkRow } from '@/components/common/LinkRow';
import { formatDay } from '@/i18n/format';
import { Screen } from '../../shared/Screen';
import { AttackBoard } from '../components/AttackBoard';
import { AttackPlanner } from '../components/AttackPlanner';
import { AttackPlay } from '../components/AttackPlay';
import { pair, runName } from '../logic/runWords';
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
  failure: () => ({ verdict: t('challenges.verdicts.attackFailed'), finished: false }),

  Screen({ status }) {
    const [planning, setPlanning] = useState(false);
    const plan = useCallback(() => setPlanning(true), []);
    const stopPlanning = () => setPlanning(false);
    return !status || planning ? (
      <AttackPlanner onCancel={status && stopPlanning} onStarted={stopPlanning} />
    ) : (
      <Screen title={runName(status.run)}>
        <AttackPlay status={status} onPlanAnother={plan} />
      </Screen>
    );
  },

  Summary({ run, status, hero, write }) {
    const navigation = useNavigation();
    const { categoryId } = run;
    const day = status?.failedOn;
    return (
      <>
        {hero(t('challenges.summary.cheers.attack'))}
        <AttackBoard run={run} count={run.result ?? 0} />
        {day && categoryId && (
          <LinkRow
            testID="attack-repair"
            icon="add-circle-outline"
            title={t('challenges.summary.repair')}
            detail={t('challenges.summary.repairHint', { date: formatDay(day, 'short') })}
            onPress={() => navigation.navigate('ItemEdit', { day, categoryId })}
          />
        )}
        {write}
      </>
    );
  },
};
