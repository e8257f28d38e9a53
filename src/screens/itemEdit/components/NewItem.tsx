import { useState } from 'react';
import { presetsOn } from '@/application/logging';
import { categoryOf } from '@/domain/catalog';
import { isDay } from '@/domain/days';
import type { ItemDraft } from '@/domain/itemForm';
import type { Routes } from '../../routes';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import { ItemForm } from './ItemForm';

/** A form that starts from the link's params and the chips beside +1. Only Save writes. */
export function NewItem({ prefill }: { prefill: NonNullable<Routes['ItemEdit']> }) {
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
  const base: ItemDraft = {
    ...start,
    quantity: '1',
    day: isDay(prefill.day) ? prefill.day : today,
    tagIds: [],
    note: '',
    beforePhoto: null,
    afterPhoto: null,
  };
  return <ItemForm base={base} />;
}
