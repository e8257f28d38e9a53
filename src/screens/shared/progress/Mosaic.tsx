import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { pathElements } from '@/components/common/Tiles';
import type { Arrangement } from '@/domain/tiles/arrange';
import { drawPanels } from '@/domain/tiles/drawTiles';
import { space, useColors } from '@/theme';

/** An arrangement of tiles across a hero card. Its children lie over it. */
export function Mosaic({ of, children }: { of: Arrangement; children?: ReactNode }) {
  const { heroTrack, hero } = useColors();
  const paths = drawPanels(of.panels.map((panel) => ({ ...panel, faint: [heroTrack, hero] })));
  return (
    <View style={[styles.mosaic, { aspectRatio: of.width / of.height }]}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${of.width} ${of.height}`}>
        {pathElements(paths)}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ mosaic: { marginVertical: space.sm } });
