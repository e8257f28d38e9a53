import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/common/Action';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Heading } from '@/components/common/Heading';
import { Icon, type IconName } from '@/components/common/Icon';
import { useInView } from '@/components/layout/inView';
import type { RunType } from '@/domain/challenges/facts';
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
  const { t } = useTranslation();
  return (
    <Card hero style={styles.pitch}>
      <Badge onHero icon={RUN_ICONS[type]} />
      <Copy kind="title" tone="onHero" centered style={styles.words}>
        {headline}
      </Copy>
      <Copy tone="onHeroMuted" centered style={styles.words}>
        {pitch}
      </Copy>
      {!!best && (
        <Copy kind="label" tone="accent" centered>
          {t('challenges.list.best', { count: best })}
        </Copy>
      )}
    </Card>
  );
}

export function Rules({ rules }: { rules: [IconName, string][] }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.rules}>
      <Heading inCard title={t('challenges.howItWorks')} />
      {rules.map(([icon, text]) => (
        <View key={icon} style={styles.rule}>
          <Icon name={icon} />
          <Copy style={styles.ruleText}>{text}</Copy>
        </View>
      ))}
    </Card>
  );
}

/** It goes in a screen's footer, where no +1 ever stands, so a double tap logs nothing. */
export function StartButton({ label, onPress }: { label?: string; onPress(): void }) {
  const { t } = useTranslation();
  const testID = useInView() ? 'challenge-start' : undefined;
  return <Action testID={testID} label={label ?? t('challenges.start')} onPress={onPress} />;
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', paddingVertical: space.xl },
  words: { maxWidth: '100%' },
  rules: { gap: space.md },
  rule: { flexDirection: 'row', gap: space.md },
  ruleText: { flex: 1 },
});
