import { readSelection, type Things } from '@/application/progress/selection';
import type { Selection } from '@/domain/progress/selection';
import type { Category } from '@/domain/records';
import type { Tiling } from '@/domain/tiles/arrange';
import { useToday } from '../hooks/useLiveState';
import { useRead } from '../hooks/useRead';
import { useTileColor } from './useTileColor';

/** Reads a selection. Its data is null for a link that named none. */
export function useThings(selection: Selection | undefined) {
  const today = useToday();
  return useRead(['things', selection, today], async (tables) =>
    selection ? readSelection(tables, selection, today) : null,
  );
}

export const patternOfCategory = (category?: Category) => (category ? category.sortOrder + 1 : 0);

/** A sheet has the pattern of its place on the wall, and each category, month and year one of its own. */
function patternOfThings({ selection, category, days, unit }: Things) {
  const { period, categoryId, number } = selection;
  if (categoryId) return patternOfCategory(category);
  if (number) return Math.floor(((number - 1) * (selection.unit ?? 1)) / unit);
  if (period === 'month') return Number(days.from.slice(5, 7)) - 1;
  return period === 'year' ? Number(days.from.slice(0, 4)) : 0;
}

export function useTiling(things: Things | null | undefined): Tiling {
  const colorOf = useTileColor();
  if (!things) return { colors: [], pattern: 0 };
  const colors = things.tiles.map((categoryId) => colorOf({ categoryId }));
  return { colors, pattern: patternOfThings(things) };
}

/** One of Home's hundreds, with the colours of its filled tiles. */
export function useSheet(number: number) {
  const today = useToday();
  const colorOf = useTileColor();
  // Without the period's figures, so that later taps do not draw a finished sheet again.
  const { data } = useRead(['sheet', number, today], async (tables) => {
    const sheet = await readSelection(tables, { period: 'all', number }, today);
    return { tiles: sheet.tiles, dates: sheet.dates, fromStart: sheet.fromStart };
  });
  return { data, colors: data?.tiles.map((categoryId) => colorOf({ categoryId })) ?? [] };
}
