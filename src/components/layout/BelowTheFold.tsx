import { type ReactNode, useDeferredValue } from 'react';

/** The end of a screen, which is built after the frame that shows its top. */
export function BelowTheFold({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) && children;
}
