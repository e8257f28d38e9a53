import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { Heading } from '@/components/common/Heading';
import { LinkRow } from '@/components/common/LinkRow';
import { ImportRow } from '../shared/spreadsheet/ImportRow';
import { usePastImports } from '../shared/spreadsheet/usePastImports';

export function ImportSection() {
  const navigation = useNavigation();
  const past = usePastImports();
  const unfinished = past.some(({ state }) => state !== 'done');
  return (
    <>
      <Heading title={t('spreadsheet.title')} />
      <ImportRow testID="import-sheet" />
      {past.length > 0 && (
        <LinkRow
          testID="import-past"
          icon={unfinished ? 'alert-circle-outline' : 'time-outline'}
          title={t('spreadsheet.past.heading')}
          detail={t(unfinished ? 'spreadsheet.past.unfinished' : 'spreadsheet.past.rowDetail')}
          onPress={() => navigation.navigate('Import')}
        />
      )}
    </>
  );
}
