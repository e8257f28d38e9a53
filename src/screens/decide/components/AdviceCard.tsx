import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import { announce } from '@/components/announce';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Typography } from '@/components/common/Typography';
import type { Advice, Leaning } from '@/domain/decide';
import { space } from '@/theme';
import { Reasons } from './Reasons';

interface Props {
  advice: Advice;
  onChoose(choice: Leaning): void;
  /** Called once, with the card's place on the page. */
  onShown(top: number): void;
}

export function AdviceCard({ advice, onChoose, onShown }: Props) {
  const suggestion = t(`decide.choices.${advice.suggestion}`);
  const spoken = t('common.labelled', { label: t('decide.suggestion'), value: suggestion });
  useEffect(() => announce(spoken), [spoken]);

  const shown = useRef(false);
  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    if (!shown.current) onShown(nativeEvent.layout.y);
    shown.current = true;
  }

  return (
    <Card hero onLayout={onLayout}>
      <Typography kind="overline" tone="onHeroMuted" role="heading" aria-level={2}>
        {t('decide.suggestion')}
      </Typography>
      <Typography kind="figure" tone="onHero" testID="decide-suggestion">
        {suggestion}
      </Typography>
      <Typography tone="onHeroMuted">
        {t('decide.signals', { count: advice.signals })} {t('decide.yours')}
      </Typography>
      <Reasons onHero reasons={advice.reasons} />
      <View style={styles.choices}>
        {(['keep', 'letGo'] as const).map((choice) => (
          <Button
            key={choice}
            testID={`decide-${choice}`}
            variant={choice === advice.suggestion ? 'accent' : 'heroOutline'}
            label={t(`decide.choices.${choice}`)}
            onPress={() => onChoose(choice)}
            style={styles.choice}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  choices: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.sm },
  choice: { flexGrow: 1 },
});
