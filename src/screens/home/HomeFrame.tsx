import { t } from 'i18next';
import { type ReactNode, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/common/IconButton';
import { Typography } from '@/components/common/Typography';
import { MIN_TOUCH_SIZE, space, themed } from '@/theme';
import { Hero, type HeroProps } from './components/Hero';
import { Totals } from './components/Totals';
import { useHomeLayout } from './hooks/useHomeLayout';
import { useTwoMinutes } from './hooks/useTwoMinutes';

interface Props extends HeroProps {
  toasts?: ReactNode;
  cheer?: ReactNode;
  /** Across the foot of a screen that has room left under its two columns. */
  shelf?: ReactNode;
  /** Under the hero, or beside it on a wide screen. */
  children?: ReactNode;
}

/**
 * Home's first frame: the counts and the hero, with a working +1. It needs only the live state, so
 * nothing that it imports may import React Navigation, Paper or TanStack Query.
 */
export function HomeFrame({ toasts, cheer, shelf, children, ...hero }: Props) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const layout = useHomeLayout();
  const { twoColumns, margin, heroWidth, totalsHeight } = layout;
  const scroll = useRef<ScrollView>(null);
  const countdown = useTwoMinutes();
  useEffect(() => {
    if (countdown) scroll.current?.scrollTo({ y: 0 });
  }, [countdown]);

  return (
    <View role="main" style={[styles.page, { paddingTop: top }]}>
      <Typography role="heading" style={styles.spokenOnly}>
        {t('tabs.Home')}
      </Typography>
      <View style={[styles.header, { height: totalsHeight, marginHorizontal: margin }]}>
        <Totals
          large={twoColumns}
          width={heroWidth - (twoColumns ? 0 : MIN_TOUCH_SIZE + space.sm)}
        />
        <IconButton
          testID="open-journal"
          icon="book-outline"
          label={t('home.journal')}
          onPress={() => hero.onOpen('Journal')}
        />
      </View>
      <ScrollView
        ref={scroll}
        contentContainerStyle={[
          styles.content,
          { paddingHorizontal: margin, paddingBottom: layout.toastRoom + space.sm },
        ]}
      >
        <View style={twoColumns ? styles.columns : styles.rest}>
          <Hero layout={layout} {...hero} />
          <View style={[styles.rest, twoColumns && styles.fill]}>{children}</View>
          <View style={[styles.cheer, { top: layout.sentenceTop, width: heroWidth }]}>{cheer}</View>
        </View>
        {shelf}
      </ScrollView>
      <View
        style={[
          styles.over,
          { top: top + layout.toastsTop },
          twoColumns && { left: margin + heroWidth, right: margin - GAP },
        ]}
      >
        {toasts}
      </View>
    </View>
  );
}

/** Between two columns. A toast keeps the same distance from each side of its place. */
const GAP = space.xl;

const useStyles = themed((colors) => ({
  page: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  spokenOnly: { position: 'absolute', color: 'transparent', pointerEvents: 'none' },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  content: { gap: GAP },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: GAP },
  rest: { gap: space.sm },
  fill: { flex: 1 },
  cheer: { position: 'absolute', left: 0, height: 2 * MIN_TOUCH_SIZE, pointerEvents: 'none' },
  over: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
}));
