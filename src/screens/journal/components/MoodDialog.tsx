import { t } from 'i18next';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Heading } from '@/components/common/Heading';
import { ModalDialog } from '@/components/common/ModalDialog';
import { useRead } from '../../shared/hooks/useRead';
import { MoodPicker } from './MoodPicker';
import { MoodTrend } from './MoodTrend';

const TREND_LENGTH = 14;

interface Props {
  filter: number | null;
  onFilter(mood: number | null): void;
  onClose(): void;
}

/** The trend, once there is one, over the faces that filter the list. */
export function MoodDialog({ filter, onFilter, onClose }: Props) {
  const [width, setWidth] = useState(0);
  const { data: moods = [] } = useRead(['journal', 'moods'], ({ journal }) =>
    journal.moods(TREND_LENGTH),
  );

  function choose(mood: number | null) {
    onFilter(mood);
    onClose();
  }

  return (
    <ModalDialog title={t('journal.mood')} onClose={onClose}>
      {moods.length > 1 && (
        <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
          <Heading inCard title={t('journal.trend', { count: moods.length })} />
          <MoodTrend moods={moods} width={width} />
        </View>
      )}
      <Heading inCard title={t('journal.moodFilter')} />
      <MoodPicker
        testID="journal-filter"
        label={t('journal.moodFilter')}
        value={filter}
        onChange={choose}
      />
      {filter !== null && (
        <Button variant="outline" label={t('journal.clearMood')} onPress={() => choose(null)} />
      )}
    </ModalDialog>
  );
}
