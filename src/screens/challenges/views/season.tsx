import { t } from 'i18next';
import { joinEvent } from '@/application/challenges/commands';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { Typography } from '@/components/common/Typography';
import { seasonSpan } from '@/domain/challenges/season';
import { eventWords } from '@/i18n/phrases';
import { Screen } from '../../shared/Screen';
import { EventCard } from '../components/EventCard';
import { Rules, StartButton } from '../components/Intro';
import { SeasonPlay } from '../components/SeasonPlay';
import { TaskRecord } from '../components/TaskRecord';
import { useEdition } from '../hooks/useRecords';
import { useStartRun } from '../hooks/useRunActions';
import { editionNote, pair, runName } from '../logic/runWords';
import type { ChallengeView } from './types';

function SeasonIntro() {
  const { edition, phase } = useEdition();
  const start = useStartRun('seasonal');
  const title = t('challenges.names.seasonal');
  const done = phase === 'done';
  return phase === 'open' ? (
    <Screen
      title={title}
      footer={<StartButton label={t('challenges.season.join')} onPress={() => start(joinEvent)} />}
    >
      <EventCard edition={edition} />
      <Typography tone="muted">{eventWords(edition.id)?.blurb}</Typography>
      <Rules
        rules={[
          ['time-outline', t('challenges.season.rules.daily')],
          ['return-down-back-outline', t('challenges.season.rules.late')],
          ['heart-outline', t('challenges.season.rules.join')],
        ]}
      />
    </Screen>
  ) : (
    <Screen title={title}>
      <EmptyMessage
        icon={done ? 'trophy-outline' : 'leaf-outline'}
        title={t(done ? 'challenges.verdicts.completed' : 'challenges.season.between')}
        body={editionNote(edition, phase)}
      />
    </Screen>
  );
}

export const seasonView: ChallengeView<'seasonal'> = {
  slug: 'season',
  icon: 'leaf-outline',
  progressText({ run, count, day, length, taskCount }) {
    const figures = t('challenges.season.doneOf', { x: count, y: taskCount });
    if (day > length) return pair(t('challenges.season.lateDays'), figures);
    const today = run.completedDays.includes(day) ? 'ticked' : 'waiting';
    return pair(pair(t('challenges.day', { day }), t(`challenges.season.${today}`)), figures);
  },
  unitText: (run) => t('challenges.summary.tasksOf', { count: seasonSpan(run).taskCount }),
  failure: (run) => ({
    verdict: t('challenges.verdicts.seasonEnded'),
    finished: (run.result ?? 0) * 2 >= seasonSpan(run).taskCount,
  }),

  Screen: ({ status }) =>
    status ? (
      <Screen title={runName(status.run)}>
        <SeasonPlay status={status} />
      </Screen>
    ) : (
      <SeasonIntro />
    ),

  Summary: ({ run, hero, write }) => (
    <>
      {hero(t('challenges.summary.cheers.season'))}
      {write}
      <TaskRecord run={run} />
    </>
  ),
};
