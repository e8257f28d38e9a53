import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { LinkRow } from '@/components/common/LinkRow';
import { useFeatures } from '../hooks/useApp';

/** Opens the file picker at once, and the import's screen when a file is chosen. */
export function ImportRow({ testID }: { testID?: string }) {
  const { importer } = useFeatures();
  const navigation = useNavigation();
  return (
    <LinkRow
      testID={testID}
      icon="grid-outline"
      title={t('spreadsheet.row')}
      detail={t('spreadsheet.rowDetail')}
      onPress={() => void importer.choose(() => navigation.navigate('Import'))}
    />
  );
}
