import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import { formatDay, formatNumber } from '@/i18n/format';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';
import { useMarkGone, useWaiting } from '../../shared/items/useWaiting';

/** "14 waiting to go, since 2 May", while anything is still in the house. */
export function WaitingCard() {
  const navigation = useNavigation();
  const today = useToday();
  const waiting = useWaiting();
  const markGone = useMarkGone();
  if (!waiting) return null;

  const title = t('items.waiting.count', { count: waiting.things });
  const count = formatNumber(waiting.things);
  const [before, after] = title.split(count);
  const style = waiting.since.slice(0, 4) === today.slice(0, 4) ? 'dayMonth' : 'full';
  const since = t('items.waiting.since', { day: formatDay(waiting.since, style) });
  return (
    <Card style={styles.card}>
      <Tappable
        testID="waiting-open"
        label={`${title}. ${since}`}
        onPress={() => navigation.navigate('ItemGroup', { waiting: true })}
        style={styles.link}
      >
        <Icon name="bag-handle-outline" />
        <View style={styles.texts}>
          <Typography kind="label">
            {before}
            <Typography kind="label" testID="waiting-count">
              {count}
            </Typography>
            {after}
          </Typography>
          <Typography kind="caption" tone="muted">
            {since}
          </Typography>
        </View>
      </Tappable>
      <Chip testID="waiting-gone" label={t('items.waiting.mark')} onPress={() => markGone({})} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: space.xs,
    paddingVertical: space.sm,
  },
  link: {
    flexGrow: 1,
    flexBasis: 130,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  texts: { flex: 1 },
});
