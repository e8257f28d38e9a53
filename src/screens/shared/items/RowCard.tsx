import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/common/Icon';
import { Tappable, type TappableProps } from '@/components/common/Tappable';
import { Typography } from '@/components/common/Typography';
import type { Tag } from '@/domain/records';
import { radius, space, themed, useColors } from '@/theme';

/** What the list around a row decides. */
export interface RowControls extends Omit<TappableProps, 'label' | 'children' | 'style'> {
  /** Makes the row a checkbox. */
  selected?: boolean | 'mixed';
  /** A control at the end of the row, beside the part that opens it. */
  trailing?: ReactNode;
}

interface Props extends RowControls {
  title: string;
  facts: string[];
  tags?: readonly Tag[];
  /** The category's. */
  color?: string;
  /** What a screen reader is told of `factIcon` and `end`. */
  spoken?: string[];
  factIcon?: IconName;
  /** Follows the words, inside the part that opens the row. */
  end?: ReactNode;
}

const MARKS = {
  true: 'checkmark-circle',
  mixed: 'remove-circle',
  false: 'ellipse-outline',
} as const;

/** The card that an item and a cluster of taps share. */
export function RowCard(props: Props) {
  const { title, facts, tags = [], color, spoken = [], factIcon, end, ...controls } = props;
  const { selected, trailing, ...press } = controls;
  const styles = useStyles();
  const colors = useColors();
  const tagNames = tags.map((tag) => tag.name);
  const frame = [styles.row, selected && styles.selected];
  const factsText = (
    <Typography kind="caption" tone="muted" style={styles.fitted}>
      {facts.join(' · ')}
    </Typography>
  );
  const main = (
    <Tappable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      label={[title, ...facts, ...spoken, ...tagNames].join(', ')}
      style={[styles.main, trailing ? styles.fill : frame]}
      {...press}
    >
      <View style={[styles.texts, { borderColor: color ?? colors.uncategorised }]}>
        <Typography kind="label">{title}</Typography>
        {factIcon ? (
          <View style={styles.line}>
            {factsText}
            <Icon name={factIcon} size={14} tone="muted" />
          </View>
        ) : (
          factsText
        )}
        {tags.length > 0 && (
          <View style={styles.line}>
            <Icon name="pricetag-outline" size={12} tone="muted" />
            <Typography kind="caption" tone="muted" style={styles.fitted}>
              {tagNames.join(', ')}
            </Typography>
          </View>
        )}
      </View>
      {end}
      {selected !== undefined && (
        <Icon name={MARKS[`${selected}`]} size={24} tone={selected ? 'primary' : 'outline'} />
      )}
    </Tappable>
  );
  if (!trailing) return main;
  return (
    <View style={frame}>
      {main}
      {trailing}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  fill: { flex: 1 },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: space.lg,
    paddingRight: space.md,
    borderRadius: radius.row,
  },
  texts: { flex: 1, paddingLeft: space.md, borderLeftWidth: 4 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  fitted: { flexShrink: 1, minWidth: 0 },
  selected: { borderColor: colors.primary },
}));
