import { Tiles } from '@/components/common/Tiles';
import type { Day } from '@/domain/days';
import type { DaySummary } from '@/services/types/queries/journal';
import { useCatalog } from '../../shared/hooks/useLiveState';
import { tileColors } from '../logic/day';

interface Props {
  day: Day;
  summary: DaySummary;
  /** Of one tile. Without it, a full row is as wide as its parent. */
  size?: number;
  /** The most of each. */
  columns: number;
  rows: number;
}

/** The day of the month chooses the pattern, so that neighbouring days differ. */
export function DayTiles({ day, summary, size, columns, rows }: Props) {
  const colors = tileColors(summary, useCatalog(), columns * rows);
  const across = size ? Math.min(columns, colors.length) : columns;
  return (
    <Tiles
      colors={colors}
      columns={across}
      pattern={Number(day.slice(8))}
      style={{ width: size ? across * size : '100%' }}
    />
  );
}
