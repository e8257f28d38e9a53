import { use } from 'react';
import { createStore } from 'zustand/vanilla';
import type { Countdown } from '@/application/nudges/twoMinutes';
import { FeaturesContext } from '../../shared/hooks/useApp';
import { useStoreValue } from '../../shared/hooks/useLiveState';

const NOT_STARTED = createStore<Countdown | null>(() => null);

/** The running countdown. Home shows before the features start, and has none until then. */
export const useTwoMinutes = () =>
  useStoreValue(use(FeaturesContext)?.nudges.twoMinutes.state ?? NOT_STARTED, (all) => all);
