import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useDeferredValue } from 'react';
import { startGame } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { ProgressBar } from '@/components/common/ProgressBar';
import { GAME_ITEMS, type GameStatus } from '@/domain/challenges/game';
import { formatDay } from '@/i18n/format';
import { CountForYesterday } from '../../shared/logging/CountForYesterday';
import { ReminderOffer } from '../../shared/reminders/ReminderOffer';
import { useToday } from '../../shared/hooks/useLiveState';
import { useStartRun, useStopGame } from '../hooks/useRunActions';
import { gameDayText } from '../logic/runText';
import { CarryOnCard } from './CarryOnCard';
import { GameDays } from './GameDays';
import { JournalRow } from './JournalRow';
import { PlayHero } from './PlayHero';
import { RunExit } from './RunExit';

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
  const navigation = useNavigation();
  const start = useStartRun('minimalist30');
  const stop = useStopGame();
  const { run, count, day, todayCount, live, waiting } = status;
  return (
    <>
      {live && <ReminderOffer run={run} />}
      <Card>
        <Heading
          inCard
          title={t('challenges.game.towards', { count: GAME_ITEMS })}
          aside={t('challenges.game.soFar', { count })}
        />
        <ProgressBar fraction={count / GAME_ITEMS} />
      </Card>
      <GameDays status={status} />
      {live && (
        <JournalRow
          entryId={`about-${run.id}-${status.days[day - 1]?.date}`}
          title={t('challenges.game.write')}
          detail={t('challenges.game.writeHint')}
          entry={t('challenges.game.entry', { day, count: todayCount })}
        />
      )}
      {(waiting || (live && day > 1)) && (
        <Button
          variant="outline"
          testID="game-again"
          label={t('challenges.game.again')}
          onPress={() => start(startGame)}
        />
      )}
      {waiting ? (
        <Button
          variant="plain"
          testID="game-stop"
          label={t('challenges.game.stop')}
          onPress={() => stop(run, () => navigation.navigate('RunSummary', { id: run.id }))}
        />
      ) : (
        <RunExit run={run} live={live} />
      )}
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
