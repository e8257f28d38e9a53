import { type Ref, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { TilePaths, Tiles } from '@/components/common/Tiles';
import { KeyframeView } from '@/components/motion/KeyframeView';
import type { KeyframeHandle } from '@/components/motion/types';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { drawTiles, type TileColor, tileCorner, tileSpan } from '@/domain/tiles/drawTiles';
import { TILE_SIZE } from '@/domain/tiles/motifs';
import { motionMs, themed } from '@/theme';

/** The newest tile is drawn this many times its size and shrunk, so that it is sharp at its largest. */
const ZOOM = 3.2;
const AT_REST = 1.35 / ZOOM;
/** Short, because a tap that lands during an animation is painted a frame later. */
const ARRIVE = { scale: [1, 1, 1, 0.85, AT_REST], rotate: [-10, -10, -8, -4, 0] };
const NONE: TileColor[] = [];

interface Props {
  colors: readonly TileColor[];
  columns: number;
  pattern: number;
}

/** Stands a little proud of the rest, which marks it under reduced motion too. */
function NewestTile({ colors, columns, pattern, ref }: Props & { ref: Ref<KeyframeHandle> }) {
  const styles = useStyles();
  const index = colors.length - 1;
  const { x, y } = tileCorner(index, columns);
  const [width, height] = [tileSpan(columns), tileSpan(SHEET_SIZE / columns)];
  const margin = (TILE_SIZE * (ZOOM - 1)) / 2;
  const box = {
    left: `${((x - margin) / width) * 100}%`,
    top: `${((y - margin) / height) * 100}%`,
    width: `${((TILE_SIZE * ZOOM) / width) * 100}%`,
    height: `${((TILE_SIZE * ZOOM) / height) * 100}%`,
  } as const;
  return (
    <KeyframeView ref={ref} frames={ARRIVE} durationMs={motionMs.pop} style={[styles.newest, box]}>
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${TILE_SIZE} ${TILE_SIZE}`}>
        <TilePaths paths={drawTiles({ colors, columns, pattern, from: index }).paths} />
      </Svg>
    </KeyframeView>
  );
}

/** The faint tiles are drawn once, and a tap redraws only the paths of its own colour. */
export function GrowingSheet({ colors, columns, pattern }: Props) {
  const newest = useRef<KeyframeHandle>(null);
  const place = pattern * SHEET_SIZE + colors.length;
  const shownPlace = useRef(place);
  useEffect(() => {
    if (place > shownPlace.current) newest.current?.play();
    shownPlace.current = place;
  }, [place]);

  const { paths, width, height } = drawTiles({ colors, columns, pattern, count: SHEET_SIZE });
  return (
    <View aria-hidden testID="sheet-tiles">
      <Tiles colors={NONE} count={SHEET_SIZE} columns={columns} pattern={pattern} />
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${width} ${height}`}
        style={StyleSheet.absoluteFill}
      >
        <TilePaths paths={paths} />
      </Svg>
      {colors.length > 0 && (
        <NewestTile ref={newest} colors={colors} columns={columns} pattern={pattern} />
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  newest: { position: 'absolute', padding: 3, backgroundColor: colors.card, pointerEvents: 'none' },
}));
