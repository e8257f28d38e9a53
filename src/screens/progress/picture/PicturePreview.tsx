import { t } from 'i18next';
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { handOver } from '@/application/transfer/handOver';
import { Stopped } from '@/application/transfer/task';
import { announce } from '@/components/announce';
import { Button } from '@/components/common/Button';
import { pathElements } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { useColumn } from '@/components/layout/useColumn';
import { causeText } from '@/i18n/phrases';
import { radius } from '@/theme';
import { fontStack } from '@/theme/fonts';
import { useApp, useFeatures } from '../../shared/hooks/useApp';
import { PICTURE, type PictureLayout } from './layout';
import { layoutWidth, toPng } from './toPng';

const RATIO = PICTURE.width / PICTURE.height;
/** The header, the button and the note. */
const AROUND_HEIGHT = 210;

/** The picture exactly as it will be sent, and the button that sends it. */
export function PicturePreview({ layout }: { layout: PictureLayout }) {
  const app = useApp();
  const { files } = useFeatures();
  const preview = useRef<Svg>(null);
  const [working, setWorking] = useState(false);
  const [failure, setFailure] = useState<string>();
  const room = Math.max(260, useWindowDimensions().height - AROUND_HEIGHT);
  const width = Math.min(useColumn().innerWidth, room * RATIO);
  const laidOut = layoutWidth(width);
  const { x, y, scale, paths } = layout.tiles;

  async function save() {
    setWorking(true);
    setFailure(undefined);
    try {
      const png = await toPng(layout, preview.current);
      const name = `declutter-${app.today()}.png`;
      const [, { fileName, shared }] = await handOver(files, name, 'png', (write) => write(png));
      if (!shared)
        app.notices.show({ kind: 'info', text: t('progress.picture.saved', { name: fileName }) });
    } catch (error) {
      if (!(error instanceof Stopped)) {
        const text = t('progress.picture.failed', { cause: causeText(error) });
        setFailure(text);
        announce(text);
      }
    }
    setWorking(false);
  }

  return (
    <>
      <View
        accessible
        testID="picture"
        role="img"
        aria-label={layout.texts.map(({ text }) => text).join(' ')}
        style={[styles.frame, { width, height: width / RATIO }]}
      >
        <View
          testID="picture-canvas"
          style={{
            width: laidOut,
            height: laidOut / RATIO,
            transform: [{ scale: width / laidOut }],
          }}
        >
          <Svg
            ref={preview}
            width="100%"
            height="100%"
            viewBox={`0 0 ${PICTURE.width} ${PICTURE.height}`}
          >
            <Rect {...PICTURE} fill={layout.background} />
            {layout.texts.map(({ text, size, font, ...place }) => (
              <Text key={place.y} {...place} fontSize={size} fontFamily={fontStack(font)}>
                {text}
              </Text>
            ))}
            <G transform={`translate(${x} ${y}) scale(${scale})`}>{pathElements(paths)}</G>
          </Svg>
        </View>
      </View>
      <Button
        testID="share-save"
        icon="share-outline"
        label={t('progress.picture.save')}
        disabled={working}
        onPress={save}
      />
      <Typography kind="caption" tone={failure ? 'danger' : 'muted'} centered>
        {failure ?? t('progress.picture.private')}
      </Typography>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.hero,
    overflow: 'hidden',
  },
});
