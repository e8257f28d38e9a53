import { t } from 'i18next';
import { StyleSheet } from 'react-native';
import { readNeighbours } from '@/application/journal/neighbours';
import { Icon } from '@/components/common/Icon';
import { Tappable } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Day } from '@/domain/days';
import { formatDay } from '@/i18n/format';
import { MIN_TOUCH_SIZE } from '@/theme';
import { useStackNavigation } from '../../routes';
import { useRead } from '../../shared/hooks/useRead';

const SIDES = [
  ['earlier', 'chevron-back'],
  ['later', 'chevron-forward'],
] as const;

/** Turns to the entry before or after. Each side keeps its place, so that a thumb can keep tapping. */
export function EntryPager({ id, day }: { id: string; day: Day }) {
  const navigation = useStackNavigation();
  const { data } = useRead(['journal', 'neighbours', id, day], (tables) =>
    readNeighbours(tables, id, day),
  );
  if (!data?.earlier && !data?.later) return null;
  return SIDES.map(([side, icon]) => {
    const entry = data[side];
    const label = t(`journal.${side}`);
    return (
      <Tappable
        key={side}
        testID={`journal-${side}-entry`}
        label={entry ? t('common.labelled', { label, value: formatDay(entry.day) }) : label}
        disabled={!entry}
        onPress={() => navigation.replaceParams({ id: entry?.id })}
        style={[styles.side, styles[side]]}
      >
        <Icon name={icon} size={16} />
        <Typography
          kind="captionStrong"
          tone="primary"
          maxFontSizeMultiplier={1.2}
          style={styles.date}
        >
          {entry && formatDay(entry.day, 'short')}
        </Typography>
      </Tappable>
    );
  });
}

const styles = StyleSheet.create({
  side: {
    width: 80,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  earlier: { flexDirection: 'row', paddingRight: 6 },
  later: { flexDirection: 'row-reverse', paddingLeft: 6 },
  date: { flexShrink: 1 },
});
