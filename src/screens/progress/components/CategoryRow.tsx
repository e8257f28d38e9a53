import { useNavigation } from '@react-navigation/native';
import { t } from 'i18next';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { markCategoryDone } from '@/application/catalog/commands';
import { iconElement } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { pathElements } from '@/components/common/Tiles';
import { Typography } from '@/components/common/Typography';
import { Confetti } from '@/components/motion/Confetti';
import type { CategoryShare } from '@/domain/insights/shares';
import type { Selection } from '@/domain/progress/selection';
import { drawTiles } from '@/domain/tiles/drawTiles';
import { formatDay, formatNumber } from '@/i18n/format';
import { space, useColors } from '@/theme';
import { useApp } from '../../shared/hooks/useApp';
import { useToday } from '../../shared/hooks/useLiveState';
import { useUndoable } from '../../shared/hooks/useUndoable';
import { patternOfCategory } from '../../shared/progress/useThings';

/** A strip has a tile for each thing until the largest would be longer than this. Then all shrink. */
const LONGEST_STRIP = 16;
const MARK_WIDTH = 56;

interface Props extends CategoryShare {
  largest: number;
  selection: Selection;
}

/** A strip of a category's tiles, which opens its items, and its done mark. */
export function CategoryRow({ category, total, largest, selection }: Props) {
  const navigation = useNavigation();
  const { haptics } = useApp();
  const undoable = useUndoable();
  const thisYear = useToday().slice(0, 4);
  const [cheering, setCheering] = useState(false);
  const { uncategorised, success, outline } = useColors();
  const name = category?.name ?? t('common.uncategorised');
  const color = category?.color ?? uncategorised;
  const doneDay = category?.doneDay;
  const date = doneDay && formatDay(doneDay, doneDay.startsWith(thisYear) ? 'short' : 'full');
  const done = date ? [t('progress.categories.doneOn', { date })] : [];
  const length = Math.ceil((total * LONGEST_STRIP) / Math.max(LONGEST_STRIP, largest));
  const { width, height, paths } = drawTiles({
    colors: Array<null>(length).fill(null),
    tones: [color, color],
    columns: LONGEST_STRIP,
    pattern: patternOfCategory(category),
  });

  const toggle = (id: string) =>
    undoable(
      (app) => markCategoryDone(app, id, !doneDay),
      t(doneDay ? 'progress.categories.reopened' : 'progress.categories.cheer', { name }),
      () => {
        setCheering(!doneDay);
        if (!doneDay) haptics.play('success');
      },
    );

  return (
    <View>
      <Tappable
        testID="category-strip"
        label={[name, t('progress.things', { count: total }), ...done].join(', ')}
        onPress={() => navigation.navigate('CategoryItems', selection)}
        style={styles.row}
      >
        <Typography kind="label">
          {`${name}  `}
          <Typography kind="caption" tone={doneDay ? 'success' : 'muted'}>
            {[formatNumber(total), ...done].join(' · ')}
          </Typography>
        </Typography>
        <Svg
          aria-hidden
          width="100%"
          height={20}
          viewBox={`0 0 ${width} ${height}`}
          preserveAspectRatio="xMinYMid"
        >
          {pathElements(paths)}
        </Svg>
      </Tappable>
      {category && (
        <Tappable
          testID="category-done"
          role="checkbox"
          aria-checked={!!doneDay}
          label={t('progress.categories.mark', { name })}
          onPress={() => toggle(category.id)}
          style={styles.mark}
        >
          {doneDay
            ? iconElement('checkmark-circle', 28, success)
            : iconElement('ellipse-outline', 28, outline)}
        </Tappable>
      )}
      {cheering && !!doneDay && <Confetti />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingVertical: space.sm, paddingLeft: space.lg, marginRight: MARK_WIDTH },
  mark: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MARK_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
