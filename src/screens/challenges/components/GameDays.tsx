import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { LinkRow } from '@/components/common/LinkRow';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import type { GameStatus } from '@/domain/challenges/game';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useLiveState';
import { gameDayPile } from '../logic/gameDayPile';
import { pair } from '../logic/runWords';
import { GameGrid } from './GameGrid';

function DayDialog({ status, day, onClose }: Props & { day: number; onClose(): void }) {
  const navigation = useNavigation();
  const today = useToday();
  const date = status.dates[day - 1] ?? today;
  const count = status.dayCounts[day - 1] ?? 0;
  function leave(go: () => void) {
    onClose();
    go();
  }
  return (
    <ModalDialog
      title={pair(t('challenges.day', { day }), formatDay(date, 'weekdayShort'))}
      onClose={onClose}
    >
      <Typography tone="muted">{t('challenges.game.logged', { count, day })}</Typography>
      {count > 0 && (
        <LinkRow
          testID="game-see-items"
          icon="cube-outline"
          title={t('challenges.game.seeItems')}
          onPress={() => leave(() => navigation.navigate('ItemGroup', { day: date }))}
        />
      )}
      {date <= today && (
        <LinkRow
          testID="game-add-items"
          icon="add-circle-outline"
          title={t('challenges.game.addItems')}
          detail={t('challenges.game.addItemsHint')}
          onPress={() => leave(() => navigation.navigate('Pile', gameDayPile(status, day)))}
        />
      )}
    </ModalDialog>
  );
}

interface Props {
  status: GameStatus;
}

/** An open game's grid. A day that has begun opens onto its items. */
export function GameDays({ status }: Props) {
  const [day, setDay] = useState<number | null>(null);
  return (
    <>
      <GameGrid
        marks={status.marks}
        dayCounts={status.dayCounts}
        today={status.over ? undefined : status.day}
        onOpen={setDay}
      />
      {day !== null && <DayDialog status={status} day={day} onClose={() => setDay(null)} />}
    </>
  );
}
