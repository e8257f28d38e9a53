import memoizeOne from 'memoize-one';
import { useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import type { LiveState } from '@/application/liveState/liveState';
import { pathElements, Tiles } from '@/components/common/Tiles';
import { KeyframeView } from '@/components/motion/KeyframeView';
import type { KeyframeHandle } from '@/components/motion/types';
import { categoryOf } from '@/domain/catalog';
import { currentSheet, SHEET_SIZE, squaresOf } from '@/domain/progress/sheets';
import { drawPanels, type TileColor, tileCorner, tileSpan } from '@/domain/tiles/drawTiles';
import { TILE_SIZE } from '@/domain/tiles/motifs';
import { motionMs, themed } from '@/theme';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';

const COLUMNS = 10;
const SPAN = tileSpan(COLUMNS);
const NONE: TileColor[] = [];
/** The newest tile is drawn this many times its size and shrunk, so that it is sharp in flight. */
const ZOOM = 2.8;
const FLIGHT = { scale: [0.6, 0.9, 1, 1, 0.9, 1.25 / ZOOM], rotate: [-70, 0] };

/** The sheet being filled. Tiles from before the latest items have no category. */
const sheetOf = memoizeOne(({ tally, catalog }: LiveState) => {
  const { number, filled } = currentSheet(tally.total);
  const newestFirst = squaresOf(tally.latest, filled);
  const colors = Array.from(
    { length: filled },
    (_, index) => categoryOf(catalog, newestFirst[filled - 1 - index]?.categoryId)?.color ?? null,
  );
  const [pattern, newest] = [number - 1, Math.max(0, filled - 1)];
  const { x, y } = tileCorner(newest, COLUMNS);
  const [ground, motif] = drawPanels([
    { colors, columns: COLUMNS, pattern, from: newest, x: -x, y: -y },
  ]);
  return { colors, pattern, newest, ground, motif };
});

const useSheet = <T,>(select: (sheet: ReturnType<typeof sheetOf>) => T) =>
  useDeferredLiveState(useShallow((state: LiveState) => select(sheetOf(state))));

/** All but the newest. Tiles of one colour share two paths, and a tap draws only those again. */
function Landed({ pattern }: { pattern: number }) {
  const colors = useSheet((sheet) => sheet.colors.slice(0, sheet.newest));
  return pathElements(drawPanels([{ colors, columns: COLUMNS, pattern }]));
}

function NewestMotif() {
  return <Path {...useSheet(({ motif }) => motif)} />;
}

interface Props {
  size: number;
  /** Where a new tile flies in from, measured from the sheet's corner. */
  source: { x: number; y: number };
}

/** Leaps from the +1 to its place, and stays a little proud, which marks it under reduced motion too. */
function NewestTile({ size, source }: Props) {
  const styles = useStyles();
  const total = useDeferredLiveState(({ tally }) => tally.total);
  const { x, y, fill } = useSheet(({ newest, ground }) => ({
    ...tileCorner(newest, COLUMNS),
    fill: ground?.fill,
  }));
  const flight = useRef<KeyframeHandle>(null);
  const shown = useRef(total);
  useLayoutEffect(() => {
    if (total > shown.current) flight.current?.play();
    shown.current = total;
  }, [total]);
  if (!fill) return null;

  const unit = size / SPAN;
  const side = TILE_SIZE * unit * ZOOM;
  const frames = {
    ...FLIGHT,
    translateX: [source.x, (x + TILE_SIZE / 2) * unit],
    translateY: [source.y, (y + TILE_SIZE / 2) * unit],
  };
  const box = { left: -side / 2, top: -side / 2, width: side, height: side, backgroundColor: fill };
  return (
    <KeyframeView ref={flight} frames={frames} durationMs={motionMs.land} style={[styles.new, box]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${TILE_SIZE} ${TILE_SIZE}`}>
        <NewestMotif />
      </Svg>
    </KeyframeView>
  );
}

export function GrowingSheet({ size, source }: Props) {
  const pattern = useSheet((sheet) => sheet.pattern);
  return (
    <View aria-hidden testID="sheet-tiles" style={{ width: size, height: size }}>
      <Tiles onHero colors={NONE} count={SHEET_SIZE} columns={COLUMNS} pattern={pattern} />
      <Svg
        width={size}
        height={size}
        viewBox={`0 0 ${SPAN} ${SPAN}`}
        style={StyleSheet.absoluteFill}
      >
        <Landed pattern={pattern} />
      </Svg>
      <NewestTile size={size} source={source} />
    </View>
  );
}

const useStyles = themed((colors) => ({
  new: {
    position: 'absolute',
    borderWidth: 4,
    borderRadius: 6,
    borderColor: colors.onHero,
    pointerEvents: 'none',
  },
}));
