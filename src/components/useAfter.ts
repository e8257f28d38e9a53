import { useEffect, useState } from 'react';

/** Whether so many milliseconds have passed since the component was first rendered. */
export function useAfter(ms: number) {
  const [passed, setPassed] = useState(ms === 0);
  useEffect(() => {
    const timer = setTimeout(() => setPassed(true), ms);
    return () => clearTimeout(timer);
  }, [ms]);
  return passed;
}
