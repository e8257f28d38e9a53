import { t } from 'i18next';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import type { App } from '@/application/app';
import { logOne } from '@/application/logging/commands';
import { announce } from '@/components/announce';
import { PlusOne } from '@/components/common/PlusOne';
import { useInView } from '@/components/layout/inView';
import { categoryOf } from '@/domain/catalog';
import { radius, themed, useColors } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useCatalog } from '../hooks/useLiveState';
import { usePresets } from './usePresets';

const ringWidthOf = (size: number) => Math.max(8, Math.round(size / 21));

/** Props for the ring's filled part. Its track is drawn apart, so that a tap does not draw it again. */
export const useRingFill = (size: number, fraction: number) =>
  ({
    size,
    width: ringWidthOf(size),
    fill: fraction * 100,
    rotation: 0,
    lineCap: 'round',
    tintColor: useColors().onHero,
  }) as const;

interface Tap {
  /** Logs into this category, whatever is set for the next taps. */
  categoryId?: string;
  /** What a screen reader hears after a tap, when not the day's count. */
  spokenCount?(): string;
}

export function logAndAnnounce(app: App, { categoryId, spokenCount }: Tap = {}) {
  const { day } = logOne(app, categoryId ? { categoryId } : {});
  function dayCount() {
    const { tally, today } = app.liveState.getState();
    const count = tally.days[day] ?? 0;
    const inARow = app.notices.state.getState().bout?.count ?? 0;
    if (day !== today) return t('home.movedToYesterday', { count });
    const saysMore = inARow > 1 && inARow !== count;
    return t(saysMore ? 'logging.announceBout' : 'logging.announce', { count, inARow });
  }
  announce(spokenCount ?? dayCount);
}

interface Props extends Tap {
  /** The ring's diameter. */
  size: number;
  fraction?: number;
  /** A filled part that changes without this button rendering, in place of `fraction`. */
  children?: ReactNode;
  /** Without this, a press of any length counts one. */
  onLongPress?(): void;
  /** A sheet with a +1 of its own lies over it. */
  covered?: boolean;
}

/** The +1 inside its progress ring, the same on every screen that has one. */
export function LogButton(props: Props) {
  const { size, fraction = 0, children, onLongPress, covered, categoryId, spokenCount } = props;
  const app = useApp();
  const styles = useStyles();
  const inView = useInView();
  const presets = usePresets();
  const category = categoryOf(useCatalog(), categoryId ?? presets.categoryId);
  const ringWidth = ringWidthOf(size);
  const fill = useRingFill(size, fraction);
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <View style={[styles.track, { borderWidth: ringWidth }]} />
      <View aria-hidden style={StyleSheet.absoluteFill}>
        {children ?? <CircularProgress {...fill} />}
      </View>
      <PlusOne
        testID={inView && !covered ? 'log-one' : undefined}
        size={size - 4 * ringWidth}
        color={category?.color}
        onPress={() => logAndAnnounce(app, { categoryId, spokenCount })}
        onLongPress={onLongPress}
      />
    </View>
  );
}

const useStyles = themed((colors) => ({
  frame: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  track: { ...StyleSheet.absoluteFill, borderRadius: radius.round, borderColor: colors.heroTrack },
}));
