import { useEffect } from 'react';
import type { ScreenProps } from '../routes';
import { useApp } from '../shared/hooks/useApp';
import { NewItem } from './components/NewItem';
import { StoredItem } from './components/StoredItem';

export function ItemEditScreen({ route: { params } }: ScreenProps<'ItemEdit'>) {
  const { notices } = useApp();
  // The toast's "Add details" would put another item in this form.
  useEffect(() => notices.dismiss(({ kind }) => kind === 'logged'), [notices]);

  const id = params?.id;
  return id === undefined ? (
    <NewItem prefill={params ?? {}} />
  ) : (
    <StoredItem key={String(id)} id={String(id)} />
  );
}
