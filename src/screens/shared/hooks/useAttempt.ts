import { useEffect, useState } from 'react';
import type { Notices } from '@/application/notices';
import { useApp } from './useApp';

function createAttempt(notices: Notices, overlap: boolean) {
  let busy = false;
  let retry: (() => void) | undefined;
  const dropRetry = () =>
    notices.dismiss((one) => one.kind === 'failed' && !!retry && one.retry === retry);

  async function attempt(work: () => Promise<unknown>): Promise<void> {
    if (busy && !overlap) return;
    busy = true;
    dropRetry();
    try {
      await work();
    } catch (error) {
      retry = () => void attempt(work);
      notices.show({ kind: 'failed', error, retry });
    } finally {
      busy = false;
    }
  }
  return { attempt, dropRetry };
}

/**
 * Runs a write. A failure is shown with a Retry button, and what follows the write inside `work`
 * (closing a form, say) is skipped. A second call while one is running is dropped, so that a
 * double tap on Save does its work once; pass `{ overlap: true }` where every call counts.
 */
export function useAttempt({ overlap = false } = {}) {
  const { notices } = useApp();
  const [{ attempt, dropRetry }] = useState(() => createAttempt(notices, overlap));
  // Retry repeats the work as it was, so it must not outlive the form that it came from.
  useEffect(() => (overlap ? undefined : dropRetry), [overlap, dropRetry]);
  return attempt;
}
