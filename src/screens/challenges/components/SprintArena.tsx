import { t } from 'i18next';
import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { App } from '@/application/app';
import { undoSprintTap } from '@/application/challenges/commands';
import { withUndo } from '@/application/undo';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Figure } from '@/components/common/Figure';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import { sprintEnd, type SprintStatus } from '@/domain/challenges/sprint';
import { isBareTap } from '@/domain/items';
import { formatNumber } from '@/i18n/format';
import { space, useTextScale } from '@/theme';
import { Countdown } from '../../shared/challenges/Countdown';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { LogButton } from '../../shared/logging/LogButton';
import { PresetChips } from '../../shared/logging/PresetChips';
import { TOAST_ROOM } from '../../shared/Screen';
import { useSpokenCount } from '../hooks/useSpokenCount';

const SMALLEST_BUTTON = 120;
const LARGEST_BUTTON = 420;
/** In a lower window the time and the count share one line. */
const ROOMY_HEIGHT = 740;

/** Takes back a sprint's newest item. If that held more than a tap, this can be undone in turn. */
async function undoLast(app: App, runId: string) {
  const { result: item, undo } = await withUndo(app, (noting) => undoSprintTap(noting, runId));
  if (item) app.haptics.play('warning');
  if (!item || !undo || (isBareTap(item) && item.updatedAt === item.createdAt)) return;
  app.notices.show({ kind: 'undo', text: t('notices.deleted', { count: item.quantity }), undo });
}

/** A running sprint. The +1 takes all the room that the figures leave. */
export function SprintArena({ status }: { status: SprintStatus }) {
  const app = useApp();
  const attempt = useAttempt();
  const column = useColumn();
  const textScale = useTextScale();
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT * Math.sqrt(textScale);
  const [room, setRoom] = useState(SMALLEST_BUTTON);
  const { run, count, best } = status;
  const size = Math.min(LARGEST_BUTTON, room, column.innerWidth - 2 * space.lg);

  const spokenCount = useSpokenCount(run.id, (counts) =>
    t('challenges.sprint.spoken', { count: counts.count }),
  );
  const canUndo = count > 0;
  const undo = (
    <Chip
      onHero
      testID="sprint-undo"
      label={t('challenges.sprint.undo')}
      disabled={!canUndo}
      onPress={() => attempt(() => undoLast(app, run.id))}
    />
  );

  let aim: string = t('challenges.sprint.noBest');
  if (best)
    aim =
      count > best ? t('challenges.sprint.newBest') : t('challenges.list.best', { count: best });
  // The captions keep to their lines, so that a tap never moves the button.
  const caption = {
    tone: 'onHeroMuted',
    kind: roomy ? 'body' : 'caption',
    numberOfLines: 1,
  } as const;
  const captioned = roomy || textScale <= 1.3;

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={[column.style, styles.page]}>
      <Card hero style={styles.hero}>
        <View style={roomy ? styles.stacked : styles.sideBySide}>
          <View style={[styles.reading, !roomy && styles.half]}>
            <Figure testID="sprint-time" role="timer" size={roomy ? 72 : 44} tone="onHero">
              <Countdown endsAt={sprintEnd(run)} />
            </Figure>
            {captioned && <Typography {...caption}>{aim}</Typography>}
          </View>
          <View style={[styles.reading, !roomy && styles.half]}>
            <Figure testID="sprint-count" size={44} tone="accent">
              {formatNumber(count)}
            </Figure>
            <Typography {...caption}>
              {t(captioned ? 'challenges.sprint.unit' : 'challenges.summary.items', { count })}
            </Typography>
          </View>
        </View>
        <View
          style={styles.stage}
          onLayout={({ nativeEvent }) => setRoom(Math.floor(nativeEvent.layout.height))}
        >
          <View style={styles.centred}>
            <LogButton size={size} fraction={status.fraction} spokenCount={spokenCount} />
          </View>
        </View>
        <PresetChips>{undo}</PresetChips>
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingTop: space.xs, paddingBottom: space.sm },
  hero: { flexGrow: 1, paddingBottom: TOAST_ROOM, paddingHorizontal: space.sm },
  stacked: { gap: space.lg, paddingVertical: space.sm },
  sideBySide: { flexDirection: 'row' },
  reading: { alignItems: 'center' },
  half: { flex: 1 },
  stage: { flexGrow: 1, minHeight: SMALLEST_BUTTON },
  centred: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
