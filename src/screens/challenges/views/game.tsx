import { t } from 'i18next';
import { startGame } from '@/application/challenges/commands';
import { GAME_DAY_NUMBERS, GAME_DAYS, GAME_ITEMS } from '@/domain/challenges/game';
import { awaitsChoice } from '@/domain/challenges/status';
import { formatNumber } from '@/i18n/format';
import { Screen } from '../../shared/Screen';
import { FigureTiles } from '../components/FigureTiles';
import { GameDays } from '../components/GameDays';
import { GameGrid } from '../components/GameGrid';
import { GamePlay } from '../components/GamePlay';
import { IntroScreen } from '../components/Intro';
import { MissedDay } from '../components/MissedDay';
import { useBests } from '../hooks/useRecords';
import { gameDayText, pair, slippedText } from '../logic/runWords';
import type { ChallengeView } from './types';

export const gameView: ChallengeView<'minimalist30'> = {
  slug: 'game',
  icon: 'grid-outline',
  progressText(status) {
    if (awaitsChoice(status)) return slippedText(status);
    const count = status.day - status.todayCount;
    const today =
      count > 0 ? t('challenges.game.moreToday', { count }) : t('challenges.game.doneToday');
    return pair(gameDayText(status), today);
  },
  unitText: () => t('challenges.summary.itemsOf', { count: GAME_ITEMS }),
  failure: ({ unofficial, completedDays }) => ({
    verdict: t(`challenges.verdicts.${unofficial ? 'unofficial' : 'gameFailed'}`),
    finished: unofficial && completedDays.includes(GAME_DAYS),
  }),

  Screen: ({ status }) =>
    status ? (
      // A new run begins scrolled to the top.
      <Screen key={status.run.id} title={t('challenges.names.minimalist30')}>
        <GamePlay status={status} />
      </Screen>
    ) : (
      <IntroScreen
        type="minimalist30"
        icon={gameView.icon}
        headline={t('challenges.game.title')}
        pitch={t('challenges.game.pitch')}
        start={startGame}
        rules={[
          ['today-outline', t('challenges.game.rules.today')],
          ['refresh-outline', t('challenges.game.rules.fresh')],
          ['heart-outline', t('challenges.game.rules.miss')],
        ]}
      />
    ),

  Summary({ run, status, hero, write }) {
    const best = Math.max(useBests()?.minimalist30 ?? 0, run.result ?? 0);
    const met = run.completedDays;
    const daysMet = `${formatNumber(met.length)}/${formatNumber(GAME_DAYS)}`;
    const marks = GAME_DAY_NUMBERS.map((day) => (met.includes(day) ? 'met' : 'unplayed'));
    return (
      <>
        {hero(t('challenges.summary.cheers.game'))}
        <FigureTiles
          tiles={[
            { label: t('challenges.summary.daysMet'), value: daysMet },
            { label: t('challenges.summary.best'), value: formatNumber(best) },
          ]}
        />
        {write}
        {status?.failedOn && !awaitsChoice(status) && <MissedDay status={status} />}
        {status ? <GameDays status={status} /> : <GameGrid marks={marks} />}
      </>
    );
  },
};
