import { t } from 'i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { WallData } from '@/application/progress/wall';
import { Tappable } from '@/components/common/Tappable';
import { Tiles } from '@/components/common/Tiles';
import { useColumn } from '@/components/layout/useColumn';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { fitSquares, spanOfPanel } from '@/domain/progress/wall';
import { MIN_TOUCH_SIZE, radius, space, themed } from '@/theme';
import { useStackNavigation } from '../../routes';
import type { WallOf } from '../hooks/useCounts';
import { type ColoredPanel, usePanels } from '../hooks/usePanels';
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
function usePanelSide(count: number) {
  const width = useWallWidth();
  const { top, bottom } = useSafeAreaInsets();
  const height = useWindowDimensions().height - top - bottom - AROUND_HEIGHT;
  const fitted = fitSquares(count, width, Math.min(height, width * 1.6), GAP);
  const mostColumns = Math.floor((width + GAP) / (MIN_TOUCH_SIZE + GAP));
  // Where the height decides, one more column may fit. They then share the width.
  const columns = Math.min(mostColumns, Math.ceil((width + GAP) / (fitted.side + GAP) - 0.01));
  return Math.floor(((width + GAP) / Math.max(1, columns) - GAP) * 4) / 4;
}

interface PanelProps {
  panel: ColoredPanel;
  unit: number;
  side: number;
  /** The tile that the mark is on. */
  marked?: number;
  of: WallOf;
}

function WallPanel({ panel, unit, side, marked, of }: PanelProps) {
  const styles = useStyles();
  const navigation = useStackNavigation();
  const { index, colors, firstTile, tileCount } = panel;
  const { from, to } = spanOfPanel(index, unit);
  const place = (nth: number) => ((nth + 0.5) * side) / 10 - MARK / 2;
  const box = [{ width: side, minHeight: MIN_TOUCH_SIZE }, marked !== undefined && styles.raised];
  const tiles = (
    <>
      <Tiles
        colors={colors}
        from={firstTile}
        count={tileCount}
        columns={10}
        pattern={index}
        plain={side < SMALLEST_PATTERNED}
      />
      {marked !== undefined && (
        <View
          testID="pace-mark"
          style={[styles.mark, { left: place(marked % 10), top: place(Math.floor(marked / 10)) }]}
        >
          <View style={styles.markInside} />
        </View>
      )}
    </>
  );
  if (colors.length <= firstTile) return <View style={box}>{tiles}</View>;
  return (
    <Tappable
      testID="sheet"
      label={
        unit === 1
          ? sheetTitle(index + 1, of)
          : t('progress.wall.part', { first: from + 1, last: to })
      }
      onPress={() =>
        unit === 1
          ? navigation.push('Sheet', { number: index + 1, of })
          : navigation.push('WallPart', { from, to, of })
      }
      style={box}
    >
      {tiles}
    </Tappable>
  );
}

/** A span of history as panels of tiles. `mark` circles the thing at that place. */
export function Wall({ wall, mark, of }: { wall: WallData; mark?: number; of: WallOf }) {
  const styles = useStyles();
  const panels = usePanels(wall);
  const side = usePanelSide(panels.length);
  const markedTile = mark === undefined ? -1 : Math.floor(mark / wall.unit);
  return (
    <View style={styles.wall}>
      {panels.map((panel) => (
        <WallPanel
          key={panel.index}
          panel={panel}
          unit={wall.unit}
          side={side}
          of={of}
          marked={
            Math.floor(markedTile / SHEET_SIZE) === panel.index
              ? markedTile % SHEET_SIZE
              : undefined
          }
        />
      ))}
    </View>
  );
}

const useStyles = themed((colors) => ({
  wall: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  raised: { zIndex: 1 },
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
