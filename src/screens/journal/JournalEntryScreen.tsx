import type { StaticScreenProps } from '@react-navigation/native';
import { t } from 'i18next';
import { LoadingView } from '@/components/common/LoadingView';
import { useIsPremium } from '../shared/hooks/useLiveState';
import { PremiumOffer } from '../shared/premium/PremiumOffer';
import { Screen } from '../shared/Screen';
import { Editor } from './components/Editor';
import { GoneEntry } from './components/GoneEntry';
import { type EntryParams, useEntryEditor } from './hooks/useEntryEditor';

export function JournalEntryScreen({ route }: StaticScreenProps<EntryParams | undefined>) {
  const writable = useIsPremium();
  const { editor, error, retry } = useEntryEditor(route.params, writable);
  const locked = !writable && !route.params?.id;

  if (editor && !locked) return <Editor key={editor.id} editor={editor} writable={writable} />;
  return (
    <Screen title={t('journal.entry')}>
      {locked ? (
        <PremiumOffer feature="journal" />
      ) : editor === null ? (
        <GoneEntry id={String(route.params?.id)} onRestored={retry} />
      ) : (
        <LoadingView error={error} onRetry={retry} />
      )}
    </Screen>
  );
}
