import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import type { RunType } from '@/domain/challenges/counts';
import { space } from '@/theme';
import { Screen } from '../../shared/Screen';
import { useBest } from '../hooks/useRecords';
import { type StartCommand, useStartRun } from '../hooks/useRunActions';
import { type RunTiles, withColumns } from '../logic/runTiles';
import { RunHistory } from './RunHistory';

export function Rules({ rules }: { rules: [IconName, string][] }) {
  return (
    // A start screen may have no control in its scrolling part, and a keyboard needs a stop there.
    <Card tabIndex={0} role="group" aria-label={t('challenges.howItWorks')} style={styles.rules}>
      <Heading inCard title={t('challenges.howItWorks')} />
      {rules.map(([icon, text]) => (
        <View key={icon} style={styles.rule}>
          <Icon name={icon} />
          <Typography style={styles.ruleText}>{text}</Typography>
        </View>
      ))}
    </Card>
  );
}

/** It goes in a screen's footer, where no +1 ever stands, so a double tap logs nothing. */
export function StartButton({ label, onPress }: { label?: string; onPress(): void }) {
  const testID = useInView() ? 'challenge-start' : undefined;
  return <Button testID={testID} label={label ?? t('challenges.start')} onPress={onPress} />;
}

interface IntroProps {
  type: RunType;
  /** A picture of what is to be won, given the personal best. */
  tiles(best: number): RunTiles;
  headline: string;
  pitch: string;
  rules: [IconName, string][];
  start: StartCommand;
  children?: ReactNode;
}

/** The screen of a challenge that needs nothing chosen, before it has begun. */
export function IntroScreen(props: IntroProps) {
  const { type, tiles, headline, pitch, rules, start, children } = props;
  const startRun = useStartRun(type);
  const best = useBest(type);
  return (
    <Screen
      title={t(`challenges.names.${type}`)}
      footer={<StartButton onPress={() => startRun(start)} />}
    >
      <Card hero style={styles.pitch}>
        <Tiles onHero {...withColumns(tiles(best ?? 0))} style={styles.tiles} />
        <Typography kind="title" tone="onHero" centered style={styles.texts}>
          {headline}
        </Typography>
        <Typography tone="onHeroMuted" centered style={styles.texts}>
          {pitch}
        </Typography>
        {!!best && (
          <Typography kind="label" tone="accent" centered>
            {t('challenges.list.best', { count: best })}
          </Typography>
        )}
      </Card>
      <RunHistory type={type} />
      <Rules rules={rules} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', paddingBottom: space.xl },
  tiles: { width: '100%', maxWidth: 400, marginBottom: space.sm },
  texts: { maxWidth: '100%' },
  rules: { gap: space.md },
  rule: { flexDirection: 'row', gap: space.md },
  ruleText: { flex: 1 },
});
