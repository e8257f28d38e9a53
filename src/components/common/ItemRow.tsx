import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Category, Item } from '@/domain/records';
import { radius, space, themed, useColors } from '@/theme';
import { Copy } from './Copy';
import { Tappable, type TappableProps } from './Tappable';

interface Props extends Omit<TappableProps, 'label' | 'children' | 'style'> {
  item: Item;
  category: Category | undefined;
  /** When it left, in words. */
  when: string;
  /** A control at the end of the row, beside the part that opens it. */
  trailing?: ReactNode;
}

export function ItemRow({ item, category, when, trailing, ...press }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useColors();
  const name = item.name ?? t('common.item');
  const title =
    item.quantity > 1 ? `${name} ${t('logging.quantity', { count: item.quantity })}` : name;
  const facts = [category?.name ?? t('common.uncategorised'), t(`outcomes.${item.outcome}`), when];
  return (
    <View style={styles.row}>
      <Tappable label={[title, ...facts].join(', ')} style={styles.main} {...press}>
        <View
          style={[styles.stripe, { backgroundColor: category?.color ?? colors.uncategorised }]}
        />
        <View style={styles.words}>
          <Copy kind="label">{title}</Copy>
          <Copy kind="caption" tone="muted">
            {facts.join(' · ')}
          </Copy>
        </View>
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
}));
