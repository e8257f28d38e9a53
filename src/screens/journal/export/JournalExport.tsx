import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { useFeatures } from '../../shared/hooks/useApp';
import { journalPages } from './journalPages';

/** Exports the whole journal in one tap, and opens the screen that shows how it is going. */
export function JournalExportButton() {
  const { journalExport } = useFeatures();
  const navigation = useNavigation();
  function exportAll() {
    void journalExport.run(journalPages);
    navigation.navigate('JournalExport');
  }
  return (
    <Chip
      testID="journal-export"
      icon="share-outline"
      label={t('journalExport.exportAllEntries')}
      text={t('journalExport.exportAll')}
      onPress={exportAll}
    />
  );
}

/** Opens the same screen at its choice of dates, and exports nothing yet. */
export function ExportDatesButton() {
  const navigation = useNavigation();
  return (
    <Button
      testID="journal-export-dates"
      variant="plain"
      icon="share-outline"
      label={t('journalExport.someDates')}
      onPress={() => navigation.navigate('JournalExport', { dates: true })}
    />
  );
}
