import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/components/announce';
import { Copy } from '@/components/common/Copy';
import { Icon } from '@/components/common/Icon';
import { Confetti } from '@/components/motion/Confetti';
import { Flourish } from '@/components/motion/Flourish';
import { motionMs, radius, space, themed } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useTrailing } from '../hooks/useBoard';

const ARRIVE = { translateY: [-40, 0], opacity: [0, 1] };

function Cheer({ milestone }: { milestone: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const text = t('notices.milestone', { count: milestone });
  useEffect(() => announce(text), [text]);
  return (
    <View testID="milestone" style={[styles.stage, { top }]}>
      <Confetti />
      <Flourish playOnMount frames={ARRIVE} durationMs={motionMs.arrive} style={styles.banner}>
        <Icon name="ribbon" size={26} tone="onAccent" />
        <Copy kind="label" tone="onAccent" style={styles.text}>
          {text}
        </Copy>
      </Flourish>
    </View>
  );
}

/** The larger celebration. Touches pass through it, so the next tap is never blocked. */
export const MilestoneCheer = memo(function MilestoneCheer() {
  const milestone = useTrailing(useApp().notices.state, (state) => state.cheer);
  return milestone === null ? null : <Cheer key={milestone} milestone={milestone} />;
});

const useStyles = themed((colors) => ({
  stage: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: '70%',
    alignItems: 'center',
    padding: space.xs,
    pointerEvents: 'none',
  },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: '94%',
    maxWidth: 420,
    padding: 13,
    borderRadius: radius.bar,
    backgroundColor: colors.accent,
  },
  text: { flexShrink: 1 },
}));
