import { t } from 'i18next';
import { startGame } from '@/application/challenges/commands';
import { gameItems } from '@/application/challenges/wonItems';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { GAME_DAY_NUMBERS, GAME_DAYS, GAME_ITEMS } from '@/domain/challenges/game';
import { awaitsChoice } from '@/domain/challenges/status';
import { addDays } from '@/domain/days';
import { formatNumber } from '@/i18n/format';
import { usePickUp } from '../../shared/challenges/usePickUp';
import { useToday } from '../../shared/hooks/useLiveState';
import { Screen } from '../../shared/Screen';
import { FigureTiles } from '../components/FigureTiles';
import { GameDays } from '../components/GameDays';
import { GameGrid } from '../components/GameGrid';
import { GamePlay } from '../components/GamePlay';
import { IntroScreen } from '../components/Intro';
import { countTiles, patternOfRun } from '../logic/runTiles';
import { dateRange, gameDayText, pair, waitingText } from '../logic/runWords';
import type { ChallengeView } from './types';

function DaysAhead() {
  const today = useToday();
  const dates = dateRange(today, addDays(today, GAME_DAYS - 1));
  return (
    <>
      <Heading title={t('challenges.game.days')} aside={dates} />
      <GameGrid preview marks={['today']} today={1} />
    </>
  );
}

export const gameView: ChallengeView<'minimalist30'> = {
  slug: 'game',
  icon: 'grid-outline',
  progressText(status) {
    if (awaitsChoice(status)) return waitingText(status);
    const count = status.day - status.todayCount;
    const today =
      count > 0 ? t('challenges.game.moreToday', { count }) : t('challenges.game.doneToday');
    return pair(gameDayText(status), today);
  },
  unitText: () => t('challenges.summary.itemsOf', { count: GAME_ITEMS }),
  pictureCaption: ({ result }) => t('challenges.picture.minimalist30', { count: result ?? 0 }),
  cheer: () => t('challenges.summary.cheers.game'),
  failure({ unofficial, completedDays }) {
    const finished = completedDays.includes(GAME_DAYS);
    const verdict = t(
      `challenges.verdicts.${finished || unofficial ? 'unofficial' : 'gameFailed'}`,
    );
    return { verdict, finished };
  },
  tiles: (run) => countTiles(run.result ?? 0, GAME_ITEMS, patternOfRun(run)),
  readItems: gameItems,
  again: () => startGame,

  Screen: ({ status }) =>
    status ? (
      // A new run begins scrolled to the top.
      <Screen key={status.run.id} title={t('challenges.names.minimalist30')}>
        <GamePlay status={status} />
      </Screen>
    ) : (
      <IntroScreen
        type="minimalist30"
        tiles={() => countTiles(GAME_ITEMS, 0, 1)}
        headline={t('challenges.game.title')}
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

  Summary({ run, status, best, journalRow }) {
    const pickUp = usePickUp();
    const met = run.completedDays;
    const daysMet = `${formatNumber(met.length)}/${formatNumber(GAME_DAYS)}`;
    const marks = GAME_DAY_NUMBERS.map((day) => (met.includes(day) ? 'met' : 'unplayed'));
    return (
      <>
        {status?.resumeDay && (
          <LinkRow
            testID="summary-pick-up"
            icon="play-outline"
            title={t('challenges.game.pickUp', { day: status.resumeDay })}
            detail={awaitsChoice(status) ? undefined : t('challenges.game.reopenHint')}
            onPress={() => pickUp(status)}
          />
        )}
        <FigureTiles
          tiles={[
            { label: t('challenges.summary.daysMet'), value: daysMet },
            ...(best ? [{ label: t('challenges.summary.best'), value: formatNumber(best) }] : []),
          ]}
        />
        {journalRow}
        {status ? <GameDays status={status} /> : <GameGrid marks={marks} />}
      </>
    );
  },
};
