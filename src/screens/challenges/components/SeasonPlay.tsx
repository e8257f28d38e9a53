import { t } from 'i18next';
import { loggedToday } from '@/application/liveState/liveState';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { Tiles } from '@/components/common/Tiles';
import type { SeasonStatus } from '@/domain/challenges/season';
import { eventStyle } from '../../shared/challenges/eventStyle';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { ReminderOffer } from '../../shared/reminders/ReminderOffer';
import { useStopRun } from '../hooks/useRunActions';
import { taskTiles, withColumns } from '../logic/runTiles';
import { PlayHero } from './PlayHero';
import { TaskCard } from './TaskCard';
import { TaskRecord } from './TaskRecord';

interface Props {
  status: SeasonStatus;
}

/** Reads today's count itself, so that a tap does not draw the tasks again. */
function SeasonHero({ status: { run, day, length, count, taskCount, fraction } }: Props) {
  const items = useLiveState(loggedToday);
  return (
    <PlayHero
      ground={eventStyle(run.eventId).ground}
      fraction={fraction}
      above={
        day > length
          ? t('challenges.season.lateDays')
          : t('challenges.season.dayOf', { x: day, y: length })
      }
      headline={t('challenges.season.doneOf', { x: count, y: taskCount })}
      won={count === taskCount}
      below={t('challenges.season.itemsToday', { count: items })}
    />
  );
}

export function SeasonPlay({ status }: Props) {
  const { run, day, openDays, live, state } = status;
  const { label, onPress } = useStopRun(status);
  const lateDays = openDays.filter((one) => one < day);
  return (
    <>
      <SeasonHero status={status} />
      {openDays.includes(day) && (
        <>
          <Heading title={t('challenges.season.todays')} />
          <TaskCard key={day} run={run} day={day} late={0} />
        </>
      )}
      {state === 'active' && <ReminderOffer run={run} />}
      {lateDays.length > 0 && <Heading title={t('challenges.season.stillOpen')} />}
      {lateDays.map((one) => (
        <TaskCard key={one} run={run} day={one} late={day - one} />
      ))}
      {live && state === 'completed' && (
        <Button testID="season-finish" label={label} onPress={onPress} />
      )}
      <TaskRecord run={run} openDays={openDays}>
        <Tiles {...withColumns(taskTiles(run))} />
      </TaskRecord>
    </>
  );
}
