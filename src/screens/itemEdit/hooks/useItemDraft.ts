import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { differing, type ItemDraft } from '@/domain/itemForm';
import type { ItemEditParams } from '../params';

/**
 * The user's edits, laid over `base`. A field that has not been edited follows `base`, and so
 * shows a change that syncs in while the form is open.
 */
export function useItemDraft(base: ItemDraft) {
  const params: ItemEditParams | undefined = useRoute().params;
  // A link can give only a string here.
  const resumed = typeof params?.edits === 'object' ? params.edits : undefined;
  // A name that comes with the form is not saved yet, so leaving asks about it as about any edit.
  const givenName = typeof params?.name === 'string' && params.name ? { name: params.name } : {};
  const [edits, setEdits] = useState(() => differing(base, { ...givenName, ...resumed }));
  const change = (changes: Partial<ItemDraft>) =>
    setEdits((earlier) => differing(base, { ...earlier, ...changes }));

  // The Decision Helper comes back with new params, which may hold the same name as last time.
  const [seenParams, setSeenParams] = useState(params);
  if (params !== seenParams) {
    setSeenParams(params);
    change(givenName);
  }

  return { draft: { ...base, ...edits }, edits, change, resumed: !!resumed };
}
