import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { startSprint } from '@/application/challenges/commands';
import { sprintItems } from '@/application/challenges/wonItems';
import { LinkRow } from '@/components/common/LinkRow';
import { itemsPerMinute } from '@/domain/challenges/sprint';
import { formatDay, formatNumber } from '@/i18n/format';
import { useRead } from '../../shared/hooks/useRead';
import { SprintReminderOffer } from '../../shared/reminders/SprintReminderOffer';
import { Screen } from '../../shared/Screen';
import { FigureTiles } from '../components/FigureTiles';
import { IntroScreen } from '../components/Intro';
import { SprintArena } from '../components/SprintArena';
import { countTiles, MOST_TILES, patternOfRun } from '../logic/runTiles';
import { newBestText } from '../logic/runWords';
import type { ChallengeView } from './types';

/** The start screen shows this many places, with the best so far, or a first few, filled in. */
const PREVIEW = { places: 30, filled: 13 };

export const sprintView: ChallengeView<'sprint'> = {
  slug: 'sprint',
  icon: 'timer-outline',
  progressText: ({ count }) => t('common.items', { count }),
  unitText: (run) => t('challenges.summary.items', { count: run.result ?? 0 }),
  pictureCaption: ({ state, result }) =>
    t(`challenges.picture.${state === 'completed' ? 'sprint' : 'shortSprint'}`, {
      count: result ?? 0,
    }),
  beganText: ({ startDay }) => formatDay(startDay),
  cheer(run, otherBest) {
    if (!run.result) return t('challenges.summary.cheers.emptySprint');
    if (otherBest === 0) return t('challenges.summary.cheers.firstSprint');
    if (run.result === otherBest) return t('challenges.summary.cheers.level');
    return newBestText(run, otherBest) ?? t('challenges.summary.cheers.sprint');
  },
  failure: () => null,
  tiles: (run) => countTiles(run.result ?? 0, 0, patternOfRun(run)),
  readItems: (run, tables) => sprintItems(run, tables, MOST_TILES),
  again: () => startSprint,

  Screen: ({ status }) =>
    status ? (
      <Screen unscrolled title={t('challenges.names.sprint')}>
        <SprintArena key={status.run.id} status={status} />
      </Screen>
    ) : (
      <IntroScreen
        type="sprint"
        tiles={(best) => countTiles(best || PREVIEW.filled, PREVIEW.places, 0)}
        headline={t('challenges.sprint.headline')}
        pitch={t('challenges.sprint.pitch')}
        start={startSprint}
        rules={[
          ['eye-off-outline', t('challenges.sprint.rules.stays')],
          ['pulse-outline', t('challenges.sprint.rules.buzz')],
          ['albums-outline', t('challenges.sprint.rules.sort')],
        ]}
      >
        <SprintReminderOffer />
      </IntroScreen>
    ),

  Summary({ run, best, journalRow }) {
    const navigation = useNavigation();
    const shares = useRead(['runs', 'sprint', run.id], ({ runs }) => runs.sprintShares(run)).data;
    const count = run.result ?? 0;
    return (
      <>
        {shares?.map((share) => (
          <LinkRow
            key={share.id}
            testID="summary-sort"
            icon="albums-outline"
            title={t('challenges.summary.sort', { count: share.count })}
            detail={t('challenges.summary.sortHint')}
            onPress={() => navigation.navigate('ItemGroup', { runId: share.id })}
          />
        ))}
        {journalRow}
        {run.state === 'completed' && (
          <FigureTiles
            tiles={[
              { label: t('challenges.summary.pace'), value: formatNumber(itemsPerMinute(count)) },
              { label: t('challenges.summary.best'), value: formatNumber(best) },
            ]}
          />
        )}
      </>
    );
  },
};
