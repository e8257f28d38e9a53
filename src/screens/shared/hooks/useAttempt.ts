import { useCallback, useEffect, useRef } from 'react';
import { useApp } from './useApp';

/**
 * Runs a write. A failure is shown with a Retry button, and what follows the write inside `work`
 * (closing a form, say) is skipped. A second call while one is running is dropped, so that a
 * double tap on Save does its work once; pass `{ overlap: true }` where every call counts.
 */
export function useAttempt({ overlap = false } = {}) {
  const { notices } = useApp();
  const busy = useRef(false);
  const lastRetry = useRef<() => void>(null);

  // Retry repeats the work as it was, so it must not outlive the form that it came from.
  const dropRetry = useCallback(
    () => notices.dismiss((one) => one.kind === 'failed' && one.retry === lastRetry.current),
    [notices],
  );
  useEffect(() => (overlap ? undefined : dropRetry), [overlap, dropRetry]);

  return useCallback(
    async function attempt(work: () => Promise<unknown>): Promise<void> {
      if (busy.current && !overlap) return;
      busy.current = true;
      dropRetry();
      try {
        await work();
      } catch (error) {
        lastRetry.current = () => void attempt(work);
        notices.show({ kind: 'failed', error, retry: lastRetry.current });
      } finally {
        busy.current = false;
      }
    },
    [notices, overlap, dropRetry],
  );
}
