import { t } from 'i18next';
import { loggedToday } from '@/application/liveState/liveState';
import { thingsDuring, TWO_MINUTES_SECONDS } from '@/application/nudges/twoMinutes';
import { isBackAfterBreak } from '@/application/nudges/welcome';
import { secondsLeft } from '@/domain/challenges/sprint';
import { Countdown } from '../../shared/challenges/Countdown';
import { useSprintClock } from '../../shared/challenges/useSprintClock';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import type { RingTarget } from '../../shared/logging/ringTarget';
import { useTwoMinutes } from './useTwoMinutes';
import { gameOf } from './useWelcomeBack';

function useTwoMinutesTarget(): RingTarget | null {
  const countdown = useTwoMinutes();
  const endsAt = countdown?.endsAt;
  const seconds = useSprintClock(endsAt, (now) => (endsAt ? secondsLeft(endsAt, now) : 0));
  const count = useDeferredLiveState(({ tally }) =>
    countdown ? thingsDuring(countdown, tally.total) : 0,
  );
  if (!endsAt) return null;
  return {
    title: count ? t('nudges.timerCount', { count }) : t('nudges.twoMinutes'),
    detail: <Countdown endsAt={endsAt} />,
    fraction: seconds / TWO_MINUTES_SECONDS,
  };
}

/** The first day back asks for one thing, unless the user has just taken on more. */
function useOneThingTarget(): RingTarget | null {
  const done = useDeferredLiveState((state) => {
    const count = loggedToday(state);
    if (count > 1 || !isBackAfterBreak(state)) return null;
    const started = state.tally.runs.some(({ run }) => run.startDay === state.today);
    return gameOf(state)?.live || started ? null : count;
  });
  if (done === null) return null;
  return {
    title: t('nudges.oneThing'),
    detail: t('common.xOfY', { x: done, y: 1 }),
    fraction: done,
  };
}

/** What Home's ring shows ahead of everything but a running sprint. */
export function useNudgeTarget(): RingTarget | null {
  const twoMinutes = useTwoMinutesTarget();
  const oneThing = useOneThingTarget();
  return twoMinutes ?? oneThing;
}
