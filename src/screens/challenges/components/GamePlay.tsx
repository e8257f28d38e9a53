import { t } from 'i18next';
import { useDeferredValue } from 'react';
import { Heading } from '@/components/common/Heading';
import { GAME_ITEMS, type GameStatus } from '@/domain/challenges/game';
import { formatDay } from '@/i18n/format';
import { CountForYesterday } from '../../shared/logging/CountForYesterday';
import { ReminderOffer } from '../../shared/reminders/ReminderOffer';
import { useToday } from '../../shared/hooks/useLiveState';
import { gameDayText, pair, runName } from '../logic/runText';
import { CarryOnCard } from './CarryOnCard';
import { GameDays } from './GameDays';
import { JournalRow } from '../../shared/challenges/JournalRow';
import { PlayHero } from './PlayHero';

function GameHero({ status }: { status: GameStatus }) {
  const today = useToday();
  const { days, day, todayCount, fraction } = status;
  const date = days[day - 1]?.date ?? today;
  const more = day - todayCount;
  return (
    <PlayHero
      fraction={fraction}
      above={gameDayText(status)}
      headline={more > 0 ? t('challenges.game.more', { count: more }) : t('challenges.game.dayMet')}
      won={more <= 0}
      below={
        // After a flight west, the day that a game began or was carried on with can lie ahead.
        today < date
          ? t('challenges.game.notBegun', { date: formatDay(date, 'short') })
          : t('challenges.game.today', { x: todayCount, y: day })
      }
    >
      <CountForYesterday />
    </PlayHero>
  );
}

function GameBoard({ status }: { status: GameStatus }) {
  const { run, count, day, todayCount, live, resumeDay } = status;
  const today = useToday();
  return (
    <>
      <Heading
        title={t('challenges.game.days')}
        aside={t('common.xOfY', { x: count, y: GAME_ITEMS })}
      />
      <GameDays status={status} />
      <JournalRow
        entryId={`about-${run.id}-${today}`}
        title={t('challenges.game.write')}
        detail={t('challenges.game.writeHint')}
        entry={
          resumeDay
            ? pair(runName(run), t('challenges.game.waiting', { day: resumeDay }))
            : t('challenges.game.entry', { day, count: todayCount })
        }
      />
      {live && <ReminderOffer run={run} />}
    </>
  );
}

/** The board follows a frame behind, so that a tap's count paints first. */
export function GamePlay({ status }: { status: GameStatus }) {
  return (
    <>
      {status.resumeDay ? (
        <CarryOnCard status={status} day={status.resumeDay} />
      ) : (
        <GameHero status={status} />
      )}
      <GameBoard status={useDeferredValue(status)} />
    </>
  );
}
