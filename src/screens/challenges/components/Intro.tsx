import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Icon, type IconName } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import type { RunType } from '@/domain/challenges/counts';
import { space } from '@/theme';
import { RUN_ICONS } from '../logic/runWords';
import { Badge } from './Badge';

interface PitchProps {
  type: RunType;
  headline: string;
  pitch: string;
  /** A personal best to beat, if there is one. */
  best?: number;
}

/** What a challenge is, before it has begun. */
export function Pitch({ type, headline, pitch, best }: PitchProps) {
  return (
    <Card hero style={styles.pitch}>
      <Badge onHero icon={RUN_ICONS[type]} />
      <Typography kind="title" tone="onHero" centered style={styles.words}>
        {headline}
      </Typography>
      <Typography tone="onHeroMuted" centered style={styles.words}>
        {pitch}
      </Typography>
      {!!best && (
        <Typography kind="label" tone="accent" centered>
          {t('challenges.list.best', { count: best })}
        </Typography>
      )}
    </Card>
  );
}

export function Rules({ rules }: { rules: [IconName, string][] }) {
  return (
    <Card style={styles.rules}>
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

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', paddingVertical: space.xl },
  words: { maxWidth: '100%' },
  rules: { gap: space.md },
  rule: { flexDirection: 'row', gap: space.md },
  ruleText: { flex: 1 },
});
