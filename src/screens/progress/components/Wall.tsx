import { t } from 'i18next';
import { Pressable, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg from 'react-native-svg';
import type { WallData } from '@/application/progress/wall';
import { TilePaths } from '@/components/common/Tiles';
import { useColumn } from '@/components/layout/useColumn';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { fitSquares, spanOfPanel } from '@/domain/progress/wall';
import { drawPanels, tileSpan } from '@/domain/tiles/drawTiles';
import { MIN_TOUCH_SIZE, radius, space, themed, useColors } from '@/theme';
import { useStackNavigation } from '../../routes';
import type { WallOf } from '../hooks/useCounts';
import { usePanels } from '../hooks/usePanels';
import { sheetTitle } from '../sheetTitle';

const GAP = 4;
/** The header, and the card's heading, pace and colour key. */
const AROUND_HEIGHT = 230;
/** A motif is only noise in a panel smaller than this. */
const SMALLEST_PATTERNED = 50;
const MARK = 16;

/** The inside of a card with a padding of `space.md`. */
const useWallWidth = () => useColumn().innerWidth - 2 * space.md - 2;

/** The largest panels that put the whole wall on the screen, while each stays easy to tap. */
function useGrid(count: number) {
  const width = useWallWidth();
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom - AROUND_HEIGHT;
  const fitted = fitSquares(count, width, Math.min(height, width * 1.6), GAP);
  const mostColumns = Math.floor((width + GAP) / (MIN_TOUCH_SIZE + GAP));
  // Where the height decides, one more column may fit. They then share the width.
  const fitting = Math.ceil((width + GAP) / (fitted.side + GAP) - 0.01);
  const columns = Math.max(1, Math.min(mostColumns, fitting));
  return { columns, side: Math.floor(((width + GAP) / columns - GAP) * 4) / 4 };
}

interface ButtonProps {
  index: number;
  unit: number;
  of: WallOf;
  box: ViewStyle;
}

/** Lies over a panel of the drawing, and veils it while pressed. */
function PanelButton({ index, unit, of, box }: ButtonProps) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { from, to } = spanOfPanel(index, unit);
  return (
    <Pressable
      testID="sheet"
      role="button"
      aria-label={
        unit === 1
          ? sheetTitle(index + 1, of)
          : t('progress.wall.part', { first: from + 1, last: to })
      }
      onPress={() =>
        unit === 1
          ? navigation.push('Sheet', { number: index + 1, of })
          : navigation.push('WallPart', { from, to, of })
      }
      style={({ pressed }) => [styles.button, box, pressed && styles.pressed]}
    />
  );
}

/** A span of history as panels of tiles, in one drawing. `mark` circles the thing at that place. */
export function Wall({ wall, mark, of }: { wall: WallData; mark?: number; of: WallOf }) {
  const styles = useStyles();
  const { faintTile, card } = useColors();
  const colored = usePanels(wall);
  const { columns, side } = useGrid(colored.length);
  const pitch = side + GAP;
  const panels = colored.map((panel, at) => ({
    ...panel,
    left: (at % columns) * pitch,
    top: Math.floor(at / columns) * pitch,
  }));
  const width = columns * pitch - GAP;
  const height = Math.max(0, Math.ceil(panels.length / columns) * pitch - GAP);
  const scale = side / tileSpan(10);
  const paths = drawPanels(
    panels.map(({ left, top, colors, firstTile, tileCount, index }) => ({
      x: left / scale,
      y: top / scale,
      colors,
      from: firstTile,
      count: tileCount,
      columns: 10,
      pattern: index,
      faint: [faintTile, card],
      plain: side < SMALLEST_PATTERNED,
    })),
  );
  const markedTile = mark === undefined ? -1 : Math.floor(mark / wall.unit);
  const marked = panels.find(({ index }) => index === Math.floor(markedTile / SHEET_SIZE));
  const place = (nth: number) => (((nth % 10) + 0.5) * side) / 10 - MARK / 2;
  return (
    <View style={{ width, height }}>
      <View aria-hidden>
        <Svg width={width} height={height} viewBox={`0 0 ${width / scale} ${height / scale}`}>
          <TilePaths paths={paths} />
        </Svg>
      </View>
      {panels
        .filter(({ colors, firstTile }) => colors.length > firstTile)
        .map(({ index, left, top }) => (
          <PanelButton
            key={index}
            index={index}
            unit={wall.unit}
            of={of}
            box={{ left, top, width: side, height: side }}
          />
        ))}
      {marked && (
        <View
          testID="pace-mark"
          style={[
            styles.mark,
            {
              left: marked.left + place(markedTile),
              top: marked.top + place(Math.floor(markedTile / 10)),
            },
          ]}
        >
          <View style={styles.markInside} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  button: { position: 'absolute' },
  pressed: { backgroundColor: colors.card, opacity: 0.35 },
  mark: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    borderRadius: radius.round,
    borderWidth: 2.5,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  markInside: { flex: 1, borderRadius: radius.round, borderWidth: 1.5, borderColor: colors.card },
}));
