import { Tiles } from '@/components/common/Tiles';
import { useColumn } from '@/components/layout/useColumn';
import type { RunTiles } from '../logic/runTiles';

export const useStripColumns = () => (useColumn().innerWidth > 420 ? 30 : 15);

/** A low band of tiles across a hero card, however many they are. */
export function TileStrip(tiles: RunTiles) {
  const count = tiles.count ?? tiles.colors.length;
  const usual = useStripColumns();
  const rows = Math.max(1, Math.round(Math.sqrt(count / 7.5) * (15 / usual)));
  return <Tiles onHero {...tiles} columns={Math.max(usual, Math.ceil(count / rows))} />;
}
