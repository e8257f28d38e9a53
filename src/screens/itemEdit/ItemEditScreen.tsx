import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { useApp } from '../shared/hooks/useApp';
import { NewItem } from './components/NewItem';
import { StoredItem } from './components/StoredItem';
import type { ItemEditParams } from './params';

export function ItemEditScreen({
  route: { params },
}: StaticScreenProps<ItemEditParams | undefined>) {
  const { notices } = useApp();
  // The toast's "Add details" would put another item in this form.
  useEffect(() => notices.dismiss(({ kind }) => kind === 'logged'), [notices]);

  const id = params?.id;
  // A link can give only text here.
  const shown = params?.shown?.id === id ? params?.shown : undefined;
  return id === undefined ? (
    <NewItem prefill={params ?? {}} />
  ) : (
    <StoredItem key={String(id)} id={String(id)} shown={shown} />
  );
}
