import { t } from 'i18next';
import { View } from 'react-native';
import { saveSettings } from '@/application/app';
import { countForYesterday } from '@/application/items/commands';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { lateNightAt } from '@/domain/progress/lateNight';
import { MIN_TOUCH_SIZE, radius, themed } from '@/theme';
import { useApp } from '../hooks/useApp';
import { useAttempt } from '../hooks/useAttempt';
import { useDeferredStoreValue } from '../hooks/useLiveState';
import { useUndoable } from '../hooks/useUndoable';

export function useLateNight() {
  const { liveState, ticker, clock } = useApp();
  const select = () => lateNightAt(liveState.getState(), clock.now());
  useDeferredStoreValue(ticker, select);
  return useDeferredStoreValue(liveState, select);
}

/** For a hero card. It offers to count a late bout for yesterday, then says so and can stop it. */
export function CountForYesterday() {
  const app = useApp();
  const styles = useStyles();
  const attempt = useAttempt();
  const undoable = useUndoable();
  const phase = useLateNight();
  if (!phase) return null;

  const counting = phase === 'counting';
  const start = () => undoable(countForYesterday, (count) => t('home.movedToYesterday', { count }));
  const stop = () => attempt(() => saveSettings(app, { countedForYesterday: null }));
  const ink = counting ? 'onAccent' : 'accent';
  return (
    <Tappable
      testID={counting ? 'counting-for-yesterday' : 'count-for-yesterday'}
      label={t(counting ? 'home.stopCountingForYesterday' : 'home.countForYesterday')}
      onPress={counting ? stop : start}
      style={styles.button}
    >
      <View style={[styles.pill, counting && styles.counting]}>
        {!counting && <Icon name="moon" size={14} tone={ink} />}
        <Typography kind="captionStrong" tone={ink} maxFontSizeMultiplier={1.4} style={styles.text}>
          {t(counting ? 'home.countingForYesterday' : 'home.countForYesterday')}
        </Typography>
        {counting && <Icon name="close" size={14} tone={ink} />}
      </View>
    </Tappable>
  );
}

const useStyles = themed((colors) => ({
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingVertical: 5,
    paddingHorizontal: 10,
    borderRadius: radius.tile,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  counting: { borderColor: colors.onHero, backgroundColor: colors.onHero },
  text: { flexShrink: 1 },
}));
