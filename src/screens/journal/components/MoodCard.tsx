import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { useColumn } from '@/components/layout/useColumn';
import { space } from '@/theme';
import { MoodPicker } from './MoodPicker';
import { MoodTrend } from './MoodTrend';

interface Props {
  moods: readonly number[];
  filter: number | null;
  onFilter(mood: number | null): void;
}

/** The trend, over the faces that filter the list. */
export function MoodCard({ moods, filter, onFilter }: Props) {
  const { t } = useTranslation();
  const width = useColumn().innerWidth - 2 * (space.lg + 1);
  const hasTrend = moods.length > 1;
  return (
    <Card style={styles.card}>
      <Heading
        inCard
        title={t('journal.mood')}
        aside={hasTrend ? t('journal.trend', { count: moods.length }) : undefined}
      />
      {hasTrend && <MoodTrend moods={moods} width={width} />}
      <MoodPicker
        testID="journal-filter"
        label={t('journal.moodFilter')}
        value={filter}
        onChange={onFilter}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingTop: space.md, paddingBottom: space.sm } });
