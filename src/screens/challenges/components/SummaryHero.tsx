import { t } from 'i18next';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from '@/components/announce';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { Confetti } from '@/components/motion/Confetti';
import { KeyframeView } from '@/components/motion/KeyframeView';
import type { Run } from '@/domain/records';
import { formatDay, formatNumber } from '@/i18n/format';
import { motionMs, space } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { pair } from '../logic/runWords';
import { describeRun } from '../views';
import { Badge } from './Badge';

const ARRIVE = { scale: [0.3, 1.25, 1], rotate: [-25, 8, 0] };

interface Props {
  run: Run;
  /** The headline for a completed run. Empty until it is known. */
  cheer: string;
  /** It is being seen for the first time. */
  fresh: boolean;
}

export function SummaryHero({ run, cheer, fresh }: Props) {
  const { haptics } = useApp();
  const date = formatDay(run.startDay);
  const { icon, unit, result, verdict, finished } = describeRun(run);
  const consolation = finished && run.unofficial ? 'unofficial' : run.result ? 'some' : 'none';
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
    <Card hero style={styles.hero}>
      <KeyframeView playOnMount={celebrating} frames={ARRIVE} durationMs={motionMs.arrive}>
        <Badge onHero icon={finished ? 'trophy' : icon} />
      </KeyframeView>
      <Figure testID={useInView() ? 'summary-count' : undefined} size={72} tone="accent">
        {formatNumber(run.result ?? 0)}
      </Figure>
      <Typography tone="onHeroMuted" centered style={styles.unit}>
        {unit}
      </Typography>
      <Typography kind="title" tone="onHero" centered style={styles.words}>
        {run.state === 'completed' ? cheer || ' ' : t(`challenges.summary.cheers.${consolation}`)}
      </Typography>
      <Typography testID="summary-verdict" kind="caption" tone="onHeroMuted" centered>
        {pair(verdict, run.endsAt ? date : t('challenges.summary.began', { date }))}
      </Typography>
      {celebrating && <Confetti />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: space.xs, paddingVertical: space.xl, zIndex: 1 },
  unit: { marginTop: -space.md, marginBottom: space.sm },
  words: { maxWidth: '100%' },
});
