import type { WallData } from '@/application/progress/wall';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import type { Panel } from '@/domain/progress/wall';
import type { TileColor } from '@/domain/tiles/drawTiles';
import { useTileColor } from '../../shared/progress/useTileColor';

export interface ColoredPanel extends Panel {
  /** By place in the panel. It ends with the last filled tile. */
  colors: TileColor[];
}

/** Deals a wall's filled tiles out to its panels. */
export function usePanels({ panels, categoryIds }: WallData): ColoredPanel[] {
  const colorOf = useTileColor();
  const blank = Array.from<TileColor>({ length: panels[0]?.firstTile ?? 0 });
  const tiles = [...blank, ...categoryIds.map((categoryId) => colorOf({ categoryId }))];
  return panels.map((panel, at) => ({
    ...panel,
    colors: tiles.slice(at * SHEET_SIZE, (at + 1) * SHEET_SIZE),
  }));
}
