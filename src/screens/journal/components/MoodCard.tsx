import { t } from 'i18next';
import { View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { useColumn } from '@/components/layout/useColumn';
import { space, themed } from '@/theme';
import { MoodPicker } from './MoodPicker';
import { MoodTrend } from './MoodTrend';

interface Props {
  moods: readonly number[];
  filter: number | null;
  onFilter(mood: number | null): void;
}

/** The trend, once there is one, over the faces that filter the list. */
export function MoodCard({ moods, filter, onFilter }: Props) {
  const styles = useStyles();
  const width = useColumn().innerWidth - 2 * (space.lg + 1);
  return (
    <Card style={styles.card}>
      {moods.length > 1 && (
        <View style={styles.trend}>
          <Heading
            inCard
            title={t('journal.mood')}
            aside={t('journal.trend', { count: moods.length })}
          />
          <MoodTrend moods={moods} width={width} />
        </View>
      )}
      <Heading inCard title={t('journal.moodFilter')} />
      <MoodPicker
        testID="journal-filter"
        label={t('journal.moodFilter')}
        value={filter}
        onChange={onFilter}
      />
    </Card>
  );
}

const useStyles = themed((colors) => ({
  card: { gap: space.xs, paddingTop: space.md, paddingBottom: space.sm },
  trend: {
    gap: space.xs,
    marginBottom: 6,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.page,
  },
}));
