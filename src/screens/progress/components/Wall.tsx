import { Pressable, View } from 'react-native';
import type { Things } from '@/application/progress/selection';
import type { Selection } from '@/domain/progress/selection';
import { currentSheet, SHEET_SIZE } from '@/domain/progress/sheets';
import { asSheets, SHEET_SIDE, sheetsAcross } from '@/domain/tiles/arrange';
import { tileCorner, tileSpan } from '@/domain/tiles/drawTiles';
import { TILE_SIZE } from '@/domain/tiles/motifs';
import { radius, themed } from '@/theme';
import { useStackNavigation } from '../../routes';
import { useLiveState } from '../../shared/hooks/useLiveState';
import { Mosaic } from '../../shared/progress/Mosaic';
import { squareName } from '../../shared/progress/thingsText';
import { useTiling } from '../../shared/progress/useThings';

const MARK = 16;

interface Props {
  things: Things;
  /** Circles the thing at this place. */
  mark?: number;
  /** Its width over its height, roughly. */
  ratio?: number;
}

/** Things as squares of a hundred tiles, each of which opens. */
export function Wall({ things, mark, ratio }: Props) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { unit, target, total, tiles, goal } = things;
  const tiling = useTiling(things);
  const places = target
    ? Math.max(tiles.length, Math.ceil(target / unit))
    : currentSheet(tiles.length).number * SHEET_SIZE;
  const wall = asSheets(tiling, places, sheetsAcross(places, ratio));
  const across = (length: number) => `${(100 * length) / wall.width}%` as const;
  const down = (length: number) => `${(100 * length) / wall.height}%` as const;

  // A goal that holds everything has the same sheets as Home.
  const holdsAll = useLiveState(({ tally }) => tally.total === total);
  const whole: Selection = holdsAll ? { period: 'all' } : { ...things.selection, goalId: goal?.id };
  const markedTile = Math.floor((mark ?? -1) / unit);
  const marked = wall.panels[Math.floor(markedTile / SHEET_SIZE)];
  const corner = tileCorner(markedTile % SHEET_SIZE, 10);
  return (
    <Mosaic of={wall}>
      {wall.panels
        .slice(0, Math.ceil(tiles.length / SHEET_SIZE))
        .map(({ x, y, count, pattern }) => {
          const square = { ...whole, number: pattern + 1, unit };
          const height = down(tileSpan(Math.ceil(count / 10)));
          const box = { left: across(x), top: down(y), width: across(SHEET_SIDE), height };
          return (
            <Pressable
              key={pattern}
              testID="sheet"
              role="button"
              aria-label={squareName(square)}
              onPress={() => navigation.push('Sheet', square)}
              style={({ pressed }) => [styles.button, box, pressed && styles.pressed]}
            />
          );
        })}
      {marked && (
        <View
          testID="pace-mark"
          style={[
            styles.mark,
            {
              left: across(marked.x + corner.x + TILE_SIZE / 2),
              top: down(marked.y + corner.y + TILE_SIZE / 2),
            },
          ]}
        />
      )}
    </Mosaic>
  );
}

const useStyles = themed((colors) => ({
  button: { position: 'absolute' },
  pressed: { backgroundColor: colors.hero, opacity: 0.35 },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    margin: -MARK / 2,
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colors.onHero,
    boxShadow: `0 0 0 1.5px ${colors.hero}`,
    pointerEvents: 'none',
  },
}));
