import { secondsLeft } from '@/domain/challenges/sprint';
import { useSprintClock } from './useSprintClock';

/** The time left as "6:12", for use inside a text element. Only this renders each second. */
export function Countdown({ endsAt }: { endsAt: number }) {
  const seconds = useSprintClock(endsAt, (now) => secondsLeft(endsAt, now));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
