import { useState } from 'react';
import { ITEM_FIELD_NAMES } from '@/domain/itemFields';
import { fieldsAtLevel, filledFields, type ItemDraft } from '@/domain/itemForm';
import { useLiveState } from '../../shared/hooks/useLiveState';

/**
 * The detail level's fields and each that holds something. One that has shown stays, so that it
 * does not vanish as it is cleared. `showAll` is given while any is hidden.
 */
export function useShownFields(draft: ItemDraft, startsWithAll: boolean) {
  const level = useLiveState(({ settings }) => settings.detailLevel);
  const [shown, setShown] = useState(fieldsAtLevel(startsWithAll ? 'full' : level));
  const missing = filledFields(draft).filter((field) => !shown.includes(field));
  if (missing.length > 0) setShown([...shown, ...missing]);

  const hidesAny = ITEM_FIELD_NAMES.some((field) => !shown.includes(field));
  return { shown, showAll: hidesAny ? () => setShown(ITEM_FIELD_NAMES) : undefined };
}
