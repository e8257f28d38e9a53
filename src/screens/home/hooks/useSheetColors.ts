import { SHEET_SIZE, squaresOf } from '@/domain/progress/sheets';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { useTileColor } from '../../shared/progress/useTileColor';

/** A recent sheet's filled tiles, oldest first. Those older than the latest items have no category. */
export function useSheetColors(number: number) {
  const { total, latest } = useDeferredLiveState(({ tally }) => tally);
  const colorOf = useTileColor();
  const end = Math.min(total, number * SHEET_SIZE);
  const filled = Math.max(0, end - (number - 1) * SHEET_SIZE);
  const newestFirst = squaresOf(latest, total - end, filled).map(colorOf);
  return Array.from({ length: filled }, (_, index) => newestFirst[filled - 1 - index] ?? null);
}
