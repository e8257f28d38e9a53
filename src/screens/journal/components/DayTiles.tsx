import { Tiles } from '@/components/common/Tiles';
import type { Day } from '@/domain/days';
import type { DaySummary } from '@/services/types/queries/journal';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { tileColors } from '../logic/day';

interface Props {
  day: Day;
  summary: DaySummary;
  /** Of one tile. */
  size: number;
  /** The most of each. */
  columns: number;
  rows: number;
}

/** The day of the month chooses the pattern, so that neighbouring days differ. */
export function DayTiles({ day, summary, size, columns, rows }: Props) {
  const colors = tileColors(summary, useCatalog(), columns * rows);
  const across = Math.min(columns, colors.length);
  return (
    <Tiles
      colors={colors}
      columns={across}
      pattern={Number(day.slice(8))}
      style={{ width: across * size }}
    />
  );
}
