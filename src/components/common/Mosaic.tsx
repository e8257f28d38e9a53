import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { SHEET_SIZE } from '@/domain/progress/sheets';
import { useColors } from '@/theme';

const COLUMNS = 20;
/** In drawing units: a square of 8 and a gap of 2. */
const PITCH = 10;
const WIDTH = COLUMNS * PITCH;
const HEIGHT = (SHEET_SIZE / COLUMNS) * PITCH;

const cornerOf = (index: number) => ({
  x: (index % COLUMNS) * PITCH,
  y: Math.floor(index / COLUMNS) * PITCH,
});

function outlineOf(index: number) {
  const { x, y } = cornerOf(index);
  return `M${x + 3} ${y + 1}h4q2 0 2 2v4q0 2-2 2h-4q-2 0-2-2v-4q0-2 2-2z`;
}

const OUTLINES = Array.from({ length: SHEET_SIZE }, (_, index) => outlineOf(index));

/** Where a square sits in a mosaic, for drawing something over it. */
export function squareBox(index: number) {
  const { x, y } = cornerOf(index);
  return {
    position: 'absolute',
    left: `${((x + 1) / WIDTH) * 100}%`,
    top: `${((y + 1) / HEIGHT) * 100}%`,
    width: `${(8 / WIDTH) * 100}%`,
    height: `${(8 / HEIGHT) * 100}%`,
  } as const;
}

const Squares = memo(function Squares({ color, outlines }: { color: string; outlines: string }) {
  return <Path d={outlines} fill={color} />;
});

/** A sheet of a hundred squares, filled in order with `colors`. One path is drawn per colour. */
export function Mosaic({ colors }: { colors: readonly string[] }) {
  const empty = useColors().page;
  const paths = new Map<string, string>();
  OUTLINES.forEach((outline, index) => {
    const color = colors[index] ?? empty;
    paths.set(color, (paths.get(color) ?? '') + outline);
  });
  return (
    <View aria-hidden style={{ aspectRatio: WIDTH / HEIGHT }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        {[...paths].map(([color, outlines]) => (
          <Squares key={color} color={color} outlines={outlines} />
        ))}
      </Svg>
    </View>
  );
}
