import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { announce } from '@/components/announce';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { MIN_TOUCH_SIZE, space, useTextScale } from '@/theme';
import { CountForYesterday } from '../../shared/logging/CountForYesterday';
import { LogButton } from '../../shared/logging/LogButton';
import { PresetChips } from '../../shared/logging/PresetChips';
import type { RingTarget } from '../../shared/logging/ringTarget';
import { useRingTarget } from '../hooks/useRingTarget';
import { CountForAttack } from './CountForAttack';

/** The most that the chips and their gap take beside the ring. */
const BESIDE_WIDTH = 208;

/** As tall whatever it says, so that the +1 under it never moves. */
function useCaptionStyle() {
  const scale = Math.min(useTextScale(), 2);
  const stacked = scale > 1.15;
  return [
    styles.caption,
    stacked && styles.stacked,
    { height: stacked ? 44 * scale : MIN_TOUCH_SIZE },
  ];
}

function Caption({ title, detail, fraction, onPress }: RingTarget) {
  const navigation = useNavigation();
  const wasFull = useRef(fraction >= 1);
  useEffect(() => {
    if (fraction >= 1 && !wasFull.current && typeof detail === 'string')
      announce(`${title}. ${detail}`);
    wasFull.current = fraction >= 1;
  }, [fraction, title, detail]);
  return (
    <Tappable
      testID="ring-target"
      label={title}
      // The figures are read too, and they change without this button rendering.
      aria-label={undefined}
      onPress={onPress ?? (() => navigation.navigate('Progress'))}
      style={useCaptionStyle()}
    >
      <Typography
        kind="label"
        tone="onHero"
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={styles.title}
      >
        {title}
      </Typography>
      <Typography kind="label" tone="onHeroMuted" numberOfLines={1} style={styles.detail}>
        {detail}
      </Typography>
    </Tappable>
  );
}

/** With the chips beside the ring, the arrow comes first, so that it is still over the +1. */
function FirstItemPointer({ ringSize, chipsBeside }: Props) {
  const overRing = { maxWidth: ringSize + BESIDE_WIDTH, paddingLeft: ringSize / 3 };
  return (
    <View
      style={[useCaptionStyle(), styles.pointer, chipsBeside && [styles.pointerBeside, overRing]]}
    >
      <Typography kind="label" tone="onHero" centered style={styles.title}>
        {t('home.firstItem')}
      </Typography>
      <Icon name="arrow-down" size={18} tone="accent" />
    </View>
  );
}

interface Props {
  ringSize: number;
  /** For a short screen. */
  chipsBeside: boolean;
}

function RingAndButton({ ringSize, chipsBeside, chips }: Props & { chips: ReactNode }) {
  const target = useRingTarget();
  return (
    <>
      {target ? (
        <Caption {...target} />
      ) : (
        <FirstItemPointer ringSize={ringSize} chipsBeside={chipsBeside} />
      )}
      <View style={chipsBeside ? styles.beside : styles.under}>
        <LogButton holdForDetails size={ringSize} fraction={target?.fraction ?? 0} />
        {chips}
      </View>
    </>
  );
}

export function Hero(props: Props) {
  const navigation = useNavigation();
  const pile = (
    <Chip
      onHero
      testID="add-pile"
      label={t('logging.addPile')}
      onPress={() => navigation.navigate('Pile')}
    />
  );
  return (
    <Card hero style={styles.hero}>
      <RingAndButton
        {...props}
        chips={<PresetChips stacked={props.chipsBeside}>{pile}</PresetChips>}
      />
      {!props.chipsBeside && <CountForAttack />}
      {!props.chipsBeside && <CountForYesterday />}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: 0, paddingTop: 0, paddingHorizontal: space.sm, paddingBottom: 10 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
  },
  stacked: { flexDirection: 'column', justifyContent: 'center' },
  pointer: { flexDirection: 'row', justifyContent: 'center' },
  pointerBeside: {
    width: '100%',
    alignSelf: 'center',
    flexDirection: 'row-reverse',
    justifyContent: 'flex-end',
  },
  title: { flexShrink: 1, maxWidth: '100%' },
  detail: { flexShrink: 0 },
  under: { gap: space.sm },
  beside: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
});
