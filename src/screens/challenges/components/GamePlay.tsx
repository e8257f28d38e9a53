import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { startGame } from '@/application/challenges/commands';
import { Action } from '@/components/common/Action';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Meter } from '@/components/common/Meter';
import { GAME_ITEMS, type GameStanding } from '@/domain/challenges/game';
import { awaitsChoice } from '@/domain/challenges/standing';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useBoard';
import { useStartRun } from '../hooks/useRunActions';
import { gameDayText } from '../logic/runWords';
import { GameDays } from './GameDays';
import { JournalRow } from './JournalRow';
import { MissedDay } from './MissedDay';
import { PlayHero } from './PlayHero';
import { RunExit } from './RunExit';
import { StartShield } from './TapShield';

function GameHero({ standing }: { standing: GameStanding }) {
  const { t } = useTranslation();
  const today = useToday();
  const { run, day, todayCount, fraction } = standing;
  const more = day - todayCount;
  return (
    <PlayHero
      fraction={fraction}
      above={gameDayText(standing)}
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

const GameBoard = memo(function GameBoard({ standing }: { standing: GameStanding }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const start = useStartRun('minimalist30');
  const { run, count, day, todayCount, live } = standing;
  const undecided = awaitsChoice(standing);
  return (
    <StartShield run={run}>
      {undecided && <MissedDay standing={standing} />}
      <Card>
        <Heading
          inCard
          title={t('challenges.game.towards', { count: GAME_ITEMS })}
          aside={t('challenges.game.soFar', { count })}
        />
        <Meter fraction={count / GAME_ITEMS} />
      </Card>
      <GameDays standing={standing} />
      <JournalRow
        title={t('challenges.game.write')}
        detail={t('challenges.game.writeHint')}
        entry={t('challenges.game.entry', { day, count: todayCount })}
      />
      {(undecided || (live && day > 1)) && (
        <Action
          look="outline"
          testID="game-again"
          label={t('challenges.game.again')}
          onPress={() => start(startGame)}
        />
      )}
      {undecided ? (
        <Action
          look="plain"
          testID="game-stop"
          label={t('challenges.game.stop')}
          onPress={() => navigation.navigate('RunSummary', { id: run.id })}
        />
      ) : (
        <RunExit run={run} live={live} />
      )}
    </StartShield>
  );
});

/** The board follows a frame behind, so that a tap's count paints first. */
export function GamePlay({ standing }: { standing: GameStanding }) {
  return (
    <>
      <GameHero standing={standing} />
      <GameBoard standing={useDeferredValue(standing)} />
    </>
  );
}
