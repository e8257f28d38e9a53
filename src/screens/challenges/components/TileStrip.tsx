import { Tiles } from '@/components/common/Tiles';
import { useColumn, useTwoColumns } from '@/components/layout/useColumn';
import { type RunTiles, withColumns } from '../logic/runTiles';

const useRowLength = () => (useColumn().innerWidth > 420 ? 30 : 15);

/** How many tiles make a full band. */
export function useBandLength() {
  const row = useRowLength();
  return useTwoColumns() ? 40 : row;
}

/** A band of tiles across a hero card, however many they are. It is low, except on a tablet. */
export function TileStrip(tiles: RunTiles) {
  const count = tiles.count ?? tiles.colors.length;
  const usual = useRowLength();
  if (useTwoColumns()) return <Tiles onHero {...withColumns(tiles)} />;
  const rows = Math.max(1, Math.round(Math.sqrt(count / 7.5) * (15 / usual)));
  return <Tiles onHero {...tiles} columns={Math.max(usual, Math.ceil(count / rows))} />;
}
