import type { RunStatus } from '@/domain/challenges/rules';
import { squaresOf } from '@/domain/progress/sheets';
import { useRead } from '../../shared/hooks/useRead';
import { useTileColor } from '../../shared/progress/useTileColor';
import type { RunTiles } from '../logic/runTiles';
import { viewOf } from '../views';

/** An ended run's tiles. They take their places at once, and their colours when those are read. */
export function useWonTiles(status: RunStatus): RunTiles {
  const { tiles, readItems } = viewOf(status);
  const colorOf = useTileColor();
  const { data = [] } = useRead(
    ['runs', 'won', status.run.id, status.count],
    async (tables) => readItems?.(status, tables) ?? [],
  );
  const plain = tiles(status);
  const won = squaresOf(data, plain.colors.length).map(colorOf);
  return { ...plain, colors: plain.colors.map((color, index) => won[index] ?? color) };
}
