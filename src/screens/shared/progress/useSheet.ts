import { readSheet, type WallScope } from '@/application/progress/wall';
import { useRead } from '../hooks/useRead';
import { useTileColor } from './useTileColor';

/** One sheet from the database, with the colours of its filled tiles. */
export function useSheet(number: number, scope: WallScope) {
  const colorOf = useTileColor();
  const { data, error, refetch } = useRead(['sheet', number, scope], (tables) =>
    readSheet(tables, number, scope),
  );
  const colors = data?.categoryIds.map((categoryId) => colorOf({ categoryId }));
  return { data, colors, error, refetch };
}
