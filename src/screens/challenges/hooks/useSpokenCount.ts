import { useCallback } from 'react';
import type { RunFacts } from '@/domain/challenges/facts';
import { useApp } from '../../shared/hooks/useApp';

/** What a screen reader hears after a +1. It reads the board, which is ahead of the render. */
export function useSpokenCount(runId: string, say: (facts: RunFacts) => string) {
  const { board } = useApp();
  return useCallback(() => {
    const facts = board.getState().tally.runs.find(({ run }) => run.id === runId);
    return facts ? say(facts) : '';
  }, [board, runId, say]);
}
