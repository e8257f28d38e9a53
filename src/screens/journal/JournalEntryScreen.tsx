import { useTranslation } from 'react-i18next';
import { Action } from '@/components/common/Action';
import { Blank } from '@/components/common/Blank';
import { Waiting } from '@/components/common/Waiting';
import type { ScreenProps } from '../routes';
import { useIsPremium } from '../shared/hooks/useBoard';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { Screen } from '../shared/Screen';
import { Editor } from './components/Editor';
import { useWriter } from './hooks/useWriter';

export function JournalEntryScreen({ route, navigation }: ScreenProps<'JournalEntry'>) {
  const { t } = useTranslation();
  const writable = useIsPremium();
  const { writer, error, retry } = useWriter(route.params);
  const locked = !writable && !route.params?.id;

  if (writer && !locked) return <Editor key={writer.id} writer={writer} writable={writable} />;
  return (
    <Screen title={t('journal.entry')}>
      {locked ? (
        <PremiumOffer feature="journal" />
      ) : writer === null ? (
        <Blank icon="book-outline" title={t('journal.goneTitle')} body={t('journal.goneBody')}>
          <Action label={t('journal.openJournal')} onPress={() => navigation.popTo('Journal')} />
        </Blank>
      ) : (
        <Waiting error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
