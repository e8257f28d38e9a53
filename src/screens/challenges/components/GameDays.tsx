import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Copy } from '@/components/common/Copy';
import { LinkRow } from '@/components/common/LinkRow';
import { Sheet } from '@/components/common/Sheet';
import { dateOfGameDay, type GameStanding } from '@/domain/challenges/game';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useBoard';
import { pair } from '../logic/runWords';
import { GameGrid } from './GameGrid';

function DaySheet({ standing, day, onClose }: Props & { day: number; onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const date = dateOfGameDay(standing.run, day);
  const count = standing.dayCounts[day - 1] ?? 0;
  function open(route: 'ItemGroup' | 'Pile') {
    onClose();
    navigation.navigate(route, { day: date });
  }
  return (
    <Sheet
      title={pair(t('challenges.day', { day }), formatDay(date, 'weekdayShort'))}
      onClose={onClose}
    >
      <Copy tone="muted">{t('challenges.game.logged', { count, day })}</Copy>
      {count > 0 && (
        <LinkRow
          testID="game-see-items"
          icon="cube-outline"
          title={t('challenges.game.seeItems')}
          onPress={() => open('ItemGroup')}
        />
      )}
      {date <= today && (
        <LinkRow
          testID="game-add-items"
          icon="add-circle-outline"
          title={t('challenges.game.addItems')}
          detail={t('challenges.game.addItemsHint')}
          onPress={() => open('Pile')}
        />
      )}
    </Sheet>
  );
}

interface Props {
  standing: GameStanding;
}

/** An open game's grid. A day that has begun opens onto its items. */
export function GameDays({ standing }: Props) {
  const [day, setDay] = useState<number | null>(null);
  return (
    <>
      <GameGrid
        marks={standing.marks}
        dayCounts={standing.dayCounts}
        today={standing.over ? undefined : standing.day}
        onOpen={setDay}
      />
      {day !== null && <DaySheet standing={standing} day={day} onClose={() => setDay(null)} />}
    </>
  );
}
