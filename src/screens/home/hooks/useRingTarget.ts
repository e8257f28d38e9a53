import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { type DailyTarget, dailyTarget } from '@/domain/progress/ring';
import { useChallengeRing } from '../../shared/challenges/useChallengeRing';
import { useDeferredLiveState, useToday } from '../../shared/hooks/useLiveState';
import type { RingTarget } from '../../shared/logging/ringTarget';
import { useNudgeTarget } from '../nudges/useNudgeTarget';

function titleOf({ kind, done, target, lap, laps }: DailyTarget) {
  if (kind === 'mark') return t(done === target ? 'home.markMet' : 'home.mark', { count: target });
  if (kind === 'bonus') return t('home.bonus');
  if (done === target) return t('home.shareMet');
  return laps > 1 ? t('home.shareInLaps', { lap, laps }) : t('home.share');
}

/** What Home's ring fills towards. Null until there is a first thing or something to aim at. */
export function useRingTarget(): RingTarget | null {
  const navigation = useNavigation();
  const challenge = useChallengeRing();
  const nudge = useNudgeTarget();
  const tally = useDeferredLiveState((liveState) => liveState.tally);
  const today = useToday();
  if (nudge && challenge?.type !== 'sprint') return nudge;
  if (challenge) {
    const { type } = challenge;
    return { ...challenge, onPress: () => navigation.navigate('Challenge', { type }) };
  }
  if (tally.total === 0 && !tally.goal) return null;
  const daily = dailyTarget(tally, today);
  return {
    title: titleOf(daily),
    detail: t('common.xOfY', { x: daily.done, y: daily.target }),
    fraction: daily.fraction,
  };
}
