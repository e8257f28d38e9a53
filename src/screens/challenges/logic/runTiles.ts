import { LABEL_COLORS } from '@/domain/catalog';
import { seasonSpan } from '@/domain/challenges/season';
import type { Run } from '@/domain/records';
import type { TileColor, TileSpec } from '@/domain/tiles/drawTiles';
import { light } from '@/theme/colors';
import { eventStyle } from '../../shared/challenges/eventStyle';

/** More would be too small to make out. */
export const MOST_TILES = 500;

/** Tiles whose number of columns follows from how many they are. */
export type RunTiles = Omit<TileSpec, 'columns'>;

/** Rows of seven or ten, and for many a block twice as wide as high: 31 by 15 for the game. */
export function withColumns(tiles: RunTiles): TileSpec {
  const count = tiles.count ?? tiles.colors.length;
  const fewest = count > 10 && count <= 14 ? 7 : 10;
  return { ...tiles, columns: Math.max(fewest, Math.ceil(Math.sqrt(2.06 * count))) };
}

/** `won` tiles, then faint ones up to `target`. */
export function countTiles(won: number, target: number, pattern: number, color: TileColor = null) {
  const colors = Array.from({ length: Math.min(won, MOST_TILES) }, () => color);
  return { colors, count: Math.max(colors.length, target), pattern } satisfies RunTiles;
}

/** Each run has a pattern of its own, the same on every device. */
export const patternOfRun = ({ startedAt }: Run) => Math.floor(startedAt / 1000) % 97;

const { clay, denim, fern, berry, teal, orchid } = LABEL_COLORS;
/** Seven colours over the game's six columns, so that no two neighbours match. */
const DAY_COLORS = [clay, denim, light.uncategorised, fern, berry, teal, orchid];

export const gameDayColor = (day: number) => DAY_COLORS[(day - 1) % DAY_COLORS.length];

/** A tile for each of an event's tasks, in its colours once ticked. */
export function taskTiles(run: Run): RunTiles {
  const { tones, pattern } = eventStyle(run.eventId);
  const { taskDays } = seasonSpan(run);
  const colors = taskDays.map((day) => (run.completedDays.includes(day) ? null : undefined));
  return { colors, tones, pattern };
}
