import { useState } from 'react';
import type { Day } from '@/domain/days';
import { useToday } from '../../shared/hooks/useLiveState';
import { useRead } from '../../shared/hooks/useRead';

interface ListView {
  search: string;
  mood: number | null;
  upTo: Day | undefined;
  showsCalendar: boolean;
}

export const WHOLE_LIST: ListView = {
  search: '',
  mood: null,
  upTo: undefined,
  showsCalendar: false,
};

/** What the list shows. It moves to an entry begun from it only once that entry has been written. */
export function useListView() {
  const today = useToday();
  const [{ begunId, ...chosen }, setState] = useState<ListView & { begunId?: string }>(WHOLE_LIST);
  const { data } = useRead(['journal', 'begun', begunId], async ({ records }) => {
    const [entry] = begunId ? await records.get('journal', [begunId]) : [];
    return entry && !entry.deleted ? { id: entry.id, day: entry.day } : null;
  });
  const written = data && data.id === begunId ? data : undefined;
  const view = written
    ? { ...WHOLE_LIST, upTo: written.day === today ? undefined : written.day }
    : chosen;
  return {
    view,
    writtenId: written?.id,
    change: (changes: Partial<ListView>) => setState({ ...view, ...changes }),
    awaitEntry: (id: string) => setState({ ...view, begunId: id }),
  };
}
