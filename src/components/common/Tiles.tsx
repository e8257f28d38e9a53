import { memo } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { drawTiles, type TilePath, type TileSpec } from '@/domain/tiles/drawTiles';
import { useColors } from '@/theme';

const Layer = memo(Path);

/** The children of an `Svg`. A colour's path is drawn again only when it has gained or lost a tile. */
export const pathElements = (paths: readonly TilePath[]) =>
  paths.map((path) => <Layer key={path.fill} {...path} />);

interface Props extends TileSpec {
  /** Tiles still to come are drawn for a hero card, instead of a plain one. */
  onHero?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A tile for each thing, as wide as its parent. It is decoration: put the figures in words. */
export function Tiles({ onHero, style, ...spec }: Props) {
  const { heroTrack, hero, faintTile, card } = useColors();
  const faint = onHero ? ([heroTrack, hero] as const) : ([faintTile, card] as const);
  const { width, height, paths } = drawTiles({ faint, ...spec });
  return (
    <View aria-hidden style={[{ aspectRatio: width / height }, style]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {pathElements(paths)}
      </Svg>
    </View>
  );
}
