import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { currentSheet, SHEET_SIZE } from '@/domain/progress/sheets';
import { sheetName } from '@/i18n/phrases';
import { space } from '@/theme';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import type { Routes, TabName } from '../../routes';
import { CountForYesterday, useLateNight } from '../../shared/logging/CountForYesterday';
import { LogButton, useRingFill } from '../../shared/logging/LogButton';
import { usePresetsSummary } from '../../shared/logging/usePresets';
import type { HomeLayout } from '../hooks/useHomeLayout';
import { useRingTarget } from '../hooks/useRingTarget';
import { GrowingSheet } from './GrowingSheet';
import { RingSentence } from './RingSentence';
import { SideButton } from './SideButton';

export interface HeroProps {
  onOpen(screen: keyof Routes | TabName, params?: object): void;
  onChooseDetails(): void;
  /** The details for the next taps are open over it. */
  covered?: boolean;
}

function LiveRing({ size }: { size: number }) {
  return <CircularProgress {...useRingFill(size, useRingTarget('fraction'))} />;
}

function SheetName() {
  const nth = useDeferredLiveState(({ tally }) => currentSheet(tally.total).number);
  const isFull = useDeferredLiveState(({ tally }) => tally.total === nth * SHEET_SIZE);
  return (
    <Typography
      testID="sheet-name"
      kind="overline"
      tone={isFull ? 'accent' : 'onHeroMuted'}
      maxFontSizeMultiplier={1.4}
      style={styles.name}
    >
      {isFull ? t('home.sheetDone', { nth }) : sheetName(nth)}
    </Typography>
  );
}

function DetailsButton(props: { layout: HomeLayout; onPress(): void }) {
  const { label, names, color } = usePresetsSummary();
  const isSet = names.length > 0;
  return (
    <SideButton
      testID="tap-details"
      icon={isSet ? 'pricetag' : 'pricetag-outline'}
      label={label}
      lines={isSet ? names : [t('logging.details')]}
      filled={isSet}
      color={color}
      {...props}
    />
  );
}

/** The sheet, one sentence and the +1. Each part listens for itself, so a tap renders only what it moves. */
export function Hero(props: HeroProps & { layout: HomeLayout }) {
  const { onOpen, onChooseDetails, covered, layout } = props;
  const { heroWidth, ringSize, sheetSize, lineHeight, padding, wordsBeside, cramped } = layout;
  // It takes the place of the sheet's name, where no toast reaches and no thumb slips.
  const isLate = !!useLateNight();
  const line = { height: lineHeight };

  const plusOne = {
    x: wordsBeside ? heroWidth / 2 - padding : sheetSize / 2,
    y: sheetSize + (wordsBeside ? 0 : lineHeight) + ringSize / 2,
  };
  const sheet = (
    <Tappable
      testID="mosaic"
      label={t('home.openWall')}
      style={styles.sheet}
      onPress={() => onOpen('Progress')}
    >
      {!wordsBeside && !isLate && (
        <View style={[styles.heading, line, { width: sheetSize }]}>
          <SheetName />
          <Typography kind="captionStrong" tone="onHeroMuted" maxFontSizeMultiplier={1.4}>
            {t('home.wall')}
          </Typography>
          <Icon name="chevron-forward" size={14} tone="onHeroMuted" />
        </View>
      )}
      <GrowingSheet size={sheetSize} source={plusOne} />
    </Tappable>
  );
  const sentence = (
    <RingSentence
      beside={wordsBeside}
      onPress={(type) => (type ? onOpen('Challenge', { type }) : onOpen('Progress'))}
    />
  );

  return (
    <Card hero style={[styles.hero, { width: heroWidth, paddingBottom: padding }]}>
      {wordsBeside ? (
        <View style={[styles.beside, { height: sheetSize, margin: padding, marginBottom: 4 }]}>
          {sheet}
          <View style={styles.words}>
            {isLate ? <CountForYesterday /> : !cramped && <SheetName />}
            {!(isLate && cramped) && sentence}
          </View>
        </View>
      ) : (
        <View style={styles.stacked}>
          {isLate && (
            <View style={[styles.heading, line]}>
              <CountForYesterday />
            </View>
          )}
          {sheet}
          <View style={[styles.sentence, line]}>{sentence}</View>
        </View>
      )}
      <View style={styles.controls}>
        <DetailsButton layout={layout} onPress={onChooseDetails} />
        <LogButton size={ringSize} covered={covered} onLongPress={() => onOpen('ItemEdit', {})}>
          <LiveRing size={ringSize} />
        </LogButton>
        <SideButton
          testID="add-pile"
          icon="layers-outline"
          label={t('home.pileTitle')}
          lines={[t('home.pile')]}
          layout={layout}
          onPress={() => onOpen('Pile')}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { padding: 0 },
  // A new tile flies over the sentence.
  sheet: { zIndex: 1 },
  stacked: { alignItems: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1, marginRight: 'auto' },
  sentence: { alignSelf: 'stretch', paddingHorizontal: space.md },
  beside: { flexDirection: 'row', gap: space.md },
  words: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.sm },
});
