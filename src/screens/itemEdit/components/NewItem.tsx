import { useState } from 'react';
import { categoryOf } from '@/domain/catalog';
import { isDay } from '@/domain/days';
import { DEFAULT_DETAILS } from '@/domain/items';
import { useApp } from '../../shared/hooks/useApp';
import { detailsFromChips } from '../../shared/items/detailsFromChips';
import type { ItemEditParams } from '../params';
import { ItemForm } from './ItemForm';

/** A form that starts from the link's params and the chips beside +1. Only Save writes. */
export function NewItem({ prefill }: { prefill: ItemEditParams }) {
  const app = useApp();
  const [start] = useState(() => {
    const chips = detailsFromChips(app);
    const category = categoryOf(app.liveState.getState().catalog, prefill.categoryId);
    return { ...chips, categoryId: category?.id ?? chips.categoryId };
  });
  const day = isDay(prefill.day) ? prefill.day : start.day;
  return <ItemForm base={{ ...DEFAULT_DETAILS, ...start, day }} />;
}
