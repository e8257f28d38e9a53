import type { WakeLock } from '@/services/types/wakeLock';
import type { App } from '../app';
import { followSprint, type SprintCue } from './followSprint';

export interface ChallengeTools {
  /** Keeps the screen awake and gives the haptics during a sprint. Returns a function that stops. */
  followSprint(onCue: (cue: SprintCue) => void): () => void;
  /** Keeps summaries from opening until the returned function is called. */
  holdSummaries(): () => void;
  summariesHeld(): boolean;
}

export function createChallengeTools(app: App, wakeLock: WakeLock): ChallengeTools {
  let holds = 0;
  return {
    followSprint: (onCue) => followSprint(app, wakeLock, onCue),
    holdSummaries() {
      holds++;
      return () => void holds--;
    },
    summariesHeld: () => holds > 0,
  };
}
