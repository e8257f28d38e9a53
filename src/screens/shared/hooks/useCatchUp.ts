import { startTransition, use, useEffect, useReducer } from 'react';
import { IsTabContext, useInView } from '@/components/layout/inView';
import { useApp } from './useApp';

/** A tab that is out of view reads what it has missed while the app is idle, so that it opens ready. */
export function useCatchUp({ data, refetch }: { data: unknown; refetch(): Promise<unknown> }) {
  const { idle, onChange } = useApp();
  const inView = useInView();
  const hidden = use(IsTabContext) && !inView;
  const unread = data === undefined;
  const [, renderAgain] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!hidden) return;
    const catchUp = () => refetch().then(() => startTransition(renderAgain));
    let withdraw = unread ? idle.add(catchUp) : undefined;
    const unsubscribe = onChange(() => (withdraw = idle.add(catchUp)));
    return () => {
      unsubscribe();
      withdraw?.();
    };
  }, [hidden, unread, refetch, idle, onChange]);
}
