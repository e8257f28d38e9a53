import { useRoute } from '@react-navigation/native';
import { replaceEqualDeep } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { draftOf } from '@/domain/itemForm';
import type { Item } from '@/domain/records';
import { ItemsLink } from '../../shared/catalog/ItemsLink';
import { useRead } from '../../shared/hooks/useRead';
import { Screen } from '../../shared/Screen';
import { ItemForm } from './ItemForm';

export function StoredItem({ id, shown }: { id: string; shown?: Item }) {
  // Keyed by this visit, so that the form never opens on a copy cached by an earlier one.
  const { data, error, refetch } = useRead(['item', id, useRoute().key], ({ records }) =>
    records.get('item', [id]),
  );
  // Once open, the form stays open, so a delete that syncs in cannot take the user's typing.
  const [lastRead, setLastRead] = useState<Item>();
  const stored = data?.[0];
  if (stored && !stored.deleted && stored !== lastRead) setLastRead(stored);
  const known = lastRead ?? (data || error ? undefined : shown);
  // A stored copy that equals the row's renders nothing again.
  const item = replaceEqualDeep(shown, known);

  if (item) return <ItemForm item={item} base={draftOf(item)} />;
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
