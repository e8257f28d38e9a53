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
import type { Run } from '@/domain/records';
import { formatDay, formatNumber } from '@/i18n/format';
import { motionMs, space } from '@/theme';
import { eventLook } from '../../shared/challenges/eventLook';
import { useApp } from '../../shared/hooks/useApp';
import { type RunTiles, withColumns } from '../logic/runTiles';
import { pair } from '../logic/runWords';
import { describeRun, VIEWS } from '../views';

const ARRIVE = { scale: [0.8, 1.04, 1] };

interface Props {
  run: Run;
  tiles: RunTiles;
  /** The headline for a completed run. Empty until it is known. */
  cheer: string;
  /** It is being seen for the first time. */
  fresh: boolean;
}

export function SummaryHero({ run, tiles, cheer, fresh }: Props) {
  const { haptics } = useApp();
  const view = VIEWS[run.type];
  const began = t('challenges.summary.began', { date: formatDay(run.startDay) });
  const look = run.eventId ? eventLook(run.eventId) : null;
  const { unit, result, verdict, finished } = describeRun(run);
  const consolation = finished && !run.eventId ? 'unofficial' : run.result ? 'some' : 'none';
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
    <Card hero style={[styles.hero, look && { backgroundColor: look.ground }]}>
      <Figure testID={useInView() ? 'summary-count' : undefined} size={72} tone="accent">
        {formatNumber(run.result ?? 0)}
      </Figure>
      <Typography tone="onHeroMuted" centered style={styles.unit}>
        {run.endsAt ? view.pictureCaption(run) : unit}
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
            {...(look && { faint: [look.faint, look.ground] })}
          />
        </KeyframeView>
      )}
      <Typography kind="title" tone="onHero" centered style={styles.words}>
        {run.state === 'completed' ? cheer || ' ' : t(`challenges.summary.cheers.${consolation}`)}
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
  words: { maxWidth: '100%' },
});
