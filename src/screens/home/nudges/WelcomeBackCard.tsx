import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { loggedToday } from '@/application/liveState/liveState';
import { closeWelcome } from '@/application/nudges/welcome';
import { repaceGoal } from '@/application/progress/commands';
import { Card } from '@/components/common/Card';
import { IconButton } from '@/components/common/IconButton';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import { squaresOf } from '@/domain/progress/sheets';
import { space, useTextScale } from '@/theme';
import { ButtonRow } from '../../shared/ButtonRow';
import { useCarryOn } from '../../shared/challenges/useCarryOn';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { useUndoable } from '../../shared/hooks/useUndoable';
import { repacedText } from '../../shared/progress/goalText';
import { useTileColor } from '../../shared/progress/useTileColor';
import { useHomeLayout } from '../hooks/useHomeLayout';
import { gameOf, goalIsBehind } from './useWelcomeBack';

const TILE_COLUMNS = 20;
/** The width at which the greeting still takes two lines, at the usual text size. */
const ROOMY_WIDTH = 320;

/** Greets someone who has been away. It names what was done, and never what was missed. */
export function WelcomeBackCard() {
  const app = useApp();
  const attempt = useAttempt();
  const carryOn = useCarryOn();
  const undoable = useUndoable();
  const state = useDeferredLiveState((all) => all);
  const game = gameOf(state);
  const day = game?.resumeDay;
  const behind = goalIsBehind(state);
  const offers = [day, behind].filter(Boolean).length;
  const count = state.tally.total;
  const colorOf = useTileColor();
  const tiles = squaresOf(state.tally.latest, 0, 2 * TILE_COLUMNS).map(colorOf);
  // Above the +1 the card has a fixed height, which it must not outgrow.
  const fixed = useHomeLayout().slotHeight !== undefined;
  const scale = useTextScale();
  const narrow = useColumn().innerWidth < ROOMY_WIDTH;
  const tight = fixed && (scale > 1 || narrow);

  const close = () => attempt(() => closeWelcome(app));
  const closeIfAnswered = async () => offers === 1 && closeWelcome(app);
  const repace = () => undoable(repaceGoal, repacedText, closeIfAnswered);

  const past = loggedToday(state) ? t('nudges.begunAgain') : t('nudges.stillGone', { count });
  const next = day
    ? t('nudges.gameWaits', { day })
    : t(behind ? 'nudges.goalCanMove' : 'nudges.oneIsPlenty');
  const notNow = { testID: 'welcome-close', label: t('nudges.notNow'), onPress: close };

  return (
    <Card testID="welcome-back" style={[styles.card, tight && styles.tight]}>
      <View style={styles.texts}>
        <Typography kind="title" role="heading" aria-level={2} style={styles.title}>
          {t('nudges.welcome')}
        </Typography>
        <Typography kind={tight ? 'caption' : 'body'} tone="muted">
          {count ? `${past} ${next}` : next}
        </Typography>
      </View>
      {offers > 0 && (
        <ButtonRow
          neverStack={fixed}
          buttons={[
            !!day && {
              testID: 'welcome-pick-up',
              label: t('challenges.game.carryOn', { day }),
              onPress: () => carryOn(game.run, closeIfAnswered),
            },
            behind && {
              testID: 'welcome-repace',
              label: t('nudges.repace'),
              onPress: repace,
            },
            offers === 1 && notNow,
          ]}
        />
      )}
      {offers === 0 && count > 0 && (
        <Tiles colors={tiles} columns={TILE_COLUMNS} pattern={0} style={styles.tiles} />
      )}
      {offers !== 1 && <IconButton variant="bare" icon="close" style={styles.close} {...notNow} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center', paddingVertical: 10 },
  tight: { paddingVertical: space.xs },
  tiles: { maxWidth: 360 },
  texts: { gap: 2 },
  title: { marginRight: space.xl },
  close: { position: 'absolute', top: 2, right: 2 },
});
