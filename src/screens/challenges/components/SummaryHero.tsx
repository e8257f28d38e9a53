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
import { isFinish, pair, resultText, RUN_ICONS, unitText, verdictText } from '../logic/runWords';
import { Badge } from './Badge';

const ARRIVE = { scale: [0.3, 1.25, 1], rotate: [-25, 8, 0] };

interface Props {
  run: Run;
  /** Empty until it is known. */
  cheer: string;
  /** It is being seen for the first time. */
  fresh: boolean;
}

export function SummaryHero({ run, cheer, fresh }: Props) {
  const { haptics } = useApp();
  const date = formatDay(run.startDay);
  const celebrating = fresh && isFinish(run);
  // A sprint has already buzzed, at its last second.
  const buzzes = celebrating && run.type !== 'sprint';
  const spoken = fresh && pair(verdictText(run), resultText(run));
  useEffect(() => {
    if (buzzes) haptics.play('success');
  }, [buzzes, haptics]);
  useEffect(() => {
    if (spoken) announce(spoken);
  }, [spoken]);

  return (
    <Card hero style={styles.hero}>
      <KeyframeView playOnMount={celebrating} frames={ARRIVE} durationMs={motionMs.arrive}>
        <Badge onHero icon={isFinish(run) ? 'trophy' : RUN_ICONS[run.type]} />
      </KeyframeView>
      <Figure testID={useInView() ? 'summary-count' : undefined} size={72} tone="accent">
        {formatNumber(run.result ?? 0)}
      </Figure>
      <Typography tone="onHeroMuted" centered style={styles.unit}>
        {unitText(run)}
      </Typography>
      <Typography kind="title" tone="onHero" centered style={styles.words}>
        {cheer || ' '}
      </Typography>
      <Typography testID="summary-verdict" kind="caption" tone="onHeroMuted" centered>
        {pair(
          verdictText(run),
          run.type === 'sprint' ? date : t('challenges.summary.began', { date }),
        )}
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
