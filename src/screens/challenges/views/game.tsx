import { t } from 'i18next';
import { startGame } from '@/application/challenges/commands';
import { gameItems } from '@/application/challenges/wonItems';
import { Heading } from '@/components/common/Heading';
import { LABEL_COLORS } from '@/domain/catalog';
import { daysMarked, GAME_ITEMS, type GameStatus } from '@/domain/challenges/game';
import { GAME_DAYS } from '@/domain/challenges/gameCalendar';
import { addDays } from '@/domain/days';
import { formatNumber } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useLiveState';
import { Screen } from '../../shared/Screen';
import { GameDays } from '../components/GameDays';
import { GameGrid } from '../components/GameGrid';
import { GamePlay } from '../components/GamePlay';
import { IntroScreen } from '../components/Intro';
import { RunMenu } from '../components/RunMenu';
import { useStartRun } from '../hooks/useRunActions';
import { countTiles, gameDayColor, patternOfRun } from '../logic/runTiles';
import { dateRange, pair } from '../logic/runText';
import type { ChallengeView } from './types';

function DaysAhead() {
  const today = useToday();
  const dates = dateRange(today, addDays(today, GAME_DAYS - 1));
  return (
    <>
      <Heading title={t('challenges.game.days')} aside={dates} />
      <GameGrid />
    </>
  );
}

function GameMenu({ status }: { status: GameStatus }) {
  const start = useStartRun('minimalist30');
  const again = {
    testID: 'game-again',
    label: t('challenges.game.again'),
    onPress: () => start(startGame),
  };
  return <RunMenu status={status} anew={again} />;
}

export const gameView: ChallengeView<'minimalist30'> = {
  face: { pattern: 9, color: LABEL_COLORS.denim },
  strip: ({ marks }) => ({
    colors: marks.map((mark, index) => (mark === 'met' ? gameDayColor(index + 1) : undefined)),
    pattern: 0,
  }),
  progressText({ resumeDay, day, todayCount }) {
    if (resumeDay) return t('challenges.game.waiting', { day: resumeDay });
    const count = day - todayCount;
    const today = count > 0 ? t('challenges.game.more', { count }) : t('challenges.game.doneToday');
    return pair(t('challenges.day', { day }), today);
  },
  unitText: () => t('challenges.summary.itemsOf', { count: GAME_ITEMS }),
  pictureCaption: ({ count }) => t('challenges.picture.minimalist30', { count }),
  cheer: ({ unofficial }) => t(`challenges.summary.cheers.${unofficial ? 'unofficial' : 'game'}`),
  ending: ({ state, unofficial }) =>
    state === 'failed'
      ? { verdict: t('challenges.verdicts.gameFailed'), finished: false }
      : state === 'completed' &&
        unofficial && { verdict: t('challenges.verdicts.unofficial'), finished: true },
  tiles: ({ run, count }) => countTiles(count, GAME_ITEMS, patternOfRun(run)),
  readItems: gameItems,
  again: () => startGame,
  figure: ({ marks }) => ({
    label: t('challenges.summary.daysMet'),
    value: `${formatNumber(daysMarked(marks, 'met').length)}/${formatNumber(GAME_DAYS)}`,
  }),

  Screen: ({ status }) =>
    status ? (
      // A new run begins scrolled to the top.
      <Screen
        key={status.run.id}
        title={t('challenges.names.minimalist30')}
        actions={<GameMenu status={status} />}
      >
        <GamePlay status={status} />
      </Screen>
    ) : (
      <IntroScreen
        type="minimalist30"
        tiles={() => countTiles(GAME_ITEMS, 0, 1)}
        headline={t('challenges.game.headline')}
        pitch={t('challenges.game.pitch')}
        start={startGame}
        rules={[
          ['today-outline', t('challenges.game.rules.today')],
          ['refresh-outline', t('challenges.game.rules.fresh')],
          ['heart-outline', t('challenges.game.rules.miss')],
        ]}
      >
        <DaysAhead />
      </IntroScreen>
    ),

  Summary: GameDays,
};
