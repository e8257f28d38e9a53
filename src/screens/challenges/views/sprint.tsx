import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { startSprint } from '@/application/challenges/commands';
import { sprintItems } from '@/application/challenges/wonItems';
import { LinkRow } from '@/components/common/LinkRow';
import { LABEL_COLORS } from '@/domain/catalog';
import { itemsPerMinute } from '@/domain/challenges/sprint';
import { formatDay, formatNumber } from '@/i18n/format';
import { useRead } from '../../shared/hooks/useRead';
import { SprintReminderOffer } from '../../shared/reminders/SprintReminderOffer';
import { Screen } from '../../shared/Screen';
import { IntroScreen } from '../components/Intro';
import { RunMenu } from '../components/RunMenu';
import { SprintArena } from '../components/SprintArena';
import { countTiles, MOST_TILES, patternOfRun } from '../logic/runTiles';
import { newBestText } from '../logic/runText';
import type { ChallengeView } from './types';

/** The start screen shows this many places, with the best so far, or a first few, filled in. */
const PREVIEW = { places: 30, filled: 13 };

export const sprintView: ChallengeView<'sprint'> = {
  face: { pattern: 2, color: LABEL_COLORS.clay },
  strip: ({ run, count, best }) => countTiles(count, best || PREVIEW.places, patternOfRun(run)),
  progressText: ({ count }) => t('common.items', { count }),
  unitText: ({ count }) => t('challenges.summary.items', { count }),
  pictureCaption: ({ state, count }) =>
    t(`challenges.picture.${state === 'completed' ? 'sprint' : 'shortSprint'}`, { count }),
  beganText: ({ startDay }) => formatDay(startDay),
  cheer({ count }, earlierBest) {
    if (!count) return t('challenges.summary.cheers.emptySprint');
    if (earlierBest === 0) return t('challenges.summary.cheers.firstSprint');
    if (count === earlierBest) return t('challenges.summary.cheers.level');
    return newBestText(count, earlierBest) ?? t('challenges.summary.cheers.sprint');
  },
  tiles: ({ run, count }) => countTiles(count, 0, patternOfRun(run)),
  readItems: ({ run }, tables) => sprintItems(run, tables, MOST_TILES),
  again: () => startSprint,
  figure: ({ state, count }) =>
    state === 'completed' && {
      label: t('challenges.summary.pace'),
      value: formatNumber(itemsPerMinute(count)),
    },

  Screen: ({ status }) =>
    status ? (
      <Screen unscrolled title={t('challenges.names.sprint')} actions={<RunMenu status={status} />}>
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

  Summary({ status: { run } }) {
    const navigation = useNavigation();
    const shares = useRead(['runs', 'sprint', run.id], ({ runs }) => runs.sprintShares(run)).data;
    return shares?.map((share) => (
      <LinkRow
        key={share.id}
        testID="summary-sort"
        icon="albums-outline"
        title={t('challenges.summary.sort', { count: share.count })}
        detail={t('challenges.summary.sortHint')}
        onPress={() => navigation.navigate('ItemGroup', { runId: share.id })}
      />
    ));
  },
};
