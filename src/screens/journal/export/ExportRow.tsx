import { t } from 'i18next';
import { StyleSheet, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Typography } from '@/components/common/Typography';
import { formatDay } from '@/i18n/format';
import type { OutlinedEntry } from '@/services/types/queries/journal';
import { space } from '@/theme';

interface Props {
  entry: OutlinedEntry;
  included: boolean;
  onChange(included: boolean): void;
}

export function ExportRow({ entry: { day, opening, photos }, included, onChange }: Props) {
  const date = formatDay(day, 'weekdayFull');
  const words =
    opening.replace(/\s+/g, ' ') ||
    (photos > 0 ? t('journal.photoCount', { count: photos }) : t('journal.moodOnly'));
  return (
    <TappableCard
      role="checkbox"
      testID="journal-export-row"
      label={`${date}. ${words}`}
      aria-checked={included}
      onPress={() => onChange(!included)}
      style={styles.row}
    >
      <Icon name={included ? 'checkmark-circle' : 'ellipse-outline'} size={24} />
      <View style={styles.texts}>
        <Typography kind="label" tone={included ? 'text' : 'muted'}>
          {date}
        </Typography>
        <Typography kind="caption" tone="muted" numberOfLines={2}>
          {words}
        </Typography>
      </View>
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    marginBottom: space.sm,
  },
  texts: { flex: 1 },
});
