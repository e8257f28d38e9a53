import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { startSprint } from '@/application/challenges/commands';
import { LinkRow } from '@/components/common/LinkRow';
import { itemsPerMinute } from '@/domain/challenges/sprint';
import { formatNumber } from '@/i18n/format';
import { useRead } from '../../shared/hooks/useRead';
import { Screen } from '../../shared/Screen';
import { FigureTiles } from '../components/FigureTiles';
import { IntroScreen } from '../components/Intro';
import { SprintArena } from '../components/SprintArena';
import type { ChallengeView } from './types';

function cheerText(count: number, earlierBest: number) {
  if (count === 0) return t('challenges.summary.cheers.emptySprint');
  if (earlierBest === 0) return t('challenges.summary.cheers.firstSprint');
  return t(`challenges.summary.cheers.${count > earlierBest ? 'newBest' : 'sprint'}`);
}

export const sprintView: ChallengeView<'sprint'> = {
  slug: 'sprint',
  icon: 'timer-outline',
  progressText: ({ count }) => t('common.items', { count }),
  unitText: (run) => t('challenges.summary.items', { count: run.result ?? 0 }),
  failure: () => null,

  Screen: ({ status }) =>
    status ? (
      <Screen unscrolled title={t('challenges.names.sprint')}>
        <SprintArena key={status.run.id} status={status} />
      </Screen>
    ) : (
      <IntroScreen
        type="sprint"
        icon={sprintView.icon}
        headline={t('challenges.sprint.headline')}
        pitch={t('challenges.sprint.pitch')}
        start={startSprint}
        rules={[
          ['eye-off-outline', t('challenges.sprint.rules.stays')],
          ['pulse-outline', t('challenges.sprint.rules.buzz')],
          ['albums-outline', t('challenges.sprint.rules.sort')],
        ]}
      />
    ),

  Summary({ run, status, hero, write }) {
    const navigation = useNavigation();
    const { data } = useRead(['runs', 'sprint', run.id], async ({ runs }) => ({
      best: (await runs.sprintCounts(run.id)).best,
      shares: await runs.sprintShares(run),
    }));
    const earlierBest = status?.best ?? data?.best;
    const count = run.result ?? 0;
    const best = Math.max(count, earlierBest ?? 0);
    return (
      <>
        {hero(earlierBest === undefined ? '' : cheerText(count, earlierBest))}
        {run.state === 'completed' && (
          <FigureTiles
            tiles={[
              { label: t('challenges.summary.pace'), value: formatNumber(itemsPerMinute(count)) },
              { label: t('challenges.summary.best'), value: formatNumber(best) },
            ]}
          />
        )}
        {data?.shares.map((share) => (
          <LinkRow
            key={share.id}
            testID="summary-sort"
            icon="albums-outline"
            title={t('challenges.summary.sort', { count: share.count })}
            detail={t('challenges.summary.sortHint')}
            onPress={() => navigation.navigate('ItemGroup', { runId: share.id })}
          />
        ))}
        {write}
      </>
    );
  },
};
