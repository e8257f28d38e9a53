import { View } from 'react-native';
import { LoadingView } from '@/components/common/LoadingView';
import { useColors } from '@/theme';
import { useIsPremium } from '../../shared/hooks/useLiveState';
import { PremiumOffer } from '../../shared/premium/PremiumOffer';
import { type EntryParams, useEntryEditor } from '../hooks/useEntryEditor';
import { EntryPage } from './EntryPage';
import { GoneEntry } from './GoneEntry';
import { PageFrame } from './PageFrame';

/** The entry that the params lead to, or the reason that there is none. */
export function OpenEntry({ params }: { params: EntryParams | undefined }) {
  const { card } = useColors();
  const writable = useIsPremium();
  const { editor, error, retry } = useEntryEditor(params, writable);
  const locked = !writable && !params?.id;

  if (editor && !locked) return <EntryPage key={editor.id} editor={editor} writable={writable} />;
  // One row is read in a moment, so a frame built for the wait would only hold the page up.
  if (editor === undefined && !error) return <View style={{ flex: 1, backgroundColor: card }} />;
  return (
    <PageFrame>
      {locked ? (
        <PremiumOffer feature="journal" />
      ) : editor === null ? (
        <GoneEntry id={String(params?.id)} onRestored={retry} />
      ) : (
        <LoadingView error={error} onRetry={retry} />
      )}
    </PageFrame>
  );
}
