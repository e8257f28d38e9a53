import { t } from 'i18next';
import { restoreEntries } from '@/application/journal/commands';
import { Button } from '@/components/common/Button';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { useStackNavigation } from '../../routes';
import { useApp } from '../../shared/hooks/useApp';
import { useAttempt } from '../../shared/hooks/useAttempt';
import { useRead } from '../../shared/hooks/useRead';

/** Where a link leads to no entry. One that is under Recently deleted can be restored from here. */
export function GoneEntry({ id, onRestored }: { id: string; onRestored(): void }) {
  const app = useApp();
  const navigation = useStackNavigation();
  const attempt = useAttempt();
  const { data, error, refetch } = useRead(['journal', 'deleted', id], ({ journal }) =>
    journal.deletedAmong([id]),
  );
  if (!data) return <LoadingView error={error} onRetry={refetch} />;

  const content = data.length > 0 ? 'restorable' : 'gone';
  return (
    <EmptyMessage
      icon="book-outline"
      title={t(`journal.${content}Title`)}
      body={t(`journal.${content}Body`)}
    >
      {content === 'restorable' && (
        <Button
          testID="journal-restore"
          label={t('journal.restore')}
          onPress={() => attempt(() => restoreEntries(app, [id]).then(onRestored))}
        />
      )}
      <Button
        variant={content === 'gone' ? 'primary' : 'outline'}
        label={t('journal.openJournal')}
        onPress={() => navigation.popTo('Journal')}
      />
    </EmptyMessage>
  );
}
