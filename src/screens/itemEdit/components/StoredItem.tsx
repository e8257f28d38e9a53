import { replaceEqualDeep } from '@tanstack/react-query';
import { t } from 'i18next';
import { useState } from 'react';
import { EmptyMessage } from '@/components/common/EmptyMessage';
import { LoadingView } from '@/components/common/LoadingView';
import { useAfter } from '@/components/useAfter';
import type { Item } from '@/domain/records';
import { ItemsLink } from '../../shared/catalog/ItemsLink';
import { UNCACHED, useRead } from '../../shared/hooks/useRead';
import { Screen } from '../../shared/Screen';
import { ItemForm } from './ItemForm';

/** The form brings its own frame, so another is built only for a read that takes longer than this. */
const FRAME_DELAY_MS = 150;

const Unread = () =>
  useAfter(FRAME_DELAY_MS) && (
    <Screen title={t('items.edit.title')}>
      <LoadingView />
    </Screen>
  );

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

  if (item) return <ItemForm item={item} base={item} />;
  if (!data && !error) return <Unread />;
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
