import { useState } from 'react';
import { useLeaveGuard } from './useLeaveGuard';

/** A form's values, with a question before changed ones are left behind. `leave` does not ask. */
export function useDraft<T extends object>(start: () => T) {
  const [opened] = useState(start);
  const [draft, setDraft] = useState(opened);
  const leave = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(opened));
  const change = (changes: Partial<T>) => setDraft((current) => ({ ...current, ...changes }));
  return { draft, change, leave };
}
