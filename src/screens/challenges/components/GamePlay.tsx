import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { memo, useDeferredValue } from 'react';
import { startGame } from '@/application/challenges/commands';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { ProgressBar } from '@/components/common/ProgressBar';
import { GAME_ITEMS, type GameStatus } from '@/domain/challenges/game';
import { awaitsChoice } from '@/domain/challenges/status';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useLiveState';
import { useStartRun } from '../hooks/useRunActions';
import { gameDayText } from '../logic/runWords';
import { GameDays } from './GameDays';
import { JournalRow } from './JournalRow';
import { MissedDay } from './MissedDay';
import { PlayHero } from './PlayHero';
import { RunExit } from './RunExit';

function GameHero({ status }: { status: GameStatus }) {
  const today = useToday();
  const { run, day, todayCount, fraction } = status;
  const more = day - todayCount;
  return (
    <PlayHero
      fraction={fraction}
      above={gameDayText(status)}
      headline={more > 0 ? t('challenges.game.more', { count: more }) : t('challenges.game.dayMet')}
      won={more <= 0}
      below={
        // After a flight west, or a clock set back, day 1 can lie ahead.
        today < run.startDay
          ? t('challenges.game.notBegun', { date: formatDay(run.startDay, 'short') })
          : t('challenges.game.today', { x: todayCount, y: day })
      }
    />
  );
}

const GameBoard = memo(function GameBoard({ status }: { status: GameStatus }) {
  const navigation = useNavigation();
  const start = useStartRun('minimalist30');
  const { run, count, day, todayCount, live } = status;
  const undecided = awaitsChoice(status);
  return (
    <>
      {undecided && <MissedDay status={status} />}
      <Card>
        <Heading
          inCard
          title={t('challenges.game.towards', { count: GAME_ITEMS })}
          aside={t('challenges.game.soFar', { count })}
        />
        <ProgressBar fraction={count / GAME_ITEMS} />
      </Card>
      <GameDays status={status} />
      <JournalRow
        title={t('challenges.game.write')}
        detail={t('challenges.game.writeHint')}
        entry={t('challenges.game.entry', { day, count: todayCount })}
      />
      {(undecided || (live && day > 1)) && (
        <Button
          look="outline"
          testID="game-again"
          label={t('challenges.game.again')}
          onPress={() => start(startGame)}
        />
      )}
      {undecided ? (
        <Button
          look="plain"
          testID="game-stop"
          label={t('challenges.game.stop')}
          onPress={() => navigation.navigate('RunSummary', { id: run.id })}
        />
      ) : (
        <RunExit run={run} live={live} />
      )}
    </>
  );
});

/** The live state follows a frame behind, so that a tap's count paints first. */
export function GamePlay({ status }: { status: GameStatus }) {
  return (
    <>
      <GameHero status={status} />
      <GameBoard status={useDeferredValue(status)} />
    </>
  );
}
