import { useShallow } from 'zustand/react/shallow';
import type { Counts } from '@/application/wall';
import { useLiveState } from '../../shared/hooks/useLiveState';

export const useCounts = (): Counts =>
  useLiveState(useShallow(({ tally: { total, startingCount } }) => ({ total, startingCount })));
