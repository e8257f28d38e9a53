import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { LinkRow } from '@/components/common/LinkRow';
import { ModalDialog } from '@/components/common/ModalDialog';
import { Typography } from '@/components/common/Typography';
import type { GameStatus } from '@/domain/challenges/game';
import type { GameDay } from '@/domain/challenges/gameCalendar';
import { formatDay } from '@/i18n/format';
import { useToday } from '../../shared/hooks/useLiveState';
import { gameDayPile } from '../logic/gameDayPile';
import { pair } from '../logic/runText';
import { GameGrid } from './GameGrid';

function DayDialog({ gameDay, onClose }: { gameDay: GameDay; onClose(): void }) {
  const navigation = useNavigation();
  const today = useToday();
  const { day, date, count } = gameDay;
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
          onPress={() => leave(() => navigation.navigate('Pile', gameDayPile(gameDay)))}
        />
      )}
    </ModalDialog>
  );
}

/** A game's grid. A day that has begun opens onto its items. */
export function GameDays({ status }: { status: GameStatus }) {
  const [day, setDay] = useState(0);
  const opened = status.days[day - 1];
  return (
    <>
      <GameGrid status={status} onOpen={setDay} />
      {opened && <DayDialog gameDay={opened} onClose={() => setDay(0)} />}
    </>
  );
}
