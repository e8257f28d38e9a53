import { t } from 'i18next';
import { memo, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/components/announce';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { Confetti } from '@/components/motion/Confetti';
import { KeyframeView } from '@/components/motion/KeyframeView';
import { motionMs, radius, space, themed } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useDeferredStoreValue } from '../hooks/useLiveState';

const ARRIVE = { translateY: [-40, 0], opacity: [0, 1] };

function Cheer({ milestone }: { milestone: number }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const text = t('notices.milestone', { count: milestone });
  useEffect(() => announce(text), [text]);
  return (
    <View testID="milestone" style={[styles.stage, { top }]}>
      <Confetti />
      <KeyframeView playOnMount frames={ARRIVE} durationMs={motionMs.arrive} style={styles.banner}>
        <Icon name="ribbon" size={26} tone="onAccent" />
        <Typography kind="label" tone="onAccent" style={styles.text}>
          {text}
        </Typography>
      </KeyframeView>
    </View>
  );
}

/** The larger celebration. Touches pass through it, so the next tap is never blocked. */
export const MilestoneCheer = memo(function MilestoneCheer() {
  const milestone = useDeferredStoreValue(useApp().notices.state, (state) => state.cheer);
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
