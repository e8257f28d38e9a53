import type { RunCounts } from '@/domain/challenges/counts';
import { useApp } from '../../shared/hooks/useApp';

/** What a screen reader hears after a +1. It reads the live state, which is ahead of the render. */
export function useSpokenCount(runId: string, say: (counts: RunCounts) => string) {
  const { liveState } = useApp();
  return () => {
    const counts = liveState.getState().tally.runs.find(({ run }) => run.id === runId);
    return counts ? say(counts) : '';
  };
}
