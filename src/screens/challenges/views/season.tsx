import { t } from 'i18next';
import { joinEvent } from '@/application/challenges/commands';
import { LABEL_COLORS } from '@/domain/catalog';
import { seasonSpan } from '@/domain/challenges/season';
import { formatDay } from '@/i18n/format';
import { Screen } from '../../shared/Screen';
import { EventIntro } from '../components/EventIntro';
import { RunMenu } from '../components/RunMenu';
import { SeasonPlay } from '../components/SeasonPlay';
import { TaskRecord } from '../components/TaskRecord';
import { taskTiles } from '../logic/runTiles';
import { pair, runName } from '../logic/runText';
import type { ChallengeView } from './types';

export const seasonView: ChallengeView<'seasonal'> = {
  face: { pattern: 0, color: LABEL_COLORS.olive },
  progressText({ run, count, day, length, taskCount }) {
    const figures = t('challenges.season.doneOf', { x: count, y: taskCount });
    if (day > length) return pair(t('challenges.season.lateDays'), figures);
    const today = run.completedDays.includes(day) ? 'ticked' : 'waiting';
    return pair(t('challenges.day', { day }), t(`challenges.season.${today}`));
  },
  unitText: ({ taskCount }) => t('challenges.summary.tasksOf', { count: taskCount }),
  pictureCaption: ({ run, count }) =>
    t('challenges.picture.seasonal', { count, title: runName(run) }),
  beganText: (run) =>
    t('challenges.summary.joined', { day: seasonSpan(run).joinDay, date: formatDay(run.startDay) }),
  cheer: () => t('challenges.summary.cheers.season'),
  tiles: ({ run }) => taskTiles(run),
  again: ({ eventId }, { openEventId }) =>
    openEventId && eventId !== openEventId ? joinEvent : null,
  ending: ({ state, count, taskCount }) =>
    state === 'failed' && {
      verdict: t('challenges.verdicts.seasonEnded'),
      finished: count * 2 >= taskCount,
    },

  Screen: ({ status }) =>
    status ? (
      <Screen title={runName(status.run)} actions={<RunMenu status={status} />}>
        <SeasonPlay status={status} />
      </Screen>
    ) : (
      <EventIntro />
    ),

  Summary: ({ status: { run, count } }) => count > 0 && <TaskRecord run={run} />,
};
