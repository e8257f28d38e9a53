import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { announce } from '@/components/announce';
import { Action } from '@/components/common/Action';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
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
  const { t } = useTranslation();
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
      <Copy kind="overline" tone="onHeroMuted" role="heading" aria-level={2}>
        {t('decide.suggestion')}
      </Copy>
      <Copy kind="figure" tone="onHero" testID="decide-suggestion">
        {suggestion}
      </Copy>
      <Copy tone="onHeroMuted">
        {t('decide.signals', { count: advice.signals })} {t('decide.yours')}
      </Copy>
      <Reasons onHero reasons={advice.reasons} />
      <View style={styles.choices}>
        {(['keep', 'letGo'] as const).map((choice) => (
          <Action
            key={choice}
            testID={`decide-${choice}`}
            look={choice === advice.suggestion ? 'accent' : 'heroOutline'}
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
