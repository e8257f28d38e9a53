import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Figure } from '@/components/common/Figure';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import { space, useTextScale } from '@/theme';
import { LogButton } from '../../shared/logging/LogButton';
import { PresetChips } from '../../shared/logging/PresetChips';

interface Props {
  fraction: number;
  above: string;
  headline: string;
  below: string;
  /** The headline is good news. */
  won?: boolean;
  /** In place of the hero card's own colour. */
  ground?: string;
  categoryId?: string;
  spokenCount?(): string;
  children?: ReactNode;
}

/** The +1 with three lines beside it. It stays where it is however they wrap. */
export function PlayHero(props: Props) {
  const { fraction, above, headline, below, won, ground, children, ...button } = props;
  const { innerWidth } = useColumn();
  const size = Math.min(168, Math.round(innerWidth * 0.42));
  const room = innerWidth - size - 3 * space.lg;
  const textScale = useTextScale();
  const headlineSize = Math.min(28 * textScale, room / 4.8);
  // The headline can grow only as far as its room, and the other lines must not outgrow it.
  const kind = 20 * textScale > headlineSize ? 'caption' : 'body';
  return (
    <Card hero style={[styles.hero, !!ground && { backgroundColor: ground }]}>
      <View style={styles.row}>
        <View>
          <LogButton size={size} fraction={fraction} {...button} />
        </View>
        <View style={styles.texts}>
          <Typography kind={kind} tone="onHeroMuted">
            {above}
          </Typography>
          <Figure testID="run-headline" size={headlineSize} tone={won ? 'accent' : 'onHero'}>
            {headline}
          </Figure>
          <Typography testID="run-figures" kind={kind} tone="onHeroMuted">
            {below}
          </Typography>
        </View>
      </View>
      <PresetChips outcomeOnly={button.categoryId !== undefined} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.md },
  row: { flexDirection: 'row', gap: space.lg },
  texts: { flex: 1, justifyContent: 'center' },
});
