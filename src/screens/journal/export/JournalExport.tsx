import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { IconButton } from '@/components/common/IconButton';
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
    <IconButton
      testID="journal-export"
      icon="share-outline"
      label={t('journalExport.title')}
      onPress={exportAll}
    />
  );
}
