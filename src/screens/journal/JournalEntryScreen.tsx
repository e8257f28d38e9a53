import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { useStackNavigation } from '../routes';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { Screen } from '../shared/Screen';
import { Editor } from './components/Editor';
import { type EntryParams, useWriter } from './hooks/useWriter';

export function JournalEntryScreen({ route }: StaticScreenProps<EntryParams | undefined>) {
  const navigation = useStackNavigation();
  const writable = useIsPremium();
  const { writer, error, retry } = useWriter(route.params, writable);
  const locked = !writable && !route.params?.id;

  if (writer && !locked) return <Editor key={writer.id} writer={writer} writable={writable} />;
  return (
    <Screen title={t('journal.entry')}>
      {locked ? (
        <PremiumOffer feature="journal" />
      ) : writer === null ? (
        <EmptyMessage
          icon="book-outline"
          title={t('journal.goneTitle')}
          body={t('journal.goneBody')}
        >
          <Button label={t('journal.openJournal')} onPress={() => navigation.popTo('Journal')} />
        </EmptyMessage>
      ) : (
        <LoadingView error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
