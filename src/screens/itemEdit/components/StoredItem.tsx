import { replaceEqualDeep } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { draftOf } from '@/domain/itemForm';
import type { Item } from '@/domain/records';
import { ItemsLink } from '../../shared/catalog/ItemsLink';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';
import { Screen } from '../../shared/Screen';
import { ItemForm } from './ItemForm';

export function StoredItem({ id, shown }: { id: string; shown?: Item }) {
  const { data, error, refetch } = useRead(
    ['item', id],
    ({ records }) => records.get('item', [id]),
    UNCACHED,
  );
  // Once open, the form stays open, so a delete that syncs in cannot take the user's typing.
  const [lastRead, setLastRead] = useState<Item>();
  const stored = data?.[0];
  if (stored && !stored.deleted && stored !== lastRead) setLastRead(stored);
  const known = lastRead ?? (data || error ? undefined : shown);
  // A stored copy that equals the row's renders nothing again.
  const item = replaceEqualDeep(shown, known);

  if (item) return <ItemForm item={item} base={draftOf(item)} />;
  // The form brings its own frame, so none is built for the moment that the read takes.
  if (!data && !error) return <LoadingView />;
  return (
    <Screen title={t('items.edit.title')}>
      {data ? (
        <EmptyMessage
          icon="cube-outline"
          title={t('items.edit.goneTitle')}
          body={t('items.edit.goneBody')}
        >
          <ItemsLink />
        </EmptyMessage>
      ) : (
        <LoadingView error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
