import { t } from 'i18next';
import { pickUpGame } from '@/application/challenges/commands';
import { useDoubleTapGuard } from '@/components/layout/DoubleTapGuard';
import { daysToReplay, type GameStatus } from '@/domain/challenges/game';
import { useConfirmedWrite } from '../hooks/useConfirmedWrite';

/** Picks a game up. It asks first when days that were met would have to be played again. */
export function usePickUp() {
  const confirmed = useConfirmedWrite();
  const guard = useDoubleTapGuard();
  return (game: GameStatus, then?: () => unknown) => {
    const day = game.resumeDay ?? 1;
    const count = daysToReplay(game);
    const question = {
      title: t('challenges.game.replayTitle', { day }),
      body: t('challenges.game.replayBody', { count }),
      confirm: t('challenges.game.pickUp', { day }),
    };
    return confirmed(count > 0 ? question : null, async (app) => {
      // The +1 may be about to take the button's place.
      guard();
      await pickUpGame(app, game.run.id);
      app.haptics.play('tap');
      await then?.();
    });
  };
}
