import { useState } from 'react';
import { presetsOn } from '@/application/logging';
import { categoryOf } from '@/domain/catalog';
import { isDay } from '@/domain/days';
import { draftOf } from '@/domain/itemForm';
import { DEFAULT_DETAILS } from '@/domain/items';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import type { ItemEditParams } from '../params';
import { ItemForm } from './ItemForm';

/** A form that starts from the link's params and the chips beside +1. Only Save writes. */
export function NewItem({ prefill }: { prefill: ItemEditParams }) {
  const { liveState } = useApp();
  const today = useToday();
  const [start] = useState(() => {
    const state = liveState.getState();
    const chips = presetsOn(state, state.today);
    return {
      name: typeof prefill.name === 'string' ? prefill.name : '',
      categoryId: categoryOf(state.catalog, prefill.categoryId)?.id ?? chips.categoryId,
      outcome: chips.outcome ?? 'undecided',
    };
  });
  const day = isDay(prefill.day) ? prefill.day : today;
  return <ItemForm base={draftOf({ ...DEFAULT_DETAILS, ...start, day })} />;
}
