import { t } from 'i18next';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Category, Item, Tag } from '@/domain/records';
import { MIN_TOUCH_SIZE, radius, space, themed, useColors } from '@/theme';
import { Icon } from './Icon';
import { Tappable, type TappableProps } from './Tappable';
import { Typography } from './Typography';

interface Props extends Omit<TappableProps, 'label' | 'children' | 'style'> {
  item: Item;
  category: Category | undefined;
  tags?: readonly Tag[];
  /** Makes the row a checkbox. */
  selected?: boolean;
  /** When it left, in words. */
  when: string;
  /** A control at the end of the row, beside the part that opens it. */
  trailing?: ReactNode;
}

export function ItemRow({ item, category, tags = [], selected, when, trailing, ...press }: Props) {
  const styles = useStyles();
  const colors = useColors();
  const name = item.name ?? t('common.item');
  const title =
    item.quantity > 1 ? `${name} ${t('logging.quantity', { count: item.quantity })}` : name;
  const facts = [category?.name ?? t('common.uncategorised'), t(`outcomes.${item.outcome}`), when];
  const tagNames = tags.map((tag) => tag.name);
  return (
    <View style={[styles.row, selected && styles.selected]}>
      <Tappable
        role={selected === undefined ? 'button' : 'checkbox'}
        aria-checked={selected}
        label={[title, ...facts, ...tagNames].join(', ')}
        style={styles.main}
        {...press}
      >
        <View
          style={[styles.stripe, { backgroundColor: category?.color ?? colors.uncategorised }]}
        />
        <View style={styles.words}>
          <Typography kind="label">{title}</Typography>
          <Typography kind="caption" tone="muted">
            {facts.join(' · ')}
          </Typography>
          {tags.length > 0 && (
            <View style={styles.tags}>
              <Icon name="pricetag-outline" size={12} tone="muted" />
              <Typography kind="caption" tone="muted" style={styles.words}>
                {tagNames.join(', ')}
              </Typography>
            </View>
          )}
        </View>
        {selected !== undefined && (
          <View style={styles.mark}>
            <Icon
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={selected ? 'primary' : 'outline'}
            />
          </View>
        )}
      </Tappable>
      {trailing}
    </View>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: 10,
    paddingLeft: space.lg,
    borderRadius: radius.row,
  },
  stripe: { width: 4, marginVertical: 2, borderRadius: 2 },
  words: { flex: 1 },
  tags: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  selected: { borderColor: colors.primary },
  // As wide as the control whose place it takes, so that the words wrap the same way.
  mark: {
    width: MIN_TOUCH_SIZE,
    marginLeft: -space.md,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
