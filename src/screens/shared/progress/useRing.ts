import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { type Ring, ringFraction, ringOf } from '@/domain/progress/ring';
import { useCurrentTime } from '../challenges/useSprintClock';
import { useDeferredLiveState } from '../hooks/useLiveState';

function sentenceOf({ kind, met, done, target, day = 0, run }: Ring): string {
  if (kind === 'sprint') return t('ring.open.sprint', { count: done });
  const values = { count: target - done, target, day, category: run?.categoryName ?? '' };
  return t(`ring.${met ? 'met' : 'open'}.${kind}`, values);
}

/** What Home's ring fills towards. Null until there is a first thing or something to aim at. */
export function useRing() {
  const navigation = useNavigation();
  const tally = useDeferredLiveState((state) => state.tally);
  const ring = ringOf(tally, useCurrentTime(tally.runs));
  const { kind, met, run } = ring;
  if (kind === 'milestone' && tally.total === 0) return null;
  return {
    kind,
    met,
    fraction: ringFraction(ring),
    sentence: sentenceOf(ring),
    /** When a running sprint ends. */
    endsAt: run?.endsAt ?? null,
    open: () =>
      run ? navigation.navigate('Challenge', { type: run.type }) : navigation.navigate('Progress'),
  };
}
