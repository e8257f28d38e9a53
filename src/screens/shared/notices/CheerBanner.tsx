import { t } from 'i18next';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { announce } from '@/components/announce';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { Confetti } from '@/components/motion/Confetti';
import { KeyframeView } from '@/components/motion/KeyframeView';
import type { Cheer } from '@/domain/progress/cheers';
import { MIN_TOUCH_SIZE, motionMs, radius, space, themed } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useDeferredStoreValue } from '../hooks/useLiveState';
import { Emblem } from '../progress/Emblem';

const ARRIVE = { translateY: [-40, 0], opacity: [0, 1] };

/** The greatest news first. */
const newsOf = ({ goal, milestone, sheet }: Cheer) =>
  [
    goal && t('progress.goal.cheer', { count: goal }),
    milestone && t('notices.milestone', { count: milestone }),
    sheet && t('progress.sheetDone', { nth: sheet }),
  ].filter((news) => typeof news === 'string');

interface Props {
  skipsSheet?: boolean;
  /** Leaves the buttons at both ends of the header in view. */
  narrow?: boolean;
}

function Celebration({ cheer, skipsSheet, narrow }: Props & { cheer: Cheer }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { goal, milestone } = cheer;
  const news = newsOf(cheer);
  const spoken = news.join('. ');
  useEffect(() => announce(spoken), [spoken]);
  return (
    <View style={[styles.stage, { top }, narrow && styles.narrow]}>
      <Confetti />
      {(goal ?? milestone ?? !skipsSheet) && (
        <KeyframeView
          playOnMount
          frames={ARRIVE}
          durationMs={motionMs.arrive}
          style={styles.banner}
        >
          {milestone && !goal ? (
            <Emblem milestone={milestone} />
          ) : (
            <Icon name={goal ? 'trophy' : 'grid'} size={26} tone="onAccent" />
          )}
          <Typography testID="milestone" kind="label" tone="onAccent" style={styles.text}>
            {news[0]}
          </Typography>
        </KeyframeView>
      )}
    </View>
  );
}

/** The larger celebration. Touches pass through it, and it ends when another screen is opened. */
export function CheerBanner(props: Props) {
  const { state } = useApp().notices;
  const cheer = useDeferredStoreValue(state, (now) => now.cheer);
  const inView = useInView();
  // A form that closes is gone before this, so what it achieved shows on the screen behind it.
  useEffect(() => {
    if (!inView) state.setState({ cheer: null });
  }, [inView, state]);
  return inView && cheer && <Celebration key={JSON.stringify(cheer)} cheer={cheer} {...props} />;
}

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
  narrow: { paddingHorizontal: space.xl + MIN_TOUCH_SIZE },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    width: '94%',
    maxWidth: 420,
    minHeight: 52,
    paddingVertical: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.bar,
    backgroundColor: colors.accent,
  },
  text: { flexShrink: 1 },
}));
