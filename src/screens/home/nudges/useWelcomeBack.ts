import { type LiveState, loggedToday } from '@/application/liveState/liveState';
import { isBackAfterBreak } from '@/application/nudges/welcome';
import { statusOn } from '@/domain/nudges/asks';
import { needsRepacing } from '@/domain/progress/goal';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';

export const gameOf = ({ tally, today }: LiveState) => statusOn(tally.runs, 'minimalist30', today);

export const goalIsBehind = ({ tally, today }: LiveState) => needsRepacing(tally.goal, today);

/** The card gives the tiles their place back at the first tap, unless it still has something to offer. */
export function useWelcomeBack(): boolean {
  return useDeferredLiveState(
    (state) =>
      state.settings.welcomeClosedOn !== state.today &&
      isBackAfterBreak(state) &&
      (loggedToday(state) === 0 || !!gameOf(state)?.resumeDay || goalIsBehind(state)),
  );
}
