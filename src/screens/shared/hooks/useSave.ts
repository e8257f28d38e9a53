import { useEffect, useRef } from 'react';
import { useAttempt } from './useAttempt';

/** A form's Save. After a failure, Retry checks and writes the form as it is by then. */
export function useSave<Args extends unknown[]>(write: (...args: Args) => Promise<unknown>) {
  const attempt = useAttempt();
  const latest = useRef(write);
  useEffect(() => {
    latest.current = write;
  });
  return (...args: Args) => attempt(() => latest.current(...args));
}
