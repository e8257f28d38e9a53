import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { TappableCard } from '@/components/common/Card';
import { Heading } from '@/components/common/Heading';
import { Mosaic, squareBox } from '@/components/common/Mosaic';
import { KeyframeView } from '@/components/motion/KeyframeView';
import type { KeyframeHandle } from '@/components/motion/types';
import { currentSheet, SHEET_SIZE, squaresOf } from '@/domain/progress/sheets';
import { sheetName } from '@/i18n/phrases';
import { motionMs, space } from '@/theme';
import { useDeferredLiveState } from '../../shared/hooks/useLiveState';
import { useSquareColor } from '../../shared/progress/useSquareColor';

const LAND = { scale: [2.6, 1], opacity: [1, 1, 1, 0] };

function CurrentSheet() {
  const total = useDeferredLiveState(({ tally }) => tally.total);
  const latest = useDeferredLiveState(({ tally }) => tally.latest);
  const { number, filled } = currentSheet(total);
  const colors = squaresOf(latest, 0, filled).map(useSquareColor()).reverse();

  const newest = useRef<KeyframeHandle>(null);
  const shownTotal = useRef(total);
  useEffect(() => {
    if (total > shownTotal.current) newest.current?.play();
    shownTotal.current = total;
  }, [total]);

  const title = useMemo(() => sheetName(number), [number]);
  const left = SHEET_SIZE - filled;
  return (
    <>
      <Heading
        inCard
        title={title}
        aside={left ? t('progress.toGo', { count: left }) : t('progress.sheetFull')}
      />
      <View>
        <Mosaic colors={colors} />
        <KeyframeView
          ref={newest}
          frames={LAND}
          durationMs={motionMs.pop}
          style={[
            styles.newest,
            squareBox(Math.max(0, filled - 1)),
            { backgroundColor: colors.at(-1) },
          ]}
        />
      </View>
    </>
  );
}

/** The mosaic's current sheet, which opens Progress. */
export function SheetCard() {
  const navigation = useNavigation();
  return (
    <TappableCard
      testID="mosaic"
      label={t('home.openProgress')}
      onPress={() => navigation.navigate('Progress')}
      style={styles.card}
    >
      <CurrentSheet />
    </TappableCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: 10, paddingHorizontal: space.md },
  newest: { borderRadius: 3 },
});
