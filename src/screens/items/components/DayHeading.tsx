import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { Heading } from '@/components/common/Heading';
import { IconButton } from '@/components/common/IconButton';
import type { Day } from '@/domain/days';
import { dayName } from '@/i18n/phrases';
import { MIN_TOUCH_SIZE, space } from '@/theme';
import { useToday } from '../../shared/hooks/useLiveState';

interface Props {
  day: Day;
  sum: number;
  /** Given while the list is in its selecting mode. */
  onSelect?(): void;
}

export function DayHeading({ day, sum, onSelect }: Props) {
  const name = dayName(day, useToday());
  return (
    <View testID="day-heading" style={styles.line}>
      <View style={styles.texts}>
        <Heading title={name} aside={t('common.items', { count: sum })} />
      </View>
      {onSelect && (
        <IconButton
          testID="select-day"
          variant="bare"
          icon="checkmark-done"
          label={t('items.select.day', { day: name })}
          onPress={onSelect}
          style={styles.select}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // As tall without the button as with it, so that no row moves when selecting starts.
  line: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1, paddingBottom: space.sm },
  select: { marginRight: space.xs },
});
