import { t } from 'i18next';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from '@/components/announce';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { Confetti } from '@/components/motion/Confetti';
import { KeyframeView } from '@/components/motion/KeyframeView';
import type { RunStatus } from '@/domain/challenges/rules';
import { isSummaryDue } from '@/domain/challenges/status';
import { formatDay, formatNumber } from '@/i18n/format';
import { motionMs, space } from '@/theme';
import { eventStyle } from '../../shared/challenges/eventStyle';
import { useApp } from '../../shared/hooks/useApp';
import { type RunTiles, withColumns } from '../logic/runTiles';
import { pair } from '../logic/runText';
import { describeRun, viewOf } from '../views';

const ARRIVE = { scale: [0.8, 1.04, 1] };

interface Props {
  status: RunStatus;
  tiles: RunTiles;
  /** The headline for a completed run. Empty until it is known. */
  cheer: string;
}

export function SummaryHero({ status, tiles, cheer }: Props) {
  const { run, count, state } = status;
  const fresh = isSummaryDue(status);
  const { haptics } = useApp();
  const view = viewOf(status);
  const began = t('challenges.summary.began', { date: formatDay(run.startDay) });
  const eventColors = run.eventId ? eventStyle(run.eventId) : null;
  const { unit, result, verdict, finished } = describeRun(status);
  const consolation = count ? 'some' : 'none';
  const celebrating = fresh && finished;
  // A timed run has already buzzed, at its last second.
  const buzzes = celebrating && run.endsAt === null;
  const spoken = fresh && pair(verdict, result);
  useEffect(() => {
    if (buzzes) haptics.play('success');
  }, [buzzes, haptics]);
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);

  return (
    <Card hero style={[styles.hero, eventColors && { backgroundColor: eventColors.ground }]}>
      <Figure testID={useInView() ? 'summary-count' : undefined} size={72} tone="accent">
        {formatNumber(count)}
      </Figure>
      <Typography tone="onHeroMuted" centered style={styles.unit}>
        {run.endsAt ? view.pictureCaption(status) : unit}
      </Typography>
      {(tiles.count ?? tiles.colors.length) > 0 && (
        <KeyframeView
          playOnMount={celebrating}
          frames={ARRIVE}
          durationMs={motionMs.arrive}
          style={styles.tiles}
        >
          <Tiles
            onHero
            {...withColumns(tiles)}
            {...(eventColors && { faint: [eventColors.faint, eventColors.ground] })}
          />
        </KeyframeView>
      )}
      <Typography kind="title" tone="onHero" centered style={styles.texts}>
        {state === 'completed' ? cheer || ' ' : t(`challenges.summary.cheers.${consolation}`)}
      </Typography>
      <Typography testID="summary-verdict" kind="caption" tone="onHeroMuted" centered>
        {pair(verdict, view.beganText?.(run) ?? began)}
      </Typography>
      {celebrating && <Confetti />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs, paddingBottom: space.xl, zIndex: 1 },
  unit: { marginTop: -space.md, marginBottom: space.sm },
  tiles: { width: '100%', maxWidth: 400, marginBottom: space.md },
  texts: { maxWidth: '100%' },
});
