import { t } from 'i18next';
import { useEffect } from 'react';
import { View } from 'react-native';
import { announce } from '@/components/announce';
import { Icon } from '@/components/common/Icon';
import { Tiles } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useInView } from '@/components/layout/inView';
import { Confetti } from '@/components/motion/Confetti';
import { KeyframeView } from '@/components/motion/KeyframeView';
import { daysBetween } from '@/domain/days';
import type { Cheer } from '@/domain/progress/cheers';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { MIN_TOUCH_SIZE, motionMs, radius, space, themed } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useDeferredStoreValue } from '../hooks/useLiveState';
import { Emblem } from '../progress/Emblem';
import { useSheet } from '../progress/useThings';

const ARRIVE = { scale: [0.7, 1], opacity: [0, 1] };
const SHOWN_MS = 3000;
const WORDS = { tone: 'onAccent', maxFontSizeMultiplier: 1.3 } as const;

/** The greatest news first. */
const newsOf = ({ goal, milestone, sheet }: Cheer) =>
  [
    goal && t('progress.goal.cheer', { count: goal }),
    milestone && t('notices.milestone', { count: milestone }),
    sheet && t('home.sheetDone', { nth: sheet }),
  ].filter((news) => typeof news === 'string');

/** The sheet itself in small, since the next tap starts a new one on Home. */
function FinishedSheet({ nth }: { nth: number }) {
  const styles = useStyles();
  const { data, colors } = useSheet(nth);
  const days = data?.dates && !data.fromStart && daysBetween(data.dates.from, data.dates.to) + 1;
  return (
    <>
      <Tiles
        onHero
        colors={colors}
        count={SHEET_SIZE}
        columns={10}
        pattern={nth - 1}
        style={styles.sheet}
      />
      <View testID="sheet-done" style={styles.text}>
        <Typography testID="milestone" kind="label" {...WORDS}>
          {t('home.sheetDone', { nth })}
        </Typography>
        <Typography kind="caption" {...WORDS}>
          {days ? t('progress.sheetTook', { count: days }) : t('progress.sheetJoins')}
        </Typography>
      </View>
    </>
  );
}

interface Props {
  /** How far down its parent it stands. */
  top: number;
  /** Leaves the buttons at both ends of the header in view. */
  narrow?: boolean;
}

function Celebration({ cheer, top, narrow }: Props & { cheer: Cheer }) {
  const styles = useStyles();
  const { goal, milestone, sheet } = cheer;
  const news = newsOf(cheer);
  const spoken = news.join('. ');
  useEffect(() => announce(spoken), [spoken]);
  const { clock, notices } = useApp();
  // Its time starts here, since a browser takes taps before it has loaded this banner.
  useEffect(
    () => clock.after(SHOWN_MS, () => notices.state.setState({ cheer: null })),
    [clock, notices, cheer],
  );
  return (
    <View style={[styles.stage, { top }, narrow && styles.narrow]}>
      <Confetti />
      <KeyframeView playOnMount frames={ARRIVE} durationMs={motionMs.arrive} style={styles.banner}>
        {sheet && news.length === 1 ? (
          <FinishedSheet nth={sheet} />
        ) : (
          <>
            {milestone && !goal ? (
              <Emblem milestone={milestone} />
            ) : (
              <Icon name="trophy" size={26} tone="onAccent" />
            )}
            <Typography testID="milestone" kind="label" {...WORDS} style={styles.text}>
              {news[0]}
            </Typography>
          </>
        )}
      </KeyframeView>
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
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.bar,
    backgroundColor: colors.accent,
  },
  sheet: { width: 36, padding: 2, borderRadius: 4, backgroundColor: colors.hero },
  text: { flexShrink: 1 },
}));
