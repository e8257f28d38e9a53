import { squaresOf } from '@/domain/progress/sheets';
import type { Run } from '@/domain/records';
import { useRead } from '../../shared/hooks/useRead';
import { useTileColor } from '../../shared/progress/useTileColor';
import type { RunTiles } from '../logic/runTiles';
import { VIEWS } from '../views';

/** An ended run's tiles. They take their places at once, and their colours when those are read. */
export function useWonTiles(run: Run): RunTiles {
  const { tiles, readItems } = VIEWS[run.type];
  const colorOf = useTileColor();
  const { data = [] } = useRead(
    ['runs', 'won', run.id, run.result],
    async (tables) => readItems?.(run, tables) ?? [],
  );
  const plain = tiles(run);
  const won = squaresOf(data, 0, plain.colors.length).map(colorOf);
  return { ...plain, colors: plain.colors.map((color, index) => won[index] ?? color) };
}
