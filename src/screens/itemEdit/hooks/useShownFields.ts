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
  const filled = filledFields(draft);
  const wanted = ITEM_FIELD_NAMES.filter(
    (field) => shown.includes(field) || filled.includes(field),
  );
  if (wanted.length > shown.length) setShown(wanted);

  const hidesAny = shown.length < ITEM_FIELD_NAMES.length;
  return { shown, showAll: hidesAny ? () => setShown(ITEM_FIELD_NAMES) : undefined };
}
