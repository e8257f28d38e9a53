import { Tiles } from '@/components/common/Tiles';
import { useColumn, useTwoColumns } from '@/components/layout/useColumn';
import type { RunTiles } from '../logic/runTiles';

/** One of two columns is about as wide as a phone. */
export function useStripColumns() {
  const isWide = useColumn().innerWidth > 420;
  return !useTwoColumns() && isWide ? 30 : 15;
}

/** A low band of tiles across a hero card, however many they are. */
export function TileStrip(tiles: RunTiles) {
  const count = tiles.count ?? tiles.colors.length;
  const usual = useStripColumns();
  const rows = Math.max(1, Math.round(Math.sqrt(count / 7.5) * (15 / usual)));
  return <Tiles onHero {...tiles} columns={Math.max(usual, Math.ceil(count / rows))} />;
}
