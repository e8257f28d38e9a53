import { useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { announce } from '@/components/announce';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { RunType } from '@/domain/challenges/counts';
import { Countdown } from '../../shared/challenges/Countdown';
import { useRingTarget } from '../hooks/useRingTarget';

function Words({ met }: { met: boolean }) {
  const sentence = useRingTarget('sentence');
  const wasMet = useRef(met);
  useEffect(() => {
    if (met && !wasMet.current) announce(sentence);
    wasMet.current = met;
  }, [met, sentence]);
  return sentence;
}

interface Props {
  /** It stands in a narrow column beside the sheet. */
  beside: boolean;
  onPress(challenge?: RunType): void;
}

/** Says what the ring is filling towards, and opens it. */
export function RingSentence({ beside, onPress }: Props) {
  const phase = useRingTarget('phase');
  const endsAt = useRingTarget('endsAt');
  const challenge = useRingTarget('challenge');
  return (
    <Tappable
      testID="ring-target"
      label=""
      // Its words are read instead, and they change without this button rendering.
      aria-label={undefined}
      onPress={() => onPress(challenge)}
      style={beside ? styles.beside : styles.under}
    >
      {phase === 'met' && <Icon name="checkmark-circle" size={20} tone="accent" />}
      <Typography
        kind="label"
        tone="onHero"
        centered={!beside}
        numberOfLines={beside ? 4 : 2}
        maxFontSizeMultiplier={beside ? 1.35 : 1.6}
        style={styles.words}
      >
        <Words met={phase === 'met'} />
        {!!endsAt && ' · '}
        {!!endsAt && <Countdown endsAt={endsAt} />}
      </Typography>
      {phase === 'first' && <Icon name="arrow-down" size={20} tone="accent" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  under: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  beside: { flex: 1, justifyContent: 'flex-end', gap: 2 },
  words: { flexShrink: 1, fontVariant: ['tabular-nums'] },
});
